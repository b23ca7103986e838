import fc from 'fast-check';

import { backupsToKeep } from '../src/services/retention';

const DAY = 864e5;
const MONDAY = Date.parse('2027-01-04T12:00:00+05:30');

/** Stores each backup in turn, as the server does, and gives those that are left. */
function keptAfter(backups, mostBytes = Infinity) {
  let kept = [];
  for (const { day, phone = 'a', sizeBytes = 1 } of backups) {
    const createdAt = MONDAY + day * DAY;
    if (kept[0]) kept[0].followedAt ??= createdAt;
    const held = [{ day, phone, sizeBytes, createdAt, followedAt: null }, ...kept];
    kept = held.filter((one) => backupsToKeep(held, createdAt, mostBytes).includes(one));
  }
  return kept;
}
const daily = (count, changes = {}, first = 0) =>
  Array.from({ length: count }, (_, nth) => ({ day: first + nth, ...changes }));
const daysOf = (kept) => kept.map(({ day }) => day);

test('a year of daily backups leaves seven days and the four weeks before them', () => {
  expect(daysOf(keptAfter(daily(365)))).toEqual([364, 363, 362, 361, 360, 359, 358, 356, 349, 342, 335]);
});

test('any number of backups in one day pushes no earlier day out', () => {
  const kept = keptAfter([...daily(6), ...Array(50).fill({ day: 6 })]);
  expect(daysOf(kept)).toEqual([6, 6, 6, 5, 4, 3, 2, 1, 0]);
});

test('another phone’s last backup stays for 30 days from the next one, whatever follows', () => {
  const followers = fc.array(fc.record({ day: fc.nat(29), phone: fc.string() }), { maxLength: 60, size: 'max' });
  const holds = (later) => {
    const after = later
      .map(({ day, phone }) => ({ day: 100 + day, phone: `new ${phone}` }))
      .sort((a, b) => a.day - b.day);
    return keptAfter([{ day: 0, phone: 'old' }, ...after]).some(({ phone }) => phone === 'old');
  };
  fc.assert(fc.property(followers, holds), { seed: 16 });

  const sameDay = [{ day: 0, phone: 'old' }, ...daily(31)];
  const phonesAfter = (backups) => keptAfter(backups).map(({ phone }) => phone);
  expect(phonesAfter(sameDay.slice(0, -1))).toContain('old');
  expect(phonesAfter(sameDay)).not.toContain('old');
});

test('files as large as the limit are kept three at most, the newest and another phone’s first', () => {
  const kept = keptAfter([{ day: 0, phone: 'old', sizeBytes: 10 }, ...daily(9, { sizeBytes: 10 }, 1)], 30);
  expect(daysOf(kept)).toEqual([9, 8, 0]);
});
