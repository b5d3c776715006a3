/**
 * @import { Mutation, Query, Schemas } from './queries'
 * @typedef {{ finalPriceSatang?: number, voucherCode?: string }} CheckoutParams
 */
import { keepPreviousData } from '@tanstack/react-query';

import { client } from './client';
import { useApiMutation, useApiQuery } from './queries';

const getQuotePath = (bookingId) => `/bookings/${bookingId}/checkout-quote`;

/**
 * Never served from the cache, since the balance may have changed since the sheet was last open.
 * @type {(bookingId: string, params: CheckoutParams) => Query<Schemas['CheckoutQuote']>}
 */
export const useCheckoutQuoteQuery = (bookingId, params) =>
  useApiQuery(getQuotePath(bookingId), { params, placeholderData: keepPreviousData, gcTime: 0 });

/**
 * Fails with the reason if a voucher code can't be applied to the booking. It changes nothing.
 * @returns {Mutation<string, Schemas['CheckoutQuote']>}
 */
export function useValidateVoucherMutation(bookingId) {
  return useApiMutation((voucherCode) =>
    client.get(getQuotePath(bookingId), { params: { voucherCode } }),
  );
}
