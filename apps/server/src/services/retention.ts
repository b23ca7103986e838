const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const INDIA_MS = 5.5 * HOUR_MS;
const KEPT = { newest: 3, days: 7, weeks: 4, phones: 10 };
const OTHER_PHONE_MS = 30 * DAY_MS;

export interface Dated {
  createdAt: number;
  followedAt: number | null;
  phone: string;
  sizeBytes: number;
}

const dayOf = ({ createdAt }: Dated) => Math.floor((createdAt + INDIA_MS) / DAY_MS);
/** Weeks start on Monday, and day 0 was a Thursday. */
const weekOf = (backup: Dated) => Math.floor((dayOf(backup) + 3) / 7);

function lastOfEach<Backup>(newestFirst: Backup[], groupOf: (backup: Backup) => unknown) {
  const seen = new Set();
  return newestFirst.filter((backup) => !seen.has(groupOf(backup)) && seen.add(groupOf(backup)));
}

/** Days and weeks without a backup do not count, so a shop that stops backing up loses nothing. */
export function backupsToKeep<Backup extends Dated>(newestFirst: Backup[], now: number, mostBytes: number) {
  const daily = lastOfEach(newestFirst, dayOf).slice(0, KEPT.days);
  const weekly = lastOfEach(newestFirst, weekOf).filter((backup) => !daily.includes(backup));
  const ofEachPhone = lastOfEach(newestFirst, ({ phone }) => phone).filter(
    ({ followedAt }) => now - (followedAt ?? now) < OTHER_PHONE_MS,
  );
  const byRank = new Set([
    ...newestFirst.slice(0, 1),
    ...ofEachPhone.slice(-KEPT.phones),
    ...newestFirst.slice(0, KEPT.newest),
    ...daily,
    ...weekly.slice(0, KEPT.weeks),
  ]);
  let bytes = 0;
  return [...byRank].filter(({ sizeBytes }) => (bytes += sizeBytes) <= mostBytes);
}
