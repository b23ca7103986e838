import { type Bytes, fetchPhotos, type PhotoCopy, SEAL_BYTES } from '@parchi/backend';

import type { Database } from '../database/database';
import { reading, writing } from '../database/operation';
import { firstRow } from '../database/session';
import { holdLooseFiles } from '../photoFiles';

import type { ShopTools } from './backUpShop';

const PHOTOS_TO_A_ROUND = 1000;
/** Each note is a commit. A photo that a kill leaves unnoted is found again by its size. */
const NOTE_EVERY_MS = 1000;

type ComingPhoto = PhotoCopy & { id: string; code: string; filePath: string; sizeBytes: number };

/** Whether a restored photo is still to come, or was not in the backup. Null for one whose file is here. */
export const getPhotoAbsence = reading(async (session, photoId: string) => {
  const row = await firstRow<{ code: string | null }>(session, 'SELECT code FROM absent_photos WHERE id = ?', [
    photoId,
  ]);
  return row ? (row.code ? 'coming' : 'lost') : null;
});

export const countAbsentPhotos = reading(async (session) => {
  const counts = await firstRow<{ coming: number; lost: number }>(
    session,
    'SELECT count(code) AS coming, count(*) - count(code) AS lost FROM absent_photos JOIN photos USING (id)',
  );
  return counts ?? { coming: 0, lost: 0 };
});

const getNextRound = reading((session) =>
  session.all<ComingPhoto>(
    `SELECT id, code, filePath, sizeBytes, name, secret
     FROM photos CROSS JOIN absent_photos USING (id) CROSS JOIN photo_copies USING (id)
     WHERE code IS NOT NULL ORDER BY photos.key DESC LIMIT ?`,
    [PHOTOS_TO_A_ROUND],
  ),
);

const noteOutcomes = writing(async (session, { arrived, lost }: Record<'arrived' | 'lost', string[]>) => {
  const among = 'WHERE id IN (SELECT value FROM json_each(?))';
  await session.all(`DELETE FROM absent_photos ${among}`, [JSON.stringify(arrived)]);
  await session.all(`UPDATE absent_photos SET code = NULL ${among}`, [JSON.stringify(lost)]);
});

async function receiveRound(database: Database, tools: ShopTools, onNoted: (count: number) => void) {
  const round = await getNextRound(database);
  const code = round[0]?.code;
  if (!code) return false;
  const outcomes = { arrived: [] as string[], lost: [] as string[] };
  let notedAt = performance.now();

  async function note() {
    const [arrived, lost] = [outcomes.arrived.splice(0), outcomes.lost.splice(0)];
    notedAt = performance.now();
    if (arrived.length + lost.length === 0) return;
    await noteOutcomes(database, { arrived, lost });
    onNoted(arrived.length + lost.length);
  }
  async function keep({ id, filePath }: ComingPhoto, file: Bytes | null) {
    if (file) await tools.writeFile(filePath, file);
    outcomes[file ? 'arrived' : 'lost'].push(id);
    if (performance.now() - notedAt > NOTE_EVERY_MS) await note();
  }

  const lacking: ComingPhoto[] = [];
  const wanted = round.filter((one) => one.code === code);
  const sizes = await Promise.all(wanted.map(({ filePath }) => tools.fileSize(filePath)));
  for (const [nth, photo] of wanted.entries()) {
    if (sizes[nth] === photo.sizeBytes - SEAL_BYTES) outcomes.arrived.push(photo.id);
    else lacking.push(photo);
  }
  await note();
  await fetchPhotos(tools, code, lacking, keep).finally(note);
  return true;
}

/** Downloads the photos that a restore left to come, the newest first. It may be cut and begun again at any point. */
export async function receivePhotos(database: Database, tools: ShopTools, onArrival: () => void) {
  const { coming } = await countAbsentPhotos(database);
  let done = 0;
  function onNoted(count: number) {
    onArrival();
    tools.onProgress('downloading', (done += count) / coming);
  }
  async function nextRound() {
    // A photo that is deleted while it comes must be swept after it is written, not before.
    const release = holdLooseFiles(database);
    return receiveRound(database, tools, onNoted).finally(release);
  }
  while (await tools.retrying(nextRound));
}
