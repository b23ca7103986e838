import { utf8 } from '@scure/base';

import { BackendError } from '../errors';

import { type Bytes, type ReadBytes, viewOf } from './bytes';
import { openChunks, sealChunks } from './chunks';
import { type Cipher, type Envelope, OPENING_BYTES } from './envelope';
import { type ByteSource, joinSources, sourceOf } from './source';

const LARGEST_ENTRY = 64 * 1024 * 1024;
const LENGTHS_BYTES = 6;

export interface Entry<Body = ByteSource> {
  name: string;
  bytes: Body;
}

export type NextEntry = () => Promise<Entry<Bytes> | null>;

function headOf({ name, bytes }: Entry) {
  const nameBytes = utf8.decode(name);
  const head = new Uint8Array(LENGTHS_BYTES + nameBytes.length);
  viewOf(head).setUint16(0, nameBytes.length);
  viewOf(head).setUint32(2, bytes.length);
  head.set(nameBytes, LENGTHS_BYTES);
  return head;
}

/** Gives the encrypted file. */
export function writeArchive({ cipher, opening }: Envelope, entries: Entry[]) {
  const plain = joinSources(entries.flatMap((entry) => [sourceOf(headOf(entry)), entry.bytes]));
  return joinSources([sourceOf(opening), ...sealChunks(cipher, plain)]);
}

/** Gives a function that returns each entry in turn, then null once the file has proved whole. */
export function readArchive(cipher: Cipher, read: ReadBytes, size: number): NextEntry {
  if (size <= OPENING_BYTES) throw new BackendError('damaged');
  const stream = openChunks(cipher, read, size);
  return async () => {
    if (!(await stream.hasMore())) return null;
    const lengths = viewOf(await stream.read(LENGTHS_BYTES));
    if (lengths.getUint32(2) > LARGEST_ENTRY) throw new BackendError('damaged');
    const name = utf8.encode(await stream.read(lengths.getUint16(0)));
    return { name, bytes: await stream.read(lengths.getUint32(2)) };
  };
}
