import { utf8 } from '@scure/base';

import { t } from '@parchi/rules';

import { BackendError } from '../errors';
import type { Bytes, Spool } from '../transfer/spool';

import { openChunks, sealChunks } from './chunks';
import { type Cipher, OPENING_BYTES, viewOf } from './envelope';

const LARGEST_ENTRY = 64 * 1024 * 1024;
const LENGTHS_BYTES = 6;

export interface Entry {
  name: string;
  bytes: Bytes;
}

export type AddEntry = (name: string, bytes: Uint8Array) => Promise<void>;

/** Encrypts the entries that `fill` adds, one after another. */
export async function writeArchive(
  { cipher, opening }: { cipher: Cipher; opening: Bytes },
  append: Spool['append'],
  fill: (add: AddEntry) => Promise<void>,
) {
  await append(opening);
  const stream = sealChunks(cipher, append);
  try {
    await fill(async (name, bytes) => {
      if (bytes.length > LARGEST_ENTRY)
        throw new BackendError('too_large', t('A photo is over 64 MB, too large to back up.'));
      const nameBytes = utf8.decode(name);
      const head = new Uint8Array(LENGTHS_BYTES + nameBytes.length);
      viewOf(head).setUint16(0, nameBytes.length);
      viewOf(head).setUint32(2, bytes.length);
      head.set(nameBytes, LENGTHS_BYTES);
      await stream.write(head);
      await stream.write(bytes);
    });
    await stream.end();
  } finally {
    await stream.settle();
  }
}

/** Gives a function that returns each entry in turn, then null once the file has proved whole. */
export function readArchive(
  cipher: Cipher,
  read: Spool['read'],
  size: number,
  onProgress: (fraction: number) => void = () => {},
) {
  if (size <= OPENING_BYTES) throw new BackendError('damaged');
  const stream = openChunks(cipher, read, size);
  return async (): Promise<Entry | null> => {
    if (!(await stream.hasMore())) return null;
    const lengths = viewOf(await stream.read(LENGTHS_BYTES));
    if (lengths.getUint32(2) > LARGEST_ENTRY) throw new BackendError('damaged');
    const name = utf8.encode(await stream.read(lengths.getUint16(0)));
    const bytes = await stream.read(lengths.getUint32(2));
    onProgress(stream.fractionRead());
    return { name, bytes };
  };
}
