import { createCipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import { createKeyMaterial, expandSource, importBackupKey } from '@parchi/backend';

import { sourceOf } from '../../../backend/src/format/source';
import { toolsOn } from '../../../backend/test/support/standIns';
import * as records from '../../src';
import { takeSnapshot } from '../../src/backup/snapshot';

export const SECRETS = { code: '0000000000000000000000000000', passphrase: 'a test passphrase' };

/** A spool that writes no file. */
export const IN_MEMORY = { add: async (bytes) => sourceOf(bytes) };

let key;
const testKey = () => (key ??= createKeyMaterial(crypto, SECRETS).then((bits) => importBackupKey(crypto, bits)));

/** A shop's way to a store, and to photo files in a map. */
export function toolsWith(store, files = new Map(), changes = {}) {
  return toolsOn(store, {
    readFile: async (path) => files.get(path) ?? null,
    writeFile: async (path, bytes) => void files.set(path, Buffer.from(bytes)),
    fileSize: async (path) => files.get(path)?.length ?? null,
    ...changes,
  });
}

export async function backUp(database, tools, code = SECRETS.code) {
  const attempt = await records.beginBackup(database, code);
  const { backups, backupLimitBytes: limitBytes } = await tools.store.account(code);
  return records.backUpShop(database, tools, {
    ...attempt,
    key: await testKey(),
    replaces: backups[0]?.id,
    limitBytes,
  });
}

/** Leaves the photos to come. */
export async function restoreRecords(database, tools, backup, { lastSeqGiven = 0, migrations = undefined } = {}) {
  const staged = await records.stageRestore(database, tools, { secrets: SECRETS, backup }, migrations);
  await staged.commit(lastSeqGiven).finally(staged.release);
  return staged;
}

export async function restore(database, tools, backup, options?) {
  await restoreRecords(database, tools, backup, options);
  await records.receivePhotos(database, tools, () => {});
}

/** The shop in format 1, written from that format's description alone. */
export async function packFormat1(database, photos: Uint8Array[]) {
  const { manifest, pages } = await takeSnapshot(database, IN_MEMORY, () => {});
  const entries = [
    ['manifest', JSON.stringify(manifest)],
    ...(await Promise.all(pages.map(async ({ table, bytes }) => [`rows/${table.name}`, await expandSource(bytes)]))),
    ...photos.map((photo, nth) => [`photos/${nth}.jpg`, photo]),
  ];
  const plain = Buffer.concat(
    entries.flatMap(([name, body]) => {
      const lengths = Buffer.alloc(6);
      lengths.writeUInt16BE(name.length);
      lengths.writeUInt32BE(Buffer.byteLength(body), 2);
      return [lengths, Buffer.from(name), Buffer.from(body)];
    }),
  );
  const header = Buffer.concat([Buffer.from('PARCHIBK'), Buffer.from('00000001000927c0', 'hex'), randomBytes(32)]);
  const fileKey = pbkdf2Sync(SECRETS.code + SECRETS.passphrase, header.subarray(16), 600_000, 32, 'sha256');
  const count = Math.ceil(plain.length / 2 ** 20);
  const chunks = Array.from({ length: count + 1 }, (_, index) => {
    const nonce = Buffer.from([...Array(10).fill(0), index, Number(index === count)]);
    const cipher = createCipheriv('aes-256-gcm', fileKey, nonce).setAAD(header);
    const chunk = index === 0 ? Buffer.alloc(0) : plain.subarray((index - 1) * 2 ** 20, index * 2 ** 20);
    return Buffer.concat([cipher.update(chunk), cipher.final(), cipher.getAuthTag()]);
  });
  return Buffer.concat([header, ...chunks]);
}
