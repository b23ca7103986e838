import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder, serve } from './support/serve';

const CODE = '07ENW3AHRZ6DMV29GQY5CKT18F17';

test('the data folder of release 1.0 opens with its payments and backup', async () => {
  const DATA_DIR = scratchFolder();
  cpSync(join(__dirname, 'fixtures/release-1.0'), DATA_DIR, { recursive: true });
  const { http, account } = await serve({ DATA_DIR });

  expect(await account(CODE)).toMatchObject({
    premium: true,
    grant: { plan: 'lifetime' },
    backups: [{ sizeBytes: 17 }],
  });
  await http.get('/payments/PCH6DFEBE71ACE4F5DBD9A0335B').expect(200, { status: 'success' });
  await http.get('/payments/PCH50820E8726FADC19990C5AE1').expect(200, { status: 'pending' });
  expect(String((await http.get(`/backup/${CODE}`).expect(200)).body)).toBe('an encrypted shop');
});
