import { Router } from '@koa/router';

import type { PriceList } from '@parchi/backend';

import { jsonBody } from '../middleware/jsonBody';
import { limitRate } from '../middleware/limitRate';
import type { Services } from '../services';
import { accountOf } from '../validation/account';
import { newPaymentSchema, txnIdSchema, valid } from '../validation/requests';

export const paymentRoutes = ({ sales, ledger }: Services, sandbox: boolean) =>
  new Router()
    .get('/plans', (ctx) => {
      ctx.body = { offers: sales.offers(), sandbox } satisfies PriceList;
    })
    .post('/payments', limitRate(60), jsonBody, (ctx) => {
      const { plan, recoveryCode } = valid(newPaymentSchema, ctx.request.body);
      ctx.body = sales.start(accountOf(recoveryCode), plan);
      ctx.status = 201;
    })
    .get('/payments/:txnId', (ctx) => {
      ctx.body = { status: ledger.order(valid(txnIdSchema, ctx.params.txnId)).status };
    });
