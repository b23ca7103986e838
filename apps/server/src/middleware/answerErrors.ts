import type { Middleware } from 'koa';

import { ApiError } from '../apiError';
import type { Log } from '../log';

/** Turns every outcome into JSON, and logs the route's pattern: the path itself may hold a recovery code. */
export const answerErrors =
  (log: Log): Middleware =>
  async (ctx, next) => {
    const startedAt = Date.now();
    ctx.set('Cache-Control', 'no-store');
    try {
      await next();
      if (ctx.body === undefined && ctx.status === 404) throw new ApiError('not_found', 'No such route.');
    } catch (error) {
      const refusal = error instanceof ApiError ? error : null;
      if (!refusal && ctx.writable) log.error('request failed', { stack: (error as Error).stack });
      ctx.status = refusal?.status ?? 500;
      ctx.body = { error: refusal?.reason ?? 'server_error', message: refusal?.message ?? 'The server failed.' };
      // Otherwise Node would read a refused upload to its end.
      if (ctx.method === 'PUT') ctx.set('Connection', 'close');
    }
    log.http('request', { method: ctx.method, route: ctx.routerPath, status: ctx.status, ms: Date.now() - startedAt });
  };
