import { Router } from '@koa/router';

import type { Services } from '../services';

export const healthRoutes = ({ db }: Services) =>
  new Router().get('/health', (ctx) => {
    db.prepare('SELECT 1 FROM orders LIMIT 1').get();
    ctx.body = { ok: true };
  });
