import { BUILT_IN_CHECKLISTS, checkLabel } from '@parchi/rules';

import { getExportedJobs, getImeiHistory, getJob } from '../src';
import { rebuildDerived } from '../src/rebuild';

import { openTestShop } from './support/testShop';

const IMEI = '490154203237518';

test('a job opens with every item that it can read, and the built-in one in place of any other', async () => {
  const { database, driver, save } = await openTestShop();
  await save('a', { imei: IMEI });
  const stored = [{ label: 'Face ID' }, { id: 'hologram', label: null }, { id: 'gone', label: 'Stylus' }, 7, null];
  await driver.all('UPDATE intake_forms SET checkItems = ?', [JSON.stringify(stored)]);

  const { checklist } = await getJob(database, 'a');
  const builtIn = BUILT_IN_CHECKLISTS.phone.map((item) => checkLabel(item));
  expect(checklist.map((item) => checkLabel(item))).toEqual(builtIn.with(0, 'Face ID').with(2, 'Stylus'));
  expect((await getImeiHistory(database, { imeis: [IMEI], exceptJobId: '' })).jobs).toMatchObject([{ checklist }]);
});

test.each([
  ['["sim","Stylus"]', ['sim', 'Stylus']],
  ['null', []],
  ['{"sim":true}', []],
  ['[null]', []],
])('left items stored as %s read as %j, on a job, in the export and in a rebuild', async (json, leftItems) => {
  const { database, driver, save } = await openTestShop();
  await save('a');
  await driver.all('UPDATE jobs SET leftItems = ?', [json]);
  await database.write(rebuildDerived);
  expect([await getJob(database, 'a'), ...(await getExportedJobs(database, -1))]).toMatchObject([
    { leftItems },
    { leftItems },
  ]);
});
