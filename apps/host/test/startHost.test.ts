import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startHost } from '../src/startHost';

const BUNDLE = `index-${'a'.repeat(32)}.js`;
let folder, webDir, host;

const start = async (options = {}) => (host = await startHost({ port: 0, webDir, serverUrl: null, ...options }));
const get = (path) => fetch(host.url + path);
const text = async (path) => (await get(path)).text();
const settings = async () => JSON.parse(/type="application\/json">(.*?)<\/script>/.exec(await text('/'))[1]);

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'parchi-host-'));
  webDir = join(folder, 'web');
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), '<head></head>first build');
  writeFileSync(join(webDir, 'service-worker.js'), '// worker');
  writeFileSync(join(webDir, BUNDLE), 'bundle');
  writeFileSync(join(folder, 'shop 1.db'), 'records');
});
afterEach(async () => {
  await host.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/index.html', '/jobs/V1StGXR8_Z5-jd', '/jobs?search=a.b'])('%s gets the page', async (path) => {
  await start();
  expect(await text(path)).toMatch(/host-settings.*first build/);
});

test('serves the files of the build, and nothing beside them', async () => {
  await start();
  expect(await text(`/${BUNDLE}`)).toBe('bundle');
  for (const path of ['/gone.js', '/..%2Fshop%201.db', '/seed/shop%201.db', '/%E0.js']) {
    expect((await get(path)).status).toBe(404);
  }
});

test('offers the seed file at the address in the settings', async () => {
  await start({ seedFile: join(folder, 'shop 1.db'), demo: true });
  const { demo, seedUrl } = await settings();
  expect(demo).toBe(true);
  expect(await text(seedUrl)).toBe('records');
});

test('settings stay text in the page', async () => {
  const serverUrl = 'http://localhost:1/</script>$&';
  await start({ serverUrl });
  expect(await settings()).toEqual({ serverUrl, demo: false, seedUrl: null });
});

test('the page may connect only to itself and its server', async () => {
  await start({ serverUrl: 'https://parchi.example/api' });
  const policy = (await get('/')).headers.get('Content-Security-Policy').split('; ');
  expect(policy).toContain("default-src 'self' blob: data:");
  expect(policy).toContain("connect-src 'self' blob: data: https://parchi.example");
});

test('the service worker lists the build, and changes with it', async () => {
  await start();
  const before = await text('/service-worker.js');
  expect(before).toContain(`"files":["/${BUNDLE}"]`);
  expect(await text('/service-worker.js')).toBe(before);

  writeFileSync(join(webDir, 'index.html'), '<head></head>second build');
  expect(await text('/service-worker.js')).not.toBe(before);
});
