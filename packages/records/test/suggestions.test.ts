import { advanceOffers } from '@parchi/rules';

import {
  changeStatus,
  correctIntake,
  deleteJob,
  getFrequentBrands,
  getFrequentModels,
  getFrequentProblems,
  getImeiHistory,
  getLastPrice,
  getUsualAdvances,
  setEstimate,
} from '../src';

import { intakeOf, openTestShop } from './support/testShop';

const IMEI = '490154203237518';
const M31 = { brand: 'Samsung', model: 'Galaxy M31' };

test('brands, models and problems come most frequent first, however they were spelled', async () => {
  const { database, save } = await openTestShop();
  await save('a', { problem: 'Hinge, Seen once' });
  await save('b', { ...M31, problem: 'Green line, hinge' });
  await save('c', { brand: 'SAMSUNG', model: 'galaxy m 31', problem: 'green line\nHinge, hinge' });
  await save('d', { brand: '', model: '' });

  expect(await getFrequentBrands(database)).toEqual(['Samsung', 'Apple']);
  expect(await getFrequentModels(database, 'samsung')).toEqual([M31]);
  expect(await getFrequentModels(database, '')).toEqual([M31, { brand: 'Apple', model: 'iPhone 12' }]);
  expect(await getFrequentProblems(database)).toEqual(['Hinge', 'Green line']);
});

test('a corrected or deleted job stops counting, and a corrected spelling takes over', async () => {
  const { database, save } = await openTestShop();
  await save('a', { brand: 'Smasung', model: 'galaxym31' });
  await correctIntake(database, intakeOf('a', { brand: 'Samsung', model: 'galaxym31' }));
  await correctIntake(database, intakeOf('a', M31));
  expect(await getFrequentBrands(database)).toEqual(['Samsung']);
  expect(await getFrequentModels(database, '')).toEqual([M31]);
  await deleteJob(database, { jobId: 'a' });
  expect([await getFrequentBrands(database), await getFrequentModels(database, '')]).toEqual([[], []]);
});

test('an IMEI shows its three latest jobs, an open one first, and never the job being edited', async () => {
  const { database, save } = await openTestShop();
  for (const jobId of ['open', 'b', 'c', 'd']) {
    await save(jobId, { imei: IMEI });
    if (jobId !== 'open') await changeStatus(database, { jobId, to: 'delivered' });
  }
  const idsExcept = async (exceptJobId) =>
    (await getImeiHistory(database, { imeis: [IMEI], exceptJobId })).jobs.map(({ id }) => id);
  expect(await idsExcept('new')).toEqual(['open', 'd', 'c']);
  expect(await idsExcept('open')).toEqual(['d', 'c', 'b']);
});

test.each([
  ['49015420', M31],
  ['490154209999999', M31],
  ['4901542', null],
  ['490154219999999', null],
  ['000000000000000', null],
])('the type code of %s offers %j', async (imei, sameType) => {
  const { database, save } = await openTestShop();
  await save('earlier', { imei: IMEI });
  await save('latest', { imei: IMEI, ...M31 });
  await save('no model', { imei: IMEI, model: '' });
  await save('zeros', { imei: '000000000000000' });
  expect(await getImeiHistory(database, { imeis: [imei], exceptJobId: 'new' })).toEqual({ jobs: [], sameType });
});

test('the last charge is for the same model and problems, and never a cancelled, free or pending job’s', async () => {
  const { database, save } = await openTestShop();
  const repair = { ...M31, problem: 'Broken screen, Camera' };
  for (const [jobId, estimatedCost] of Object.entries({
    old: 100,
    last: 200,
    cancelled: 300,
    free: 0,
    pending: null,
  })) {
    await save(jobId, { ...repair, estimatedCost });
  }
  await changeStatus(database, { jobId: 'cancelled', to: 'cancelled' });
  await setEstimate(database, { jobId: 'last', estimatedCost: 250 });
  await save('no model', { ...repair, model: '' });

  expect(
    await getLastPrice(database, { brand: 'samsung', model: 'galaxy m 31', problem: 'camera,broken screen' }),
  ).toMatchObject({ amount: 250 });
  for (const other of [{ problem: 'Camera' }, { model: 'Galaxy M31s' }, { model: '' }]) {
    expect(await getLastPrice(database, { ...repair, ...other })).toBeNull();
  }
});

describe('the price of a broken screen', () => {
  const CHARGED = { advance: 200000 };
  test.each([
    ['is a quote while its job is open and unpaid', [{}], { amount: 200000, charged: false }],
    ['is a charge before any later quote', [CHARGED, { estimatedCost: 900 }], { amount: 200000, charged: true }],
    ['shows through extra words', [{ problem: 'Fell from a bike, broken screen' }], { covering: null }],
    ['shows through words in the same phrase', [{ problem: 'Broken screen at the top' }], { covering: null }],
    [
      'names a wider repair, and takes it last',
      [{ estimatedCost: 900 }, { ...CHARGED, problem: 'Broken screen, mic not working' }],
      { amount: 900 },
    ],
    ['says what else it covered', [{ problem: 'Broken screen, mic' }], { covering: 'Broken screen, mic' }],
  ])('%s', async (_, jobs, price) => {
    const { database, save } = await openTestShop();
    for (const [index, job] of jobs.entries()) await save(`${index}`, job);
    expect(await getLastPrice(database, intakeOf('new'))).toMatchObject(price);
  });
});

test('the usual advances are those taken more than once, and common ones fill the row', async () => {
  const { database, save } = await openTestShop();
  expect(advanceOffers(await getUsualAdvances(database))).toEqual([20000, 50000, 100000]);
  for (const [index, rupees] of [300, 300, 700, 2000, 2000, 100, 100, 100].entries()) {
    await save(`${index}`, { advance: rupees * 100 });
  }
  expect(advanceOffers(await getUsualAdvances(database))).toEqual([10000, 30000, 50000]);
});

test.each([
  ['868932036356090', ['both']],
  ['35209900176148', ['short', 'both']],
  ['3520990017614801', ['short', 'both']],
  ['35209900176148101', ['short', 'both']],
  ['352099001761499', []],
  ['NXHS5SI0030421A1', ['serial']],
  ['NXHS5SI0030421A2', []],
])('%s finds the earlier jobs %j', async (imei, ids) => {
  const { database, save } = await openTestShop();
  await save('both', { imei: '352099001761481', imei2: '868932036356090' });
  await save('short', { imei: '35209900176148' });
  await save('serial', { imei: 'NXHS5SI0030421A1' });
  const { jobs } = await getImeiHistory(database, { imeis: [imei], exceptJobId: 'new' });
  expect(jobs.map(({ id }) => id)).toEqual(ids);
});
