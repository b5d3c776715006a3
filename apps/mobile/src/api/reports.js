/** @import { Query, Schemas } from './queries' */
import { useIsFocused } from '@react-navigation/native';

import { client } from './client';
import { invalidatePaths, useApiQuery } from './queries';

const getReportsPath = (storeId) => `/stores/${storeId}/reports`;

/** Refetches when its screen regains focus, since other screens record the sales. */
function useReportQuery(storeId, name, params) {
  return useApiQuery(`${getReportsPath(storeId)}/${name}`, { params, subscribed: useIsFocused() });
}

/** @returns {Query<Schemas['Overview']>} */
export const useOverviewQuery = (storeId, params) => useReportQuery(storeId, 'overview', params);

/** @returns {Query<Schemas['SalesBreakdown']>} */
export const useSalesBreakdownQuery = (storeId, params) => useReportQuery(storeId, 'sales', params);

/** @returns {Query<Schemas['WalletStatement']>} */
export const useWalletStatementQuery = (storeId, { firstDate, lastDate }) =>
  useReportQuery(storeId, 'wallet-statement', { firstDate, lastDate });

export const invalidateReports = (storeId) => invalidatePaths([getReportsPath(storeId)]);

/** @returns {Promise<Schemas['FileRead']>} */
export const createReportExport = (storeId, params) =>
  client.post(`${getReportsPath(storeId)}/exports`, params);
