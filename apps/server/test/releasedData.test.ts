import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { createBackupStore } from '@parchi/backend';

import { openPhone } from '../../../packages/records/test/support/backupPhone';
import { SECRETS } from '../../../packages/records/test/support/backups';

import { scratchFolder, serve } from './support/serve';

const CODE = '07ENW3AHRZ6DMV29GQY5CKT18F17';

function serveRelease(release) {
  const DATA_DIR = scratchFolder();
  cpSync(join(__dirname, `fixtures/release-${release}`), DATA_DIR, { recursive: true });
  return serve({ DATA_DIR });
}

test('the data folder of release 1.0 opens with its payments and backup', async () => {
  const { http, account } = await serveRelease('1.0');

  expect(await account(CODE)).toMatchObject({
    premium: true,
    grant: { plan: 'lifetime' },
    backups: [{ sizeBytes: 17 }],
  });
  await http.get('/payments/PCH6DFEBE71ACE4F5DBD9A0335B').expect(200, { status: 'success' });
  await http.get('/payments/PCH50820E8726FADC19990C5AE1').expect(200, { status: 'pending' });
  expect(String((await http.get(`/backup/${CODE}`).expect(200)).body)).toBe('an encrypted shop');
});

test('the data folder of release 2.0 opens with its payments, and its backup restores with the photo', async () => {
  const server = await serveRelease('2.0');
  const account = await server.account(SECRETS.code);
  expect(account).toMatchObject({
    premium: true,
    grant: { plan: 'lifetime' },
    receipts: [{ reference: expect.any(String) }],
    backups: [{ photoBytes: 50 }],
  });

  const phone = await openPhone(createBackupStore(server), { isNew: true });
  await phone.restore(account.backups[0]);
  expect(atob(await phone.photoOf('open'))).toBe('the front of the phone');
});
