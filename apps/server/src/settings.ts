import { boolean, number, object, string } from 'yup';

import type { PaidPlan } from '@parchi/backend';
import { parsePaymentAmount } from '@parchi/rules';

export type Env = Record<string, string | undefined>;

export interface Merchant {
  upiId: string;
  name: string;
  categoryCode?: string;
  prices: Record<PaidPlan, number>;
  autoPay: boolean;
}

const UPI_LIMIT_PAISE = 100_000_00;
const paise = (rupees = '') => parsePaymentAmount(rupees).value ?? NaN;
const price = string().test(
  'price',
  '${path} must be in rupees, such as 499 or 499.50, and at most 100000',
  (rupees) => rupees === undefined || paise(rupees) <= UPI_LIMIT_PAISE,
);
const flag = boolean().default(false).typeError('${path} must be true or false');
const amount = number().typeError('${path} must be a number');

const schema = object({
  HOST: string().default('127.0.0.1'),
  PORT: amount.integer().min(0).max(65535).default(8091),
  DATA_DIR: string().default('data'),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info', 'http']).default('info'),
  BEHIND_PROXY: flag,
  REQUEST_TIMEOUT_SECONDS: amount.positive().max(3600).default(30),
  BACKUP_LIMIT_GB: amount.min(8).default(10),
  MERCHANT_UPI_ID: string().matches(/^[\w.-]+@[a-z\d]+$/i, '${path} must look like name@bank'),
  MERCHANT_NAME: string().max(50).default('Parchi'),
  MERCHANT_CODE: string().matches(/^\d{4}$/, '${path} must be four digits'),
  PRICE_MONTHLY: price,
  PRICE_YEARLY: price,
  PRICE_LIFETIME: price,
  BANK_SECRET: string().min(32),
  AUTOPAY: flag,
});

const NEEDED_TO_SELL = ['MERCHANT_UPI_ID', 'PRICE_MONTHLY', 'PRICE_YEARLY', 'PRICE_LIFETIME'] as const;

function parseMerchant(values: ReturnType<typeof schema.validateSync>): Merchant | null {
  const missing = NEEDED_TO_SELL.filter((name) => !values[name]);
  if (missing.length === NEEDED_TO_SELL.length) return null;
  if (!values.MERCHANT_UPI_ID || missing.length > 0) throw new Error(`To sell Premium, also set ${missing.join(', ')}`);
  if (values.AUTOPAY && !values.BANK_SECRET)
    throw new Error('AUTOPAY needs BANK_SECRET: the bank reports each renewal');
  return {
    upiId: values.MERCHANT_UPI_ID,
    name: values.MERCHANT_NAME,
    categoryCode: values.MERCHANT_CODE,
    prices: {
      monthly: paise(values.PRICE_MONTHLY),
      yearly: paise(values.PRICE_YEARLY),
      lifetime: paise(values.PRICE_LIFETIME),
    },
    autoPay: values.AUTOPAY,
  };
}

export function parseSettings(env: Env) {
  const given = Object.keys(schema.fields).map((name) => [name, env[name]?.trim() || undefined]);
  const values = schema.validateSync(Object.fromEntries(given));
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: values.DATA_DIR,
    logLevel: values.LOG_LEVEL,
    behindProxy: values.BEHIND_PROXY,
    requestTimeoutMs: values.REQUEST_TIMEOUT_SECONDS * 1000,
    backupLimitBytes: Math.round(values.BACKUP_LIMIT_GB * 1e9),
    bankSecret: values.BANK_SECRET,
    merchant: parseMerchant(values),
  };
}

export type ServerSettings = ReturnType<typeof parseSettings>;
