import type { Schema } from 'yup';

import { BackendError, causedBy, isReason } from '../errors';

export interface ServerAddress {
  url: string | null;
  /** For development builds, which reach a laptop over Wi-Fi. */
  allowPlainHttp?: boolean;
  /** How long a call may go without an answer. */
  stallTimeoutMs?: number;
}

export interface Reply {
  status: number;
  body: string;
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function urlOf({ url, allowPlainHttp }: ServerAddress, path: string) {
  if (!url) throw new BackendError('no_server');
  const { protocol, hostname } = new URL(url);
  if (protocol !== 'https:' && !LOOPBACK.includes(hostname) && !allowPlainHttp)
    throw new BackendError('insecure_server');
  return url.replace(/\/+$/, '') + path;
}

/** Runs a network call, and gives up once it has taken too long. */
export async function withStallTimeout<T>(
  stallTimeoutMs: number,
  call: (signal: AbortSignal) => Promise<T>,
  cancel?: AbortSignal,
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  // On a phone, a call that is aborted in mid-body never settles.
  const aborted = new Promise<never>((_, reject) =>
    controller.signal.addEventListener('abort', () => reject(new BackendError('unreachable'))),
  );
  const timer = setTimeout(abort, stallTimeoutMs);
  cancel?.addEventListener('abort', abort);
  if (cancel?.aborted) abort();
  try {
    return await Promise.race([aborted, call(controller.signal)]);
  } catch (error) {
    throw error instanceof BackendError ? error : causedBy(error, 'unreachable');
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}

/** A network that wants a sign-in answers in the server's place, with a web page or with the status made for that. */
const isSignInPage = ({ status, body }: Reply) => status === 511 || (status < 400 && /^\s*</.test(body));

/** Anything but our server's own answer, such as a proxy's error, counts as no connection. */
export function parseReply<T>({ status, body }: Reply, schema: Schema<T>): T {
  if (isSignInPage({ status, body })) throw new BackendError('sign_in_page');
  let reason: unknown;
  try {
    const json = JSON.parse(body) as { error?: unknown };
    if (status < 300) return schema.validateSync(json, { strict: true });
    reason = json.error;
  } catch (error) {
    throw causedBy(error, status === 413 ? 'too_large' : 'unreachable');
  }
  throw new BackendError(isReason(reason) ? reason : 'unreachable');
}

/** A GET, or a POST when there is something to send. */
export async function request<T>(
  server: ServerAddress,
  path: string,
  schema: Schema<T>,
  { json, signal: cancel }: { json?: object; signal?: AbortSignal } = {},
): Promise<T> {
  const url = urlOf(server, path);
  const post = json && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(json) };
  async function call(signal: AbortSignal) {
    const response = await fetch(url, { ...post, signal, redirect: 'error' });
    return { status: response.status, body: await response.text() };
  }
  return parseReply(await withStallTimeout(server.stallTimeoutMs ?? 15_000, call, cancel), schema);
}
