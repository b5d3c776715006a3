import { z } from 'zod';

import {
  MAX_AMOUNT_BAHT,
  allowBlank,
  createIntegerSchema,
  createNameSchema,
} from '../../../lib/validation';

const MAX_COST_POINTS = 1_000_000;
const MAX_STOCK = 1_000_000;

function createKindSchema(kind, valueSchema) {
  return z.object({
    kind: z.literal(kind),
    value: valueSchema,
    title: createNameSchema('กรุณาตั้งชื่อของรางวัล'),
    costPoints: createIntegerSchema(1, MAX_COST_POINTS),
    stock: allowBlank(createIntegerSchema(0, MAX_STOCK)),
    active: z.boolean(),
  });
}

const unusedValueSchema = z.string().transform(() => 0);

export const rewardSchema = z.discriminatedUnion('kind', [
  createKindSchema('discount_baht', createIntegerSchema(1, MAX_AMOUNT_BAHT)),
  createKindSchema('discount_pct', createIntegerSchema(1, 100)),
  createKindSchema('item', unusedValueSchema),
]);

/** Without a reward, returns the values for a new one. */
export function toFormValues({
  kind = 'discount_baht',
  value,
  title = '',
  costPoints = '',
  stock,
  active = true,
} = {}) {
  return {
    kind,
    value: `${value || ''}`,
    title,
    costPoints: `${costPoints}`,
    stock: `${stock ?? ''}`,
    active,
  };
}
