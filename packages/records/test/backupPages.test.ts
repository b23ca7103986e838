import fc from 'fast-check';

import { openSqlite } from '@parchi/sample';

import { selectNextPage, selectPage } from '../src/backup/pages';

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
