import type { Context, Middleware } from 'koa';

const TIMED_OUT = JSON.stringify({ error: 'timed_out', message: 'The request did not arrive in time.' });

function startDeadline({ req, res }: Context, ms: number) {
  const { socket } = req;
  if (req.complete || socket.destroyed) return;
  const timer = setTimeout(() => {
    if (req.complete) return;
    if (res.headersSent) socket.destroy();
    else res.writeHead(408, { 'Content-Type': 'application/json', Connection: 'close' }).end(TIMED_OUT);
  }, ms);
  const stop = () => {
    clearTimeout(timer);
    socket.off('close', stop);
  };
  req.once('end', stop);
  socket.once('close', stop);
}

/** Ends a request whose body never finishes. An upload has limits of its own for as long as its route is reading it. */
export const bodyDeadline =
  (ms: number): Middleware =>
  async (ctx, next) => {
    if (ctx.method === 'PUT') return next().finally(() => startDeadline(ctx, ms));
    startDeadline(ctx, ms);
    await next();
  };
