import { BUILT_IN_CHECKLISTS, setLocale } from '@parchi/rules';

import { getShop, setTemplate, setUpShop, updateShop } from '../src';

import { openTestShop, SHOP } from './support/testShop';

test('a new shop has the defaults, and a second setup changes nothing', async () => {
  const { database } = await openTestShop();
  await setUpShop(database, { ...SHOP, name: 'Other' });
  const defaults = { nextJobSeq: 1, checklists: BUILT_IN_CHECKLISTS, language: 'english', templates: {} };
  expect(await getShop(database)).toEqual({ id: expect.any(String), ...SHOP, ...defaults, warrantyDays: 0 });
});

test('a change touches only the settings that it gives', async () => {
  const { database } = await openTestShop();
  const shop = await getShop(database);
  await updateShop(database, {});
  await updateShop(database, { language: 'hindi', terms: '', name: undefined });
  expect(await getShop(database)).toEqual({ ...shop, language: 'hindi', terms: '' });
});

test('saving a shop that was read earlier does not wind the job numbers back', async () => {
  const { database, save } = await openTestShop();
  const stale = await getShop(database);
  await save('a');
  await updateShop(database, { ...stale, address: 'MG Road' });
  expect(await getShop(database)).toEqual({ ...stale, address: 'MG Road', nextJobSeq: 2 });
});

test('templates are edited and reset one at a time', async () => {
  const { database } = await openTestShop();
  await setTemplate(database, { kind: 'ready', template: '{device} तैयार है' });
  await setTemplate(database, { kind: 'received', template: 'Got it' });
  await setTemplate(database, { kind: 'received', template: null });
  expect((await getShop(database)).templates).toStrictEqual({ ready: '{device} तैयार है' });
});

test('a shop that is set up in Hindi writes to its customers in Hindi, which its operator can read', async () => {
  setLocale('hi');
  const { database } = await openTestShop().finally(() => setLocale('en'));
  expect((await getShop(database)).language).toBe('hindi');
});
