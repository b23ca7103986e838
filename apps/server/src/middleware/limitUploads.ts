import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';

import type { RouterMiddleware } from '@koa/router';

import { LARGEST_CALL_BYTES } from '@parchi/backend';

import { accountOf } from '../validation/account';

/** The app sends three at a time. */
const AT_ONCE = 4;
const LEAST_BYTES_A_SECOND = 500;
const WINDOW_SECONDS = 30;

function endIfSlow(request: IncomingMessage) {
  let before = request.socket.bytesRead;
  return setInterval(() => {
    const { bytesRead } = request.socket;
    if (!request.complete && bytesRead - before < LEAST_BYTES_A_SECOND * WINDOW_SECONDS) request.destroy();
    before = bytesRead;
  }, WINDOW_SECONDS * 1000);
}

/** One more upload than an account may have ends its oldest, which may be hanging on a dead link. */
export function limitUploads(): RouterMiddleware {
  const running = new Map<string, IncomingMessage[]>();
  return async ({ params, req, request }, next) => {
    const account = accountOf(params.recoveryCode);
    const uploads = running.get(account) ?? [];
    running.set(account, uploads);
    uploads.push(req);
    uploads.slice(0, -AT_ONCE).forEach((oldest) => oldest.destroy());
    const watch = endIfSlow(req);
    try {
      await next();
    } finally {
      // A sender that is cut off in mid-body sees a lost connection and no answer, so the app's bodies are read out.
      if (request.length <= LARGEST_CALL_BYTES) await finished(req.resume()).catch(() => {});
      clearInterval(watch);
      uploads.splice(uploads.indexOf(req), 1);
      if (uploads.length === 0) running.delete(account);
    }
  };
}
