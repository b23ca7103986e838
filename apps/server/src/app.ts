import cors from '@koa/cors';
import type { Router } from '@koa/router';
import Koa from 'koa';
import helmet from 'koa-helmet';

import { answerErrors } from './middleware/answerErrors';
import { bodyDeadline } from './middleware/bodyDeadline';
import { limitRate } from './middleware/limitRate';
import { backupRoutes } from './routes/backups';
import { bankRoutes } from './routes/bank';
import { healthRoutes } from './routes/health';
import { paymentRoutes } from './routes/payments';
import type { Services } from './services';

/** Generous, because a mobile network puts thousands of phones behind one address. Costly routes have their own. */
const REQUESTS_PER_MINUTE = 30_000;

export function createApp(services: Services, sandboxBank?: Router) {
  const app = new Koa({ proxy: services.settings.behindProxy, maxIpsCount: 1 });
  app.on('error', ({ code }: NodeJS.ErrnoException) => services.log.http('connection lost', { code }));
  app
    .use(bodyDeadline(services.settings.requestTimeoutMs))
    .use(answerErrors(services.log))
    .use(helmet())
    // Any origin may call: there are no cookies, and the recovery code is the only credential.
    .use(cors({ origin: '*', allowMethods: ['GET', 'POST', 'PUT'], maxAge: 7200 }))
    .use(limitRate(REQUESTS_PER_MINUTE));
  const routers = [
    healthRoutes(services),
    paymentRoutes(services, sandboxBank !== undefined),
    bankRoutes(services),
    backupRoutes(services),
    sandboxBank,
  ];
  routers.forEach((router) => router && app.use(router.routes()));
  return app;
}
