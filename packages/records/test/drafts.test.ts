import { blankDraft, draftOfJob } from '@parchi/rules';

import { correctIntake, deleteJob, getDrafts, reservePhoto, storeDrafts, sweepLooseFiles } from '../src';

import { intakeOf, openTestShop } from './support/testShop';

async function sweep(database) {
  const deleted = [];
  await sweepLooseFiles(database, async (filePath) => void deleted.push(filePath));
  return deleted;
}

test('a draft comes back as it was typed, and storing replaces the earlier ones', async () => {
  const { database } = await openTestShop();
  const draft = { ...blankDraft('b'), step: 'photos', phone: '+91 987', name: 'राम \ud83d', advance: '1,5' };
  await storeDrafts(database, [blankDraft('a')]);
  await storeDrafts(database, [draft]);
  expect(await getDrafts(database)).toEqual([draft]);
});

test('saving a job ends its draft alone, and a late write does not bring it back', async () => {
  const { database, save } = await openTestShop();
  const drafts = [blankDraft('a'), draftOfJob(await save('old'))];
  await storeDrafts(database, drafts);
  await save('a');
  expect(await getDrafts(database)).toEqual([drafts[1]]);
  await storeDrafts(database, drafts);
  expect(await getDrafts(database)).toEqual([drafts[1]]);
});

test('an edit’s draft ends with the correction, or with its job', async () => {
  const { database, save } = await openTestShop();
  const draft = draftOfJob(await save('a'));
  await storeDrafts(database, [draft]);
  await correctIntake(database, intakeOf('a'));
  expect(await getDrafts(database)).toEqual([]);
  await storeDrafts(database, [draft]);
  await deleteJob(database, { jobId: 'a' });
  expect(await getDrafts(database)).toEqual([]);
  await storeDrafts(database, [draft]);
  expect(await getDrafts(database)).toEqual([]);
});

test('a sweep takes a retaken photo at once, and a draft’s photo once the draft is discarded', async () => {
  const { database } = await openTestShop();
  const [retaken, kept] = [await reservePhoto(database, 'front'), await reservePhoto(database, 'front')];
  await storeDrafts(database, [{ ...blankDraft('a'), photos: [kept] }]);
  expect(await sweep(database)).toEqual([retaken.filePath]);
  await storeDrafts(database, []);
  expect(await sweep(database)).toEqual([kept.filePath]);
  expect(await sweep(database)).toEqual([]);
});

test('a job’s photo stays until a saved correction or the deletion lets it go', async () => {
  const { database, save } = await openTestShop();
  const [front, back] = [await reservePhoto(database, 'front'), await reservePhoto(database, 'back')];
  const job = await save('a', { photos: [front, back] });
  await storeDrafts(database, [{ ...draftOfJob(job), photos: [] }]);
  expect(await sweep(database)).toEqual([]);
  await correctIntake(database, intakeOf('a', { photos: [back] }));
  expect(await sweep(database)).toEqual([front.filePath]);
  await deleteJob(database, { jobId: 'a' });
  expect(await sweep(database)).toEqual([back.filePath]);
});

test('a file that could not be deleted goes with the next sweep', async () => {
  const { database } = await openTestShop();
  const { filePath } = await reservePhoto(database, 'damage');
  await expect(sweepLooseFiles(database, () => Promise.reject(new Error('Busy')))).rejects.toThrow('Busy');
  expect(await sweep(database)).toEqual([filePath]);
});
