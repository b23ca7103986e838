import { blankDraft, BUILT_IN_CHECKLISTS, withMarks } from '@parchi/rules';

import { blankChecklist } from '../../rules/test/support/samples';
import {
  addPayment,
  changeStatus,
  deleteJob,
  findJobByNumber,
  getCustomerHistory,
  getDrafts,
  getJob,
  getJobsLeft,
  reservePhoto,
  saveJob,
  storeDrafts,
  updateShop,
} from '../src';

import { dump, intakeOf, listIds, NOON, openTestShop, SHOP } from './support/testShop';

test('acceptance check 3: a deleted job’s number is not given again', async () => {
  const { database, save } = await openTestShop({ premium: false });
  expect((await save('a')).jobNumber).toBe('JOB-00001');
  expect((await save('b')).jobNumber).toBe('JOB-00002');
  await deleteJob(database, { jobId: 'b' });
  expect((await save('c')).jobNumber).toBe('JOB-00003');
});

test('a job reads back with its checklist, photos, advance and first status', async () => {
  const { database, save } = await openTestShop();
  const photos = [await reservePhoto(database, 'front'), await reservePhoto(database, 'damage')];
  const checklist = blankChecklist().with(2, { id: 'touch', label: null, state: 'faulty', note: 'Top edge' });
  const details = { messagePhone: '6581234567', imei: '012345678901237', problem: `<b>"टूटा"</b> 🙏'); --` };
  const job = await save('a', { ...details, photos, checklist, advance: 50000, advanceMethod: 'upi' });

  expect(job).toEqual({
    ...details,
    id: 'a',
    jobNumber: 'JOB-00001',
    imei2: null,
    warrantyOf: null,
    warrantyDays: 0,
    phone: '919876543210',
    customerName: 'Ravi Kumar',
    brand: 'Apple',
    model: 'iPhone 12',
    status: 'received',
    told: false,
    estimatedCost: 200000,
    paid: 50000,
    terms: SHOP.terms,
    createdAt: NOON,
    enteredAt: NOON,
    updatedAt: NOON,
    deliveredAt: null,
    returnedAt: null,
    approvalAskedAt: null,
    writtenMessagePhone: null,
    writtenPhone: null,
    noWhatsApp: false,
    customerLanguage: null,
    hasLock: false,
    leftItems: [],
    privateNote: '',
    promisedDay: null,
    takenInOn: null,
    photos,
    deviceKind: 'phone',
    checklist,
    payments: [{ id: expect.any(String), amount: 50000, method: 'upi', kind: 'advance', paidAt: NOON, note: '' }],
    log: [{ id: expect.any(String), at: NOON, kind: 'status', from: null, to: 'received' }],
  });
});

test('an absent estimate is not zero, and an advance of zero is no payment', async () => {
  const { save } = await openTestShop();
  expect(await save('a', { estimatedCost: null, advance: 0 })).toMatchObject({ estimatedCost: null, payments: [] });
  expect(await save('b', { estimatedCost: 0 })).toMatchObject({ estimatedCost: 0 });
});

test.each(['customers', 'jobs', 'checklist_entries', 'photos', 'job_search', 'habits', 'payments', 'job_events'])(
  'a save that fails at %s leaves nothing behind and uses no number',
  async (table) => {
    const { database, driver, save } = await openTestShop();
    const changes = { advance: 100, photos: [await reservePhoto(database, 'front')] };
    const before = await dump(driver);
    await driver.exec(`CREATE TEMP TRIGGER fault BEFORE INSERT ON ${table} BEGIN SELECT raise(FAIL, 'Fault'); END`);
    await expect(save('a', changes)).rejects.toMatchObject({ message: 'Fault' });
    expect(await dump(driver)).toEqual(before);
    await driver.exec('DROP TRIGGER fault');
    expect((await save('a', changes)).jobNumber).toBe('JOB-00001');
  },
);

test.each([{ advance: 0.5 }, { estimatedCost: 10.5 }, { estimatedCost: -1 }])('%j is not stored', async (amounts) => {
  const { database, save } = await openTestShop();
  await expect(save('a', amounts)).rejects.toBeDefined();
  expect(await listIds(database)).toEqual([]);
});

test('a double tap saves one job, and saves at one moment get numbers in turn', async () => {
  const { database, save } = await openTestShop();
  const jobs = await Promise.all(['a', 'a', 'b', 'a', 'c'].map((id) => save(id, { advance: 100 })));
  expect(jobs.map(({ jobNumber, paid }) => [jobNumber.at(-1), paid])).toEqual([...'11213'].map((n) => [n, 100]));
  expect(await listIds(database)).toEqual(['c', 'b', 'a']);
});

describe('a job is evidence', () => {
  test('later settings change only later jobs', async () => {
    const { database, save } = await openTestShop();
    const old = await save('old');
    const checklists = {
      ...BUILT_IN_CHECKLISTS,
      phone: BUILT_IN_CHECKLISTS.phone.with(0, { id: 'power', label: 'Boots' }),
    };
    await updateShop(database, { terms: 'No warranty.', checklists, jobPrefix: 'AM2' });
    const recent = await save('recent', { checklist: withMarks(checklists.phone, []) });

    expect(await getJob(database, 'old')).toEqual(old);
    expect([recent.jobNumber, recent.terms, recent.checklist[0].label]).toEqual(['AM2-00002', 'No warranty.', 'Boots']);
    const found = (typed) => findJobByNumber(database, typed);
    expect(await Promise.all(['JOB-00001', 'job 1', '#2', 'am2-00002'].map(found))).toEqual([
      'old',
      'old',
      'recent',
      'recent',
    ]);
    expect(await Promise.all(['AM2-00001', 'JOB-00002', '3', '', 'https://a.example'].map(found))).toEqual(
      Array(5).fill(null),
    );
  });

  test('a relative on the same phone does not rename an old job', async () => {
    const { database, save } = await openTestShop();
    const old = await save('old');
    await save('relative', { name: 'Sita Kumar' });
    expect(await getJob(database, 'old')).toEqual(old);
    expect((await getCustomerHistory(database, old.phone)).people[0].name).toBe('Sita Kumar');
    await deleteJob(database, { jobId: 'relative' });
    expect((await getCustomerHistory(database, old.phone)).people[0].name).toBe('Ravi Kumar');
  });
});

describe('the free limit', () => {
  async function shopWith(jobs) {
    const shop = await openTestShop({ premium: false });
    for (let number = 1; number <= jobs; number++) await shop.save(`job${number}`);
    return shop;
  }
  const refused = { code: 'free_limit' };

  test('two saves cannot share the last card, and a double tap on it is no error', async () => {
    const { database } = await shopWith(49);
    expect(await getJobsLeft(database)).toBe(1);
    const saves = await Promise.allSettled(['a', 'a', 'b'].map((id) => saveJob(database, intakeOf(id))));
    expect(saves).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }, { reason: refused }]);
    expect(await getJobsLeft(database)).toBe(0);
  });

  test('deleting frees no card, the draft is kept, and old jobs stay usable', async () => {
    const { database, driver, save } = await shopWith(50);
    await deleteJob(database, { jobId: 'job50' });
    await storeDrafts(database, [blankDraft('a')]);
    const before = await dump(driver);
    await expect(save('a', { phone: '919123456780' })).rejects.toMatchObject(refused);
    expect(await dump(driver)).toEqual(before);
    expect(await getDrafts(database)).toHaveLength(1);

    await addPayment(database, { jobId: 'job1', id: 'p', amount: 100, method: 'cash', paidAt: NOON, note: '' });
    await changeStatus(database, { jobId: 'job1', to: 'ready' });
    expect(await getJob(database, 'job1')).toMatchObject({ paid: 100, status: 'ready' });
  });

  test('Premium lifts it only while active and in date', async () => {
    const { clock, driver, save } = await shopWith(50);
    await driver.exec(`UPDATE entitlement SET plan = 'monthly', state = 'pending', validUntil = ${NOON + 1}`);
    await expect(save('a')).rejects.toMatchObject(refused);
    await driver.exec(`UPDATE entitlement SET state = 'active'`);
    expect((await save('a')).jobNumber).toBe('JOB-00051');
    clock.now += 1;
    await expect(save('b')).rejects.toMatchObject(refused);
  });
});
