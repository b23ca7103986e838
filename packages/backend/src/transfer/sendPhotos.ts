import { LARGEST_PHOTO_BYTES, MOST_PHOTOS_A_CALL } from '../backupContract';
import type { SealedPhoto } from '../client/backupStore';
import { BackendError } from '../errors';
import { type Bytes, totalLength } from '../format/bytes';
import { SEAL_BYTES } from '../format/cipher';
import { type PhotoCopy, sealPhoto } from '../format/photoCopy';

import { inLanes } from './lanes';
import type { BackupTools } from './tools';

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

  /** Begun as soon as a file is read, so that only its sealed form waits in memory. */
  function seal(photo: Photo, file: Bytes) {
    const sealed = sealPhoto(crypto, photo, file).then((parts) => ({ name: photo.name, parts }));
    // A failure is thrown when its batch is sent.
    sealed.catch(() => {});
    return sealed;
  }

  async function send(batch: Promise<SealedPhoto>[]) {
    try {
      const sealed = await Promise.all(batch);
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
    let batch: Promise<SealedPhoto>[] = [];
    let batchBytes = 0;
    async function flush() {
      const full = batch;
      [batch, batchBytes] = [[], 0];
      if (full.length > 0) await start(() => send(full));
    }
    for (const photo of photos) {
      const heldBytes = held.get(photo.name);
      if (!heldBytes && refused) continue;
      const file = heldBytes ? null : await outgoing.read(photo);
      const sizeBytes = heldBytes ?? (file?.length ? file.length + SEAL_BYTES : 0);
      if (sizeBytes === 0) missing += 1;
      if (sizeBytes === 0 || sizeBytes > LARGEST_PHOTO_BYTES) continue;
      if (sizeBytes > roomBytes) break;
      roomBytes -= sizeBytes;
      fitting.push(photo);
      if (!file) done += 1;
      else [batch, batchBytes] = [[...batch, seal(photo, file)], batchBytes + sizeBytes];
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
