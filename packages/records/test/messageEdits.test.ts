import { editTo } from '@parchi/rules';

import { deleteJob, getMessageEdits, getShop, storeMessageEdits } from '../src';

import { NOON, openTestShop } from './support/testShop';

test('an edited message comes back as it was typed, and goes with its job', async () => {
  const { database, save } = await openTestShop();
  const shop = await getShop(database);
  const editOf = async (id, text) => editTo(text, { kind: 'ready', jobs: [await save(id)], shop, now: NOON });
  const edits = [await editOf('a', 'राम "जी"\n🙏 \ud83d'), await editOf('b', '')];
  await storeMessageEdits(database, edits);
  expect(await getMessageEdits(database)).toEqual(edits);

  await deleteJob(database, { jobId: 'a' });
  expect(await getMessageEdits(database)).toEqual([edits[1]]);
  await storeMessageEdits(database, edits);
  expect(await getMessageEdits(database)).toEqual([edits[1]]);
});
