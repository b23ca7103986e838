import { readArchive, writeArchive } from '@parchi/backend/src/format/archive';
import { createEnvelope, openEnvelope, OPENING_BYTES } from '@parchi/backend/src/format/envelope';

import { exportShop, stageRestore } from '../../src';

export const SECRETS = { code: '0000000000000000000000000000', passphrase: 'a test passphrase' };
export const BACKUP = { id: 'restored', createdAt: 1_700_000_000_000, sizeBytes: 1 };

/** A shop as the encrypted file that the server would hold. `alter` may change or drop an entry on its way in. */
export async function packShop(database, readFile, alter = (_name, bytes) => bytes) {
  const parts = [];
  await writeArchive(
    await createEnvelope(crypto, SECRETS),
    async (bytes) => void parts.push(bytes),
    async (add) => {
      const addAltered = async (name, given) => {
        const bytes = await alter(name, given);
        if (bytes) await add(name, bytes);
      };
      await exportShop(database, readFile, addAltered, () => {});
    },
  );
  return Buffer.concat(parts);
}

export async function stageFile(database, writeFile, file, migrations?) {
  const read = async (offset, length) => new Uint8Array(file.subarray(offset, offset + length));
  const cipher = await openEnvelope(crypto, SECRETS, await read(0, OPENING_BYTES));
  const entries = () => readArchive(cipher, read, file.length);
  return stageRestore(database, writeFile, { backup: BACKUP, entries, onProgress() {} }, migrations);
}

export async function restoreFile(database, writeFile, file, { lastSeqGiven = 0, migrations = undefined } = {}) {
  const staged = await stageFile(database, writeFile, file, migrations);
  await staged.commit(lastSeqGiven).finally(staged.release);
}
