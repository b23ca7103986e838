import fc from 'fast-check';

import { compressedSource } from '@parchi/backend';
import { openSqlite } from '@parchi/sample';

import { batchesOf, expandBatch } from '../src/backup/batches';
import { loadPage, selectNextPage, selectPage } from '../src/backup/pages';

const table = { name: 'things', key: 'first', columns: ['first', 'second'] };

test.each([
  ['INTEGER', fc.integer({ min: -5, max: 20 })],
  ['TEXT', fc.string({ unit: fc.constantFrom(' ', '+', '-', '1', 'a', 'र'), maxLength: 2 })],
])('pages over %s keys, some of which repeat, hold each row once and read the same again', async (type, key) => {
  const property = fc.asyncProperty(fc.array(key), fc.integer({ min: 1, max: 5 }), async (keys, rows) => {
    const sql = openSqlite(':memory:');
    await sql.exec(`CREATE TABLE things (first ${type}, second INTEGER, PRIMARY KEY (first, second)) STRICT`);
    const given = keys.map((first, second) => [first, second]);
    for (const row of given) await sql.all('INSERT INTO things VALUES (?, ?)', row);

    const found = [];
    let from = null;
    do {
      const page = await selectNextPage(sql, table, from, rows);
      expect(await selectPage(sql, table, { from, to: page.to })).toEqual(page);
      found.push(...JSON.parse(page.json));
      from = page.to;
    } while (from !== null);
    sql.close();
    expect(found.sort((one, other) => one[1] - other[1])).toEqual(given);
  });
  await fc.assert(property, { seed: 16 });
});

test('pages of two tables, some of them empty, load in batches with every value as it was', async () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.json(), fc.constantFrom('],[', '\\', '"\n', 'null', '007'));
  const value = fc.oneof(text, fc.maxSafeInteger(), fc.constant(null));
  const page = fc.record({ name: fc.constantFrom('things', 'others'), rows: fc.array(fc.tuple(value, value)) });
  const property = fc.asyncProperty(fc.array(page), async (pages) => {
    const sql = openSqlite(':memory:');
    await sql.exec('CREATE TABLE things (first, second); CREATE TABLE others (first, second)');
    const entries = pages.map(async ({ name, rows }) => ({
      name,
      bytes: await compressedSource(JSON.stringify(rows)),
    }));
    for (const batch of batchesOf(await Promise.all(entries))) {
      await loadPage(sql, { ...table, name: batch.name }, table.columns, await expandBatch(batch));
    }
    for (const name of ['things', 'others']) {
      const given = pages.filter((one) => one.name === name).flatMap(({ rows }) => rows);
      expect((await sql.all(`SELECT * FROM ${name}`)).map(Object.values)).toEqual(given);
    }
    sql.close();
  });
  await fc.assert(property, { seed: 17 });
});

test('a batch of a large table stays small', () => {
  const entries = Array.from({ length: 10 }, () => ({ name: 'things', bytes: { length: 60_000 } }));
  expect(batchesOf(entries).map(({ pages }) => pages.length)).toEqual([4, 4, 2]);
});
