import { createSpool } from '../src/format/spool';

test('reads that overlap each get their own bytes, and a scratch file is read once for all of them', async () => {
  let filesRead = 0;
  const spool = await createSpool(crypto, async (sealed) => async () => (filesRead++, sealed));
  const sources = [];
  for (let nth = 0; nth < 10; nth++) sources.push(await spool.add(new Uint8Array(250_000).fill(nth)));

  const ends = await Promise.all(sources.map(({ read, length }) => read(length - 1, 1)));
  expect(ends.map(([last]) => last)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect(filesRead).toBe(2);
});
