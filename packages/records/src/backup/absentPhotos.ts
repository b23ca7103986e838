import { type Bytes, fetchPhotos, type PhotoCopy, SEAL_BYTES } from '@parchi/backend';

import type { Database } from '../database/database';
import { queryRows } from '../database/jsonRows';
import { reading, writing } from '../database/operation';
import { firstRow } from '../database/session';
import { holdLooseFiles } from '../photoFiles';

import type { ShopTools } from './backUpShop';

const PHOTOS_TO_A_ROUND = 1000;
/**
 * Each note is a commit, so they come less often as the photos get older and less wanted. A photo that a kill leaves
 * unnoted is found again by its size.
 */
const NOTE_GAPS_MS = { first: 1000, growth: 4, longest: 10_000 };

type ComingPhoto = PhotoCopy & { key: number; id: string; code: string; filePath: string; sizeBytes: number };
type Outcomes = Record<'arrived' | 'lost', string[]>;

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

const getRound = reading((session, belowKey: number) =>
  queryRows<ComingPhoto>(
    session,
    ['key', 'id', 'code', 'filePath', 'sizeBytes', 'name', 'secret'],
    `SELECT * FROM photos CROSS JOIN absent_photos USING (id) CROSS JOIN photo_copies USING (id)
     WHERE code IS NOT NULL AND photos.key < ? ORDER BY photos.key DESC LIMIT ${PHOTOS_TO_A_ROUND}`,
    [belowKey],
  ),
);

const noteOutcomes = writing(async (session, { arrived, lost }: Outcomes) => {
  const among = 'WHERE id IN (SELECT value FROM json_each(?))';
  await session.all(`DELETE FROM absent_photos ${among}`, [JSON.stringify(arrived)]);
  await session.all(`UPDATE absent_photos SET code = NULL ${among}`, [JSON.stringify(lost)]);
});

function startNotes(database: Database, onNoted: (count: number) => void) {
  const outcomes: Outcomes = { arrived: [], lost: [] };
  let gapMs = NOTE_GAPS_MS.first;
  let dueAt = performance.now() + gapMs;

  async function flush() {
    const [arrived, lost] = [outcomes.arrived.splice(0), outcomes.lost.splice(0)];
    gapMs = Math.min(NOTE_GAPS_MS.longest, gapMs * NOTE_GAPS_MS.growth);
    dueAt = performance.now() + gapMs;
    if (arrived.length + lost.length === 0) return;
    await noteOutcomes(database, { arrived, lost });
    onNoted(arrived.length + lost.length);
  }
  async function add(outcome: keyof Outcomes, photoId: string) {
    outcomes[outcome].push(photoId);
    if (performance.now() > dueAt) await flush();
  }
  return { add, flush };
}

async function receiveRound(tools: ShopTools, round: ComingPhoto[], notes: ReturnType<typeof startNotes>) {
  const lacking: ComingPhoto[] = [];
  const sizes = await Promise.all(round.map(({ filePath }) => tools.fileSize(filePath)));
  for (const [nth, photo] of round.entries()) {
    if (sizes[nth] === photo.sizeBytes - SEAL_BYTES) await notes.add('arrived', photo.id);
    else lacking.push(photo);
  }
  async function keep({ id, filePath }: ComingPhoto, file: Bytes | null) {
    if (file) await tools.writeFile(filePath, file);
    await notes.add(file ? 'arrived' : 'lost', id);
  }
  for (const code of new Set(lacking.map((photo) => photo.code))) {
    const underCode = lacking.filter((photo) => photo.code === code);
    await fetchPhotos(tools, code, underCode, keep);
  }
}

/** Downloads the photos that a restore left to come, the newest first. It may be cut and begun again at any point. */
export async function receivePhotos(database: Database, tools: ShopTools, onArrival: () => void) {
  const { coming } = await countAbsentPhotos(database);
  let done = 0;
  const notes = startNotes(database, (count) => {
    onArrival();
    tools.onProgress('downloading', (done += count) / coming);
  });
  let belowKey = Number.MAX_SAFE_INTEGER;

  async function nextRound() {
    // A photo that is deleted while it comes must be swept after it is written, not before.
    const release = holdLooseFiles(database);
    try {
      const round = await getRound(database, belowKey);
      await receiveRound(tools, round, notes);
      belowKey = round.at(-1)?.key ?? 0;
    } catch (error) {
      await notes.flush();
      throw error;
    } finally {
      release();
    }
  }
  while (belowKey > 0) await tools.retrying(nextRound);
  await notes.flush();
}
