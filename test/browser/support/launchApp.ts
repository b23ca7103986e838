import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import { startSandboxServer } from '@parchi/server';

import { WEB_DIR } from '../../../apps/host/src/checkout';
import { type Host, startHost } from '../../../apps/host/src/startHost';

import { type BrowserOptions, launchBrowser } from './launchBrowser';

/** What serves the app. The benchmark brings those of another commit. */
export const THESE_PROGRAMS = { webDir: WEB_DIR, startHost, startSandboxServer };
export type Programs = typeof THESE_PROGRAMS;

export interface AppOptions extends Partial<Programs> {
  /** A SQLite file, not in WAL mode, that the app starts from. Without one it starts at first-run setup. */
  seedFile?: string;
  demo?: boolean;
  /** The backend's settings, such as `AUTOPAY`. */
  serverEnv?: Record<string, string>;
  /** Playwright's options, such as `viewport`, `permissions`, or `args` for a fake camera. */
  browser?: BrowserOptions;
  /** Runs before the first page of every start, for routes, init scripts and the clock. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

/** The built app in a real browser, with a host, a sandbox backend and storage of its own. Needs no test runner. */
export class RunningApp {
  /** Uncaught errors and blocked requests, over all restarts. */
  readonly problems: string[] = [];
  /** A new page after each restart. */
  page!: Page;
  host!: Host;

  constructor(
    private options: AppOptions & Programs,
    private readonly folder: string,
    /** `backend.settle(txnId)` plays the bank. */
    readonly backend: Awaited<ReturnType<typeof startSandboxServer>>,
  ) {}

  /** Quits the browser and starts it again on the same storage. */
  async restart(path = '/'): Promise<Page> {
    await this.page.context().close();
    return this.openBrowser(path);
  }

  /** As on a new phone: empty storage and no seed, with the same backend. */
  async reinstall(): Promise<Page> {
    await this.uninstall();
    this.options = { ...this.options, seedFile: undefined };
    return this.install();
  }

  async install(): Promise<Page> {
    const { seedFile, demo, webDir } = this.options;
    this.host = await this.options.startHost({ port: 0, webDir, serverUrl: this.backend.url, seedFile, demo });
    return this.openBrowser('/');
  }

  async close() {
    await this.uninstall();
    await this.backend.close();
    await rm(this.folder, { recursive: true, force: true });
  }

  private get profile() {
    return join(this.folder, 'profile');
  }

  private async openBrowser(path: string) {
    const context = await launchBrowser(this.profile, this.problems, {
      baseURL: this.host.url,
      ...this.options.browser,
    });
    await this.options.prepare?.(context);
    this.page = context.pages()[0] ?? (await context.newPage());
    await this.page.goto(path);
    return this.page;
  }

  private async uninstall() {
    await this.page.context().close();
    await this.host.close();
    await rm(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }
}

export async function launchApp(given: AppOptions = {}): Promise<RunningApp> {
  const options = { ...THESE_PROGRAMS, ...given };
  const folder = await mkdtemp(join(tmpdir(), 'parchi-'));
  const backend = await options.startSandboxServer({
    ...options.serverEnv,
    PORT: '0',
    DATA_DIR: folder,
    LOG_LEVEL: 'error',
  });
  const app = new RunningApp(options, folder, backend);
  await app.install();
  return app;
}
