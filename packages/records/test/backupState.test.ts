import { blankDraft } from '@parchi/rules';

import { createBlobMap } from '../../backend/test/support/standIns';
import * as records from '../src';

import { openPhone } from './support/backupPhone';
import { SECRETS } from './support/backups';
import { DAY, HOUR, NOON } from './support/testShop';

let phone;
beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOON);
  phone = await openPhone(createBlobMap());
  await phone.save('one');
});
afterEach(() => jest.restoreAllMocks());

async function isDueAt(now) {
  phone.clock.now = now;
  return records.isBackupDue(await phone.state());
}
const begin = () => records.beginBackup(phone.database, SECRETS.code);

test('after the operator’s first backup, one is due once a day if the shop has changed and the switch is on', async () => {
  expect(await isDueAt(NOON)).toBe(false);
  await phone.backUp();
  await records.storeDrafts(phone.database, [blankDraft('typing')]);
  expect(await isDueAt(NOON + DAY)).toBe(false);
  await phone.save('two');
  expect([await isDueAt(NOON + HOUR), await isDueAt(NOON + DAY)]).toEqual([false, true]);
  await records.setDailyBackup(phone.database, false);
  expect(await isDueAt(NOON + DAY)).toBe(false);
});

test('a change counts after a restart, and after a restore', async () => {
  const backup = await phone.backUp();
  for (const { name } of await phone.driver.all("SELECT name FROM sqlite_temp_schema WHERE type = 'trigger'")) {
    await phone.driver.exec(`DROP TRIGGER ${name}`);
  }
  await records.watchForChanges(phone.database);
  await phone.save('two');
  expect((await phone.state()).changed).toBe(true);
  await phone.restore(backup);
  expect((await phone.state()).changed).toBe(false);
  await phone.save('three');
  expect((await phone.state()).changed).toBe(true);
});

test('a failure lasts until a backup succeeds, and is tried again after an hour', async () => {
  await phone.backUp();
  const attempt = await begin();
  expect(await records.knowsBackup(phone.database, attempt.id)).toBe(true);
  await records.abandonBackup(phone.database, { ...attempt, failure: 'No room' });
  await records.abandonBackup(phone.database, await begin());
  expect([await isDueAt(NOON + 1000), await isDueAt(NOON + HOUR)]).toEqual([false, true]);
  expect((await phone.state()).failed).toEqual({ message: 'No room' });
  await phone.backUp();
  expect((await phone.state()).failed).toBeNull();
});

test('a backup that a kill cut short goes on at once, but not at every start for ever', async () => {
  await begin();
  expect([await isDueAt(NOON), (await phone.state()).failed]).toEqual([true, { message: null }]);
  for (let starts = 0; starts < 4; starts++) await begin();
  expect([await isDueAt(NOON), await isDueAt(NOON + HOUR)]).toEqual([false, true]);
});

test('a backup is old after three days', async () => {
  await phone.backUp();
  const isOldAt = async (now) => ((phone.clock.now = now), records.isBackupOld(await phone.state()));
  expect([await isOldAt(NOON + 3 * DAY), await isOldAt(NOON + 3 * DAY + 1)]).toEqual([false, true]);
});

test('a clock that was ahead and is put right keeps no future date, and holds up no backup', async () => {
  phone.clock.now = NOON + 400 * DAY;
  await phone.backUp();
  await records.abandonBackup(phone.database, { ...(await begin()), failure: 'No room' });
  await phone.save('two');
  expect(await isDueAt(NOON + DAY)).toBe(true);
  expect((await phone.state()).last.createdAt).toBe(NOON);
  await phone.backUp();
  expect(await phone.state()).toMatchObject({ last: { createdAt: NOON + DAY }, failed: null });
});

test('a backup under one code is not the last backup of another', async () => {
  await phone.backUp();
  await records.adoptRecoveryCode(phone.database, { code: 'ANOTHER', grant: null });
  expect((await phone.state()).last).toBeNull();
});
