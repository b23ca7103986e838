import { openSqlite } from '../../src/device/storage/sqlite';
import { trips, wipeDatabases } from '../support/nativeSqlite';

const FROM = 'SELECT name, price FROM parts WHERE price >= ? ORDER BY price';
const ADD = 'INSERT INTO parts VALUES (?, ?)';
let driver;

beforeEach(async () => {
  wipeDatabases();
  driver = await openSqlite('parts.db');
  await driver.exec('CREATE TABLE parts (name TEXT UNIQUE, price INTEGER) STRICT');
  await driver.all(ADD, ['बैटरी', 900]);
  await driver.all(ADD, [null, 2 ** 40]);
});

async function tripsOf(call) {
  trips.length = 0;
  await call();
  return [...trips];
}

test('rows come by the names of their columns, also from one statement run twice at once', async () => {
  expect(await Promise.all([driver.all(FROM, [0]), driver.all(FROM, [1000]), driver.all(FROM, [2 ** 41])])).toEqual([
    [
      { name: 'बैटरी', price: 900 },
      { name: null, price: 2 ** 40 },
    ],
    [{ name: null, price: 2 ** 40 }],
    [],
  ]);
  expect(await driver.all(FROM, [0], true)).toEqual([{ name: 'बैटरी', price: 900 }]);
});

test('bytes are bound in their place among the other values', async () => {
  await driver.all('INSERT INTO parts (price, name) VALUES (?, CAST(? AS TEXT) || ?)', [
    5,
    Uint8Array.of(0xe2, 0x82, 0xb9),
    '5',
  ]);
  expect(await driver.all(FROM, [0], true)).toEqual([{ name: '₹5', price: 5 }]);
});

test('a statement that has run before takes one trip to write or for its first row, and two for every row', async () => {
  await driver.all(FROM, [0]);
  expect(await tripsOf(() => driver.all(ADD, ['Screen', 1500]))).toEqual(['runAsync']);
  expect(await tripsOf(() => driver.all(FROM, [0]))).toEqual(['runAsync', 'getAllAsync']);
  expect(await tripsOf(() => driver.all(FROM, [0], true))).toEqual(['runAsync', 'resetAsync']);
});

test('a statement that failed is finalized, and runs again', async () => {
  await expect(driver.all(ADD, ['बैटरी', 1])).rejects.toThrow('UNIQUE');
  expect(trips.at(-1)).toBe('finalizeAsync');
  await driver.all(ADD, ['Screen', 1]);
  expect(await driver.all(FROM, [0])).toHaveLength(3);
});
