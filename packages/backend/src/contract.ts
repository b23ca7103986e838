import { array, boolean, type InferType, number, object, string } from 'yup';

import { storedBackupSchema } from './backupContract';

export const PAID_PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

const plan = string().oneOf(PAID_PLANS).required();
const whole = number().integer().min(0).required();

export const priceListSchema = object({
  offers: array(object({ plan, price: whole, autoPay: boolean().required() })).required(),
  sandbox: boolean().required(),
});
export type PriceList = InferType<typeof priceListSchema>;
export type Offer = PriceList['offers'][number];

export const orderSchema = object({
  txnId: string().required(),
  link: string()
    .matches(/^upi:\/\/(pay|mandate)\?/)
    .required(),
});
export type PaymentOrder = InferType<typeof orderSchema>;

export const statusSchema = object({
  status: string()
    .oneOf(['pending', 'success', 'failed'] as const)
    .required(),
});
export type PurchaseStatus = InferType<typeof statusSchema>['status'];

/** `validUntil` is null for a lifetime purchase. Times are milliseconds since 1970. */
const grantSchema = object({ plan, validUntil: whole.nullable(), renews: boolean().required() });
export type Grant = InferType<typeof grantSchema>;

/** What a recovery code owns. Backups come newest first. */
export const accountSchema = object({
  grant: grantSchema.nullable().defined(),
  premium: boolean().required(),
  /** A payment that was begun in the last week has no answer from the bank yet. */
  pending: boolean().required(),
  /** The newest payments that were made, each with the bank's reference. */
  receipts: array(object({ txnId: string().required(), reference: string().required() })).required(),
  backups: array(storedBackupSchema).required(),
  backupLimitBytes: whole,
});
export type AccountStatus = InferType<typeof accountSchema>;
