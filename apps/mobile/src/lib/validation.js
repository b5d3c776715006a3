/** zod schemas for typed text. Each produces the value that the API takes. */
import { z } from 'zod';

import { formatSatang, parseSatang, toSatang } from './money';
import { formatNumber, parseInteger } from './numbers';
import { isLandlineNumber, isMobileNumber, toNationalDigits } from './phone';

export const MAX_AMOUNT_BAHT = 1_000_000;

export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `พิมพ์ได้ไม่เกิน ${formatNumber(maxLength)} ตัวอักษร`);
}

export const createNameSchema = (requiredMessage) => createTextSchema(80).min(1, requiredMessage);

export const reasonSchema = createTextSchema(200).min(1, 'กรุณาระบุเหตุผล');

function createNumberSchema(parseText, { min, max, message }) {
  return z
    .string()
    .transform(parseText)
    .pipe(z.number(message).min(min, message).max(max, message));
}

export function createIntegerSchema(min, max) {
  const message = `กรุณากรอกจำนวนเต็มตั้งแต่ ${formatNumber(min)} ถึง ${formatNumber(max)}`;
  return createNumberSchema(parseInteger, { min, max, message });
}

/** Takes baht as typed, and produces satang between `min` and `max`. */
export function createSatangSchema(min = 0, max = toSatang(MAX_AMOUNT_BAHT)) {
  const message = `กรุณากรอกจำนวนเงินตั้งแต่ ${formatSatang(min)} ถึง ${formatSatang(max)}`;
  return createNumberSchema(parseSatang, { min, max, message });
}

const nationalDigitsSchema = z.string().transform(toNationalDigits);

export const mobileNumberSchema = nationalDigitsSchema.refine(
  isMobileNumber,
  'กรุณากรอกเบอร์มือถือ 10 หลัก ที่ขึ้นต้นด้วย 06, 08 หรือ 09',
);

export const phoneNumberSchema = nationalDigitsSchema.refine(
  (digits) => isMobileNumber(digits) || isLandlineNumber(digits),
  'กรุณากรอกเบอร์มือถือ 10 หลัก หรือเบอร์บ้าน 9 หลัก',
);

/** Blank text becomes null; any other text must satisfy `schema`. */
export function allowBlank(schema) {
  return z.preprocess((text) => text.trim() || null, schema.nullable());
}
