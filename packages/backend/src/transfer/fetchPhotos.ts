import { MOST_PHOTOS_A_CALL } from '../backupContract';
import type { Bytes } from '../format/bytes';
import { openPhoto, type PhotoCopy } from '../format/photoCopy';

import { inLanes } from './lanes';
import type { BackupTools } from './tools';
import { workAhead } from './workAhead';

/** Hands each photo to `keep`, or null in place of one that the server has lost or that fails its check. */
export function fetchPhotos<Photo extends PhotoCopy & { sizeBytes: number }>(
  { store, crypto, signal }: BackupTools,
  code: string,
  photos: Photo[],
  keep: (photo: Photo, file: Bytes | null) => Promise<void>,
) {
  async function fetchBatch(batch: Photo[]) {
    const sealed = await store.getPhotos(code, batch, signal);
    const open = (photo: Photo, nth: number) => openPhoto(crypto, photo, sealed[nth] ?? new Uint8Array());
    for (const [photo, opening] of workAhead(batch, open)) await keep(photo, await opening);
  }

  return inLanes(async (start) => {
    for (let first = 0, end = 0; first < photos.length; first = end) {
      for (let bytes = 0; bytes < store.pieceBytes() && end < Math.min(photos.length, first + MOST_PHOTOS_A_CALL);) {
        bytes += photos[end++]?.sizeBytes ?? 0;
      }
      await start(() => fetchBatch(photos.slice(first, end)));
    }
  });
}
