import type { Middleware } from 'koa';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../apiError';

export function limitRate(perMinute: number): Middleware {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return async (ctx, next) => {
    await limiter.consume(ctx.ip).catch(({ msBeforeNext }: RateLimiterRes) => {
      ctx.set('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new ApiError('too_many_requests', 'Too many requests. Try again in a minute.');
    });
    await next();
  };
}
