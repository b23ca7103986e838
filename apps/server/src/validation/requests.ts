import { number, object, type Schema, string, ValidationError } from 'yup';

import { PAID_PLANS } from '@parchi/backend';

import { ApiError } from '../apiError';

const DAY_MS = 24 * 60 * 60 * 1000;

export const txnIdSchema = string()
  .label('txnId')
  .trim()
  .uppercase()
  .matches(/^[A-Z\d]{1,35}$/)
  .required();

export const bankReferenceSchema = string()
  .label('bankReference')
  .transform((text: unknown) => (typeof text === 'string' ? text.replace(/\s/g, '').toUpperCase() : text))
  .matches(/^[A-Z\d/_-]{6,64}$/)
  .required();

export const moveSchema = object({ from: string().max(100).required(), to: string().max(100).required() });

export const newPaymentSchema = object({
  plan: string().oneOf(PAID_PLANS).required(),
  recoveryCode: string().max(100).required(),
});

export const bankEventSchema = object({
  txnId: txnIdSchema,
  event: string()
    .oneOf(['paid', 'failed', 'mandate_approved', 'mandate_revoked'] as const)
    .required(),
});
export type BankEvent = ReturnType<typeof bankEventSchema.validateSync>['event'];

export const paidSchema = object({
  amount: number().strict().integer().required(),
  bankReference: bankReferenceSchema,
  paidAt: string()
    .datetime({ allowOffset: true })
    .required()
    .test('recent', (text) => Date.parse(text) > 0 && Date.parse(text) < Date.now() + DAY_MS),
});

/** Yup's own messages quote the value, which may be a secret, so only the field is named. */
export function valid<T>(schema: Schema<T>, value: unknown): T {
  try {
    return schema.validateSync(value, { stripUnknown: true });
  } catch (error) {
    const field = error instanceof ValidationError && (error.params?.label ?? error.path);
    throw new ApiError('bad_request', `Missing or invalid: ${field || 'the request body'}.`);
  }
}
