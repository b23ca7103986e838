import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seededRandom } from '@parchi/sample';

import { bundleChild, killAt, runWithFileLimit } from './childProcess';
import { expectWhole, stateOf } from './expectWhole';
import { databaseIn, IDS, openSite, type Scenario } from './site';

const POINTS = Number(process.env.FAULT_POINTS ?? 8);
const SEED = Number(process.env.SEED ?? 1);
const PAGE_BYTES = 4096;

/** Runs the act with no fault, to learn its steps, how long each takes, and the rows before and after. */
async function rehearse(folder: string, scenario: Scenario) {
  const state = async () => {
    const reader = openSite(folder, IDS.reopen);
    return stateOf(reader, scenario).finally(reader.close);
  };
  const pages = () => statSync(databaseIn(folder)).size / PAGE_BYTES;
  const [before, pagesBefore] = [await state(), pages()];
  const marks = [];
  const site = openSite(folder, IDS.act, (text) => marks.push({ text, at: performance.now() }));
  await scenario.act(site).finally(site.close);
  const end = performance.now();
  const steps = marks.map(({ text, at }, index) => ({ index, text, takes: (marks[index + 1]?.at ?? end) - at }));
  return { steps, before, after: await state(), pagesBefore, growth: pages() - pagesBefore };
}

/** Declares the fault tests for the scenario that `scenarioFile` exports as `name`. FAULT_POINTS sets how many. */
export function testFaults(scenarioFile: string, name: string) {
  const scenario: Scenario = require(scenarioFile)[name];
  let root, script, plan;
  jest.setTimeout(120_000 + POINTS * 5000);

  function freshCopy() {
    const folder = join(root, 'run');
    rmSync(folder, { recursive: true, force: true });
    cpSync(join(root, 'start'), folder, { recursive: true });
    return folder;
  }
  function summarise(fault: string, outcomes: string[]) {
    const counts = [...new Set(outcomes)].map((kind) => `${outcomes.filter((one) => one === kind).length} ${kind}`);
    if (process.env.FAULT_POINTS) process.stdout.write(`${name}, ${fault}: ${counts.join(', ')}\n`);
  }

  beforeAll(async () => {
    root = mkdtempSync(join(tmpdir(), 'parchi-faults-'));
    script = join(root, 'child.js');
    bundleChild(scenarioFile, name, script);
    mkdirSync(join(root, 'start'));
    await scenario.prepare(join(root, 'start'));
    plan = await rehearse(freshCopy(), scenario);
    expect(plan.after).not.toBe(plan.before);
  });
  afterAll(() => rmSync(root, { recursive: true, force: true }));

  test(`is whole after a kill at each of ${POINTS} points`, async () => {
    const { pick, fraction } = seededRandom(SEED);
    const commits = plan.steps.filter(({ text }) => text === 'COMMIT');
    const outcomes = [];
    for (let point = 0; point < POINTS; point++) {
      // In turn: between two steps, inside any step, and twice inside a commit, while SQLite writes the file.
      const step = [pick(plan.steps), pick(plan.steps), pick(commits), commits.at(-1)][point % 4];
      const folder = freshCopy();
      const { output, signal } = await killAt(script, folder, step.index, point % 4 ? fraction() * step.takes : null);
      expect([signal, output]).toEqual(['SIGKILL', expect.stringMatching(/^reached\n(done\n)?$/)]);
      const midWrite = existsSync(`${databaseIn(folder)}-journal`);
      const happened = await expectWhole(folder, scenario, plan);
      if (output.includes('done')) expect(happened).toBe(true);
      outcomes.push(happened ? 'kept' : midWrite ? 'rolled back' : 'not begun');
    }
    summarise('kills', outcomes);
  });

  test(`is whole when writes to files fail, at each of ${POINTS} sizes`, async () => {
    const { fraction } = seededRandom(SEED);
    const outcomes = [];
    for (let point = 0; point < POINTS; point++) {
      const folder = freshCopy();
      // In turn: a limit that strikes the journal or the first pages written, and one that only the new pages pass.
      const pages = point % 2 ? plan.pagesBefore + fraction() * plan.growth : fraction() ** 2 * plan.pagesBefore;
      const { output } = await runWithFileLimit(script, folder, pages * PAGE_BYTES);
      expect(output).toMatch(/^(done|failed (EFBIG|SQLITE_FULL|SQLITE_IOERR\w*))\n$/);
      const happened = await expectWhole(folder, scenario, plan);
      if (output === 'done\n') expect(happened).toBe(true);
      outcomes.push(`${output.trim()} and ${happened ? 'kept' : 'undone'}`);
    }
    expect(outcomes).toContainEqual(expect.stringMatching(/^failed/));
    summarise('failing writes', outcomes);
  });

  test('is whole when the disk fills at any one step, a half-written photo included', async () => {
    const stride = Math.ceil(plan.steps.length / (4 * POINTS));
    const struck = plan.steps.filter(({ index, text }) => index % stride === 0 || text === 'half written');
    for (const { index } of struck) {
      const folder = freshCopy();
      let steps = 0;
      const site = openSite(folder, IDS.act, () => {
        if (steps++ === index) throw new Error('No space left on device');
      });
      const outcome = await scenario
        .act(site)
        .catch((error) => error.message)
        .finally(site.close);
      const happened = await expectWhole(folder, scenario, plan);
      if (!happened) expect(outcome).toEqual(expect.any(String));
    }
    summarise(
      'failing steps',
      struck.map(() => 'whole'),
    );
  });

  test('is whole when the database cannot grow, and works on that connection once it can', async () => {
    const { growth } = plan;
    const points = Math.min(POINTS, growth);
    expect(points).toBeGreaterThan(0);
    for (let point = 0; point < points; point++) {
      const folder = freshCopy();
      const site = openSite(folder, IDS.act);
      const room = Math.floor((point / points) * growth);
      await site.driver.exec(`PRAGMA max_page_count = ${Math.max(1, plan.pagesBefore + room)}`);
      await expect(scenario.act(site)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
      expect((await stateOf(site, scenario)) === plan.before).toBe(true);
      await site.driver.exec('PRAGMA max_page_count = 1000000');
      await scenario.act(site);
      const after = await stateOf(site, scenario).finally(site.close);
      expect(after === plan.before).toBe(false);
      await expectWhole(folder, scenario, { ...plan, after });
    }
    summarise('page limits', Array(points).fill('refused, then kept'));
  });
}
