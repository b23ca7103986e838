import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { type AppOptions, launchApp, type RunningApp } from './launchApp';
import { Operator } from './Operator';
import { type Seed, seedShop } from './seedShop';
import { COUNT_DATABASE_CALLS } from './stored';

interface Fixtures {
  /** Opens the app on fresh storage. The test fails on an uncaught error or a request beyond loopback. */
  openApp: (options?: AppOptions) => Promise<RunningApp>;
  /** A fresh install. `page` and `context` are those of its first start. */
  app: RunningApp;
  /** Opens the app on a shop that is set up already. */
  openShop: (seed?: Seed, options?: AppOptions) => Promise<Operator & { app: RunningApp }>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  openApp: async ({}, use) => {
    const opened: RunningApp[] = [];
    await use(async (options) => {
      const app = await launchApp({
        ...options,
        prepare: (context) => context.addInitScript(COUNT_DATABASE_CALLS).then(() => options?.prepare?.(context)),
      });
      opened.push(app);
      return app;
    });
    for (const app of opened) await app.close();
    expect(opened.flatMap((app) => app.problems)).toEqual([]);
  },
  openShop: ({ openApp }, use, testInfo) =>
    use(async (seed = {}, options = {}) => {
      const app = await openApp({
        ...options,
        seedFile: await seedShop(testInfo.outputPath(`${randomUUID()}.db`), seed),
      });
      const operator = Object.assign(new Operator(app.page), { app });
      await operator.button('New job').waitFor();
      return operator;
    }),
  app: async ({ openApp }, use) => use(await openApp()),
  page: ({ app }, use) => use(app.page),
  context: ({ app }, use) => use(app.page.context()),
});

export { expect };
