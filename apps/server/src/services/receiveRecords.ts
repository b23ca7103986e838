import { randomUUID } from 'node:crypto';
import { type FileHandle, stat } from 'node:fs/promises';

import { OPENING_BYTES } from '@parchi/backend';

import { parsePhotoNames, type RecordsPiece } from '../validation/uploads';

import type { BlobFolder } from './blobFolder';

async function readAt(handle: FileHandle, offset: number, length: number) {
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}

/** Takes the photos' names off the end, which leaves the file that a download gives. */
async function finish(handle: FileHandle, { totalBytes, namesBytes }: RecordsPiece) {
  const sizeBytes = totalBytes - namesBytes;
  const photoNames = namesBytes > 0 ? parsePhotoNames(await readAt(handle, sizeBytes, namesBytes)) : [];
  await handle.truncate(sizeBytes);
  await handle.sync();
  return { sizeBytes, photoNames, opening: (await readAt(handle, 0, OPENING_BYTES)).toString('hex') };
}

export type ReceivedRecords = Awaited<ReturnType<typeof finish>> & { file: string };

/** Gives how many bytes have come, or the whole file once it is in place. A shop has one unfinished upload at most. */
export async function receiveRecords(
  blobs: BlobFolder,
  account: string,
  piece: RecordsPiece,
  body: AsyncIterable<Buffer>,
): Promise<ReceivedRecords | number> {
  const { id, offset, endOffset, totalBytes, resumable } = piece;
  const part = resumable ? blobs.resumablePart(account, id) : blobs.newPart();
  if (offset === 0) await blobs.removeResumable(account);
  const { size } = await stat(part).catch(() => ({ size: 0 }));
  if (offset > size) return size;

  try {
    const handle = await blobs.write(part, body, offset);
    const ending = endOffset === totalBytes ? finish(handle, piece) : Promise.resolve(null);
    const finished = await ending.finally(() => handle.close());
    if (!finished) return endOffset;
    const file: string = randomUUID();
    await blobs.keep([{ part, path: blobs.backupPath(file) }]);
    return { ...finished, file };
  } catch (error) {
    if (!resumable) await blobs.remove([part]);
    throw error;
  }
}
