import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDrafts, getJob, getShop, saveJob, setUpShop, sweepLooseFiles } from '../../src';
import { dump, intakeOf, SHOP } from '../support/testShop';

import { IDS, openSite, PHOTO, type Scenario, type Site } from './site';

export async function stateOf({ driver }: Site, { unsettled = [], outcome = 'SELECT 1' }: Scenario) {
  const rows = await dump(driver, ['drafts', 'loose_files', ...unsettled]);
  return JSON.stringify({ ...rows, outcome: await driver.all(outcome) });
}

async function expectOnlyOwnedPhotos({ folder, driver, files }: Site, database) {
  await sweepLooseFiles(database, files.remove);
  const inDrafts = (await getDrafts(database)).flatMap(({ photos }) => photos);
  const owned = [...(await driver.all('SELECT filePath FROM photos')), ...inDrafts].map(({ filePath }) => filePath);
  expect(
    readdirSync(join(folder, 'photos'))
      .map((name) => `photos/${name}`)
      .sort(),
  ).toEqual(owned.sort());
  expect(owned.filter((filePath) => !readFileSync(join(folder, filePath)).equals(PHOTO))).toEqual([]);
}

async function expectFreshNumber({ driver }: Site, database) {
  await setUpShop(database, SHOP);
  await driver.exec(`UPDATE entitlement SET plan = 'lifetime', state = 'active', validUntil = NULL`);
  const { nextJobSeq } = await getShop(database);
  expect(await driver.all('SELECT key FROM jobs WHERE key >= ?', [nextJobSeq])).toEqual([]);
  await saveJob(database, intakeOf('after the fault'));
  expect((await getJob(database, 'after the fault')).jobNumber).toMatch(new RegExp(`-0*${nextJobSeq}$`));
}

/** Reopens a folder. Every row must be as before the act or as after it, and the shop must work. Says which it was. */
export async function expectWhole(folder: string, scenario: Scenario, states: { before: string; after: string }) {
  const site = openSite(folder, IDS.reopen);
  try {
    expect(await site.driver.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await site.driver.all('PRAGMA foreign_key_check')).toEqual([]);
    const state = await stateOf(site, scenario);
    const happened = state === states.after;
    if (!happened && state !== states.before) expect(JSON.parse(state)).toEqual(JSON.parse(states.before));

    const database = await site.open(scenario.migrations);
    await scenario.resume?.(site, database);
    await expectOnlyOwnedPhotos(site, database);
    await scenario.check?.(database, happened);
    await expectFreshNumber(site, database);
    return happened;
  } finally {
    site.close();
  }
}
