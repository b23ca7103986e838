import { LARGEST_PHOTO_BYTES, MOST_PHOTOS_A_CALL } from '../backupContract';
import type { SealedPhoto } from '../client/backupStore';
import { BackendError } from '../errors';
import { type Bytes, totalLength } from '../format/bytes';
import { type PhotoCopy, sealPhoto } from '../format/photoCopy';

import { inLanes } from './lanes';
import type { BackupTools } from './tools';
import { workAhead } from './workAhead';

export interface OutgoingPhotos<Photo extends PhotoCopy> {
  code: string;
  /** The most wanted first. */
  photos: Photo[];
  roomBytes: number;
  /** Gives null when the phone has no file for it. */
  read(photo: Photo): Promise<Bytes | null>;
}

const isNoRoom = (error: unknown) =>
  error instanceof BackendError && (error.reason === 'too_large' || error.reason === 'server_full');

async function sendLacking<Photo extends PhotoCopy>(
  tools: BackupTools,
  outgoing: OutgoingPhotos<Photo>,
  held: Map<string, number>,
) {
  const { store, crypto, signal, onProgress } = tools;
  const { code, photos } = outgoing;
  const fitting: Photo[] = [];
  let { roomBytes } = outgoing;
  let [done, missing, refused] = [0, 0, false];

  /** A photo's size on the server, which is 0 if it has no file, and its sealed form if the server lacks it. */
  async function prepare(photo: Photo): Promise<{ sizeBytes: number; parts?: Bytes[] } | undefined> {
    const heldBytes = held.get(photo.name);
    if (heldBytes) return { sizeBytes: heldBytes };
    if (refused) return;
    const file = await outgoing.read(photo);
    const parts = file?.length ? await sealPhoto(crypto, photo, file) : [];
    return { sizeBytes: totalLength(parts), parts };
  }

  async function send(sealed: SealedPhoto[]) {
    try {
      await store.putPhotos(code, sealed, signal);
      for (const { name, parts } of sealed) held.set(name, totalLength(parts));
      done += sealed.length;
    } catch (error) {
      if (!isNoRoom(error)) throw error;
      refused = true;
    }
    onProgress('uploading', done / photos.length);
  }

  await inLanes(async (start) => {
    let batch: SealedPhoto[] = [];
    let batchBytes = 0;
    async function flush() {
      const full = batch;
      [batch, batchBytes] = [[], 0];
      if (full.length > 0) await start(() => send(full));
    }
    for (const [photo, preparing] of workAhead(photos, prepare)) {
      const prepared = await preparing;
      if (!prepared) continue;
      const { sizeBytes, parts } = prepared;
      if (sizeBytes === 0) missing += 1;
      if (sizeBytes === 0 || sizeBytes > LARGEST_PHOTO_BYTES) continue;
      if (sizeBytes > roomBytes) break;
      roomBytes -= sizeBytes;
      fitting.push(photo);
      if (!parts) done += 1;
      else [batch, batchBytes] = [[...batch, { name: photo.name, parts }], batchBytes + sizeBytes];
      if (batchBytes >= store.pieceBytes() || batch.length === MOST_PHOTOS_A_CALL) await flush();
    }
    await flush();
  });

  const stored = fitting.flatMap((photo) => {
    const sizeBytes = held.get(photo.name);
    return sizeBytes ? [{ ...photo, sizeBytes }] : [];
  });
  return { stored, missing, leftOut: photos.length - stored.length - missing };
}

/** Sends the photos that the server lacks, for as long as they fit. Gives those that the backup may name. */
export async function sendPhotos<Photo extends PhotoCopy>(tools: BackupTools, outgoing: OutgoingPhotos<Photo>) {
  const held = await tools.retrying(() => tools.store.listPhotos(outgoing.code, tools.signal));
  return tools.retrying(() => sendLacking(tools, outgoing, held));
}
