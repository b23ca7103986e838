import { Router } from '@koa/router';

import { ApiError } from '../apiError';
import { jsonBody } from '../middleware/jsonBody';
import type { Services } from '../services';
import { isSigned, SIGNATURE_HEADER } from '../services/signature';
import { bankEventSchema, paidSchema, valid } from '../validation/requests';

export const CALLBACK_PATH = '/bank/callback';

export const bankRoutes = ({ settings: { bankSecret }, ledger, log }: Services) =>
  new Router().post(CALLBACK_PATH, jsonBody, (ctx) => {
    if (!bankSecret || !isSigned(bankSecret, ctx.request.rawBody ?? '', ctx.get(SIGNATURE_HEADER))) {
      throw new ApiError('bad_signature', 'The signature is missing or wrong.');
    }
    const { txnId, event } = valid(bankEventSchema, ctx.request.body);
    log.info('bank callback', { txnId, event });
    if (event === 'failed') ledger.mark(txnId, 'failed');
    if (event === 'mandate_revoked') ledger.mark(txnId, 'revoked');
    if (event === 'paid') {
      const paid = valid(paidSchema, ctx.request.body);
      const outcome = ledger.receive({ ...paid, txnId, paidAt: Date.parse(paid.paidAt) });
      if (outcome === 'paid_twice') log.warn('a one-off payment was made twice: refund one', { txnId });
    }
    ctx.body = { status: ledger.order(txnId).status };
  });
