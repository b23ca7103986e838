import { getDrafts, getJob, getMessageEdits, saveJob } from '@parchi/records';
import { draftOfJob } from '@parchi/rules';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { freshServer } from './standIns';
import { intakeOf } from '../../../../packages/records/test/support/testShop';
import { backUp } from '../../src/store/backup/backup';
import { draftActions } from '../../src/store/intake/drafts';
import { saveDraft } from '../../src/store/intake/intake';
import { tidyFiles } from '../../src/store/intake/photos';
import { messageEdited } from '../../src/store/messageEdits';
import { recordsApi } from '../../src/store/recordsApi';

import { openPremiumPhone, restoreOn, secrets, until } from './backupPhone';

let phone;
beforeEach(async () => {
  freshServer();
  phone = await openPremiumPhone();
});

// Its cache would otherwise keep a timer running.
afterEach(() => phone.dispatch(recordsApi.util.resetApiState()));

async function openEdit(jobId, typed = {}) {
  await saveJob(phone.database, intakeOf(jobId, typed));
  phone.dispatch(draftActions.opened(draftOfJob(await getJob(phone.database, jobId))));
}

test('a restore drops every unsaved correction, also one that waits behind another', async () => {
  await openEdit('a');
  await openEdit('b');
  await phone.dispatch(backUp(secrets));
  await restoreOn(phone);
  await phone.dispatch(tidyFiles());
  expect(await getDrafts(phone.database)).toEqual([]);
});

test('a lock that Edit intake takes out of the problem does not come back with the next edited message', async () => {
  const text = 'Problem: Dead, PIN 4821';
  const edit = { jobId: 'a', kind: 'received', text: `${text}\nThanks`, composed: text, figures: [] };
  const stored = () => getMessageEdits(phone.database);
  await openEdit('a', { problem: 'Dead, PIN 4821' });
  phone.dispatch(messageEdited(edit));
  await until(async () => expect(await stored()).toHaveLength(1));

  phone.dispatch(draftActions.changed({ kind: 'edit', changes: { problem: 'Dead' } }));
  await phone.dispatch(saveDraft('edit'));
  phone.dispatch(messageEdited({ ...edit, kind: 'ready', text: 'Ready', composed: '' }));
  await until(async () => expect(await stored()).toHaveLength(2));
  expect(JSON.stringify(await stored())).not.toContain('4821');
});
