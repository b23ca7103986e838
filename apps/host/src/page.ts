import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { HostSettings } from '../../mobile/src/device/hostSettings';

/** The app's page with its settings written in, so that it has them before its first line runs. */
export async function renderPage(webDir: string, settings: HostSettings): Promise<string> {
  const html = await readFile(join(webDir, 'index.html'), 'utf8');
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  return html.replace('</head>', () => `<script id="host-settings" type="application/json">${json}</script></head>`);
}

/** Lets the page reach itself, what it made itself (photos, the job card) and its server. */
export function contentSecurityPolicy({ serverUrl }: HostSettings): string {
  return [
    "default-src 'self' blob: data:",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self' blob: data: ${serverUrl ? new URL(serverUrl).origin : ''}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'self'",
  ].join('; ');
}
