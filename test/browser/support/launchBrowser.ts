import { type BrowserContext, chromium } from '@playwright/test';

import { findBrowser } from '../../../scripts/lib/findPrograms.cjs';

export type BrowserOptions = Parameters<typeof chromium.launchPersistentContext>[1];

const SHOP_TIME_ZONE = 'Asia/Kolkata';
// Whatever seeds a shop or works out an expected date must share the browser's midnight.
process.env.TZ = SHOP_TIME_ZONE;

const NOT_LOOPBACK = /^(http|ws)s?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

// What the page's own policy stops never becomes a request, and must not pass unseen.
const REPORT_POLICY_VIOLATIONS = `addEventListener('securitypolicyviolation', (event) =>
  reportError(new Error('The page policy (' + event.violatedDirective + ') stopped ' + event.blockedURI)))`;

/**
 * Starts a phone-sized browser on a profile folder. Uncaught errors and requests beyond loopback, which are blocked,
 * go into `problems`. A test that expects such an address, as for WhatsApp, answers it with its own `context.route`.
 */
export async function launchBrowser(
  profile: string,
  problems: string[],
  options: BrowserOptions = {},
): Promise<BrowserContext> {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findBrowser(),
    viewport: { width: 360, height: 740 },
    locale: 'en-IN',
    timezoneId: SHOP_TIME_ZONE,
    ...options,
    args: [
      // Blocks every other host, for the page and for Chromium itself.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      ...(options.args ?? []),
    ],
  });
  context.on('weberror', (thrown) => problems.push(`Uncaught: ${thrown.error().stack || thrown.error().message}`));
  await context.addInitScript(REPORT_POLICY_VIOLATIONS);
  // Not a route: once one is set, Playwright answers CORS preflights itself, and hides a server that cannot.
  context.on('requestfailed', (request) => {
    if (NOT_LOOPBACK.test(request.url())) problems.push(`Request beyond loopback: ${request.url()}`);
  });
  return context;
}
