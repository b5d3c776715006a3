import { z } from 'zod';

import { extractDigits, formatNumber } from '../../../lib/numbers';
import { isMobileNumber, toNationalDigits } from '../../../lib/phone';
import { allowBlank, createIntegerSchema, createNameSchema } from '../../../lib/validation';
import { MAX_TOPUP_BAHT, topupAmountSchema } from '../../wallet/topupRules';

const ACCOUNT_NAME_MESSAGE = 'กรุณากรอกชื่อบัญชี เพื่อให้ลูกค้าตรวจก่อนโอน';

const accountNumberSchema = z
  .string()
  .transform(extractDigits)
  .pipe(z.string().regex(/^\d{10,15}$/, 'กรุณากรอกเลขบัญชี 10 ถึง 15 หลัก'));

const promptpayIdSchema = z
  .string()
  .transform((text) => {
    const phoneDigits = toNationalDigits(text);
    return isMobileNumber(phoneDigits) ? phoneDigits : extractDigits(text);
  })
  .refine(
    (digits) => isMobileNumber(digits) || [13, 15].includes(digits.length),
    'กรุณากรอกเบอร์มือถือ 10 หลัก เลขประจำตัว 13 หลัก หรือ e-Wallet 15 หลัก',
  );

const tierSchema = z.object({ minBaht: topupAmountSchema, bonusPct: createIntegerSchema(1, 100) });

function validateCombination(settings, context) {
  const { bankCode, bankAccountNumber, bankAccountName, promptpayId, depositBaht, tiers } =
    settings;
  const addIssue = (path, message) => context.addIssue({ code: 'custom', path, message });
  const hasAccount = Boolean(bankAccountNumber || promptpayId);
  if (bankAccountNumber && !bankCode) {
    addIssue(['bankCode'], 'กรุณาเลือกธนาคาร หรือลบเลขบัญชีออก');
  }
  if (bankCode && !bankAccountNumber) {
    addIssue(['bankAccountNumber'], 'กรุณากรอกเลขบัญชี');
  }
  if (hasAccount && !bankAccountName) {
    addIssue(['bankAccountName'], ACCOUNT_NAME_MESSAGE);
  }
  if (depositBaht > 0 && !hasAccount) {
    addIssue(['depositBaht'], 'กรุณาระบุบัญชีธนาคารหรือพร้อมเพย์ก่อนเก็บมัดจำ');
  }
  tiers.forEach(({ minBaht }, index) => {
    if (tiers.findIndex((tier) => tier.minBaht === minBaht) < index) {
      addIssue(['tiers', index, 'minBaht'], 'ยอดนี้ซ้ำกับขั้นอื่น');
    }
  });
}

export const paymentSettingsSchema = z
  .object({
    bankCode: z.string().nullable(),
    bankAccountNumber: allowBlank(accountNumberSchema),
    bankAccountName: allowBlank(createNameSchema(ACCOUNT_NAME_MESSAGE)),
    promptpayId: allowBlank(promptpayIdSchema),
    depositBaht: createIntegerSchema(0, MAX_TOPUP_BAHT),
    tiers: z.array(tierSchema),
  })
  .superRefine(validateCombination);

export function toFormValues(settings) {
  return {
    bankCode: settings.bankCode,
    bankAccountNumber: settings.bankAccountNumber ?? '',
    bankAccountName: settings.bankAccountName ?? '',
    promptpayId: settings.promptpayId ?? '',
    depositBaht: formatNumber(settings.depositBaht),
    tiers: settings.tiers.map(({ minBaht, bonusPct }) => ({
      minBaht: formatNumber(minBaht),
      bonusPct: formatNumber(bonusPct),
    })),
  };
}
