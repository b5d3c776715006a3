import { toSatang } from '../../lib/money';
import { createIntegerSchema } from '../../lib/validation';

export const MIN_TOPUP_BAHT = 100;
export const MAX_TOPUP_BAHT = 50_000;

const DEFAULT_PRESETS_BAHT = [500, 1000, 3000];

export const topupAmountSchema = createIntegerSchema(MIN_TOPUP_BAHT, MAX_TOPUP_BAHT);

export const canTopUp = (account) => account.acceptsTopups && !account.store.isClosed;

/** Returns the smallest allowed top-up that covers `shortfallSatang`. */
export function calculateRequiredBaht(shortfallSatang) {
  return Math.max(MIN_TOPUP_BAHT, Math.ceil(shortfallSatang / toSatang(1)));
}

/**
 * Returns `{ amountBaht, bonusPct }` for `requiredBaht` and each tier, and for as many default
 * amounts as fill a row. `tiers` is in ascending order.
 */
export function listPresets(tiers, requiredBaht) {
  const fixedAmounts = new Set(
    [requiredBaht, ...tiers.map((tier) => tier.minBaht)].filter(Boolean),
  );
  return [...new Set([...fixedAmounts, ...DEFAULT_PRESETS_BAHT])]
    .slice(0, Math.max(fixedAmounts.size, DEFAULT_PRESETS_BAHT.length))
    .sort((first, second) => first - second)
    .map((amountBaht) => ({
      amountBaht,
      bonusPct: tiers.findLast((tier) => tier.minBaht <= amountBaht)?.bonusPct,
    }));
}
