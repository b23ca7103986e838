import { Router } from '@koa/router';

import type { PriceList } from '@parchi/backend';

import { jsonBody } from '../middleware/jsonBody';
import { limitRate } from '../middleware/limitRate';
import type { Services } from '../services';
import { accountOf } from '../validation/account';
import { callerOf } from '../validation/caller';
import { moveSchema, newPaymentSchema, txnIdSchema, valid } from '../validation/requests';

export const paymentRoutes = ({ sales, ledger }: Services, sandbox: boolean) =>
  new Router()
    .get('/plans', (ctx) => {
      ctx.body = { offers: sales.offers(), sandbox } satisfies PriceList;
    })
    .post('/payments', limitRate(60), jsonBody, (ctx) => {
      const { plan, recoveryCode } = valid(newPaymentSchema, ctx.request.body);
      ctx.body = sales.start(accountOf(recoveryCode), plan, callerOf(ctx.ip));
      ctx.status = 201;
    })
    .post('/payments/:txnId/move', limitRate(60), jsonBody, (ctx) => {
      const txnId = valid(txnIdSchema, ctx.params.txnId);
      const { from, to } = valid(moveSchema, ctx.request.body);
      ledger.move(txnId, accountOf(from), accountOf(to));
      ctx.body = { status: ledger.order(txnId).status };
    })
    .get('/payments/:txnId', (ctx) => {
      ctx.body = { status: ledger.order(valid(txnIdSchema, ctx.params.txnId)).status };
    });
