import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { BackendError, createPhotoCopy, fetchPhotos, SEAL_BYTES, sendPhotos } from '@parchi/backend';

import { createPace } from '../src/client/pace';

import { createBlobMap, toolsOn } from './support/standIns';

let store;
beforeEach(() => (store = createBlobMap()));
afterEach(() => jest.restoreAllMocks());

const photosOf = (sizes) => sizes.map((size) => ({ ...createPhotoCopy(crypto), file: randomBytes(size) }));
const send = (photos, roomBytes = Infinity, changes = {}) =>
  sendPhotos(toolsOn(store, changes), { code: 'CODE', photos, roomBytes, read: async ({ file }) => file });
const namesOf = (photos) => photos.map(({ name }) => name);

test('the first photos that fit are stored and come back, and every other is counted', async () => {
  const sizes = fc.array(fc.oneof(fc.nat(3), fc.nat(90_000)), { maxLength: 80, size: 'max' });
  const holds = async (given, roomBytes) => {
    store = createBlobMap();
    const photos = photosOf(given);
    const { stored, missing, leftOut } = await send(photos, roomBytes);
    let used = 0;
    const fitting = photos.filter(({ file }) => file.length > 0 && (used += file.length + SEAL_BYTES) <= roomBytes);
    expect([namesOf(stored), store.photos.size]).toEqual([namesOf(fitting), fitting.length]);
    expect(missing + leftOut).toBe(photos.length - fitting.length);
    const whole = [];
    await fetchPhotos(toolsOn(store), 'CODE', stored, async (photo, file) => whole.push(photo.file.equals(file)));
    expect(whole).toEqual(stored.map(() => true));
  };
  await fc.assert(fc.asyncProperty(sizes, fc.nat(2e6), holds), { seed: 16, numRuns: 20 });
});

test('a photo that the server holds is neither read nor sent again', async () => {
  const photos = photosOf([500, 600]);
  await send(photos.slice(1));
  const put = jest.spyOn(store, 'putPhotos');
  const { stored } = await send([photos[0], { ...photos[1], file: null }]);
  expect([namesOf(stored), put.mock.calls.flatMap(([, sent]) => namesOf(sent))]).toEqual([
    namesOf(photos),
    [photos[0].name],
  ]);
});

test.each(['too_large', 'server_full'])('photos that the server refuses as %s are left out', async (reason) => {
  const photos = photosOf([200_000, 200_000, 500]);
  await send(photos.slice(2));
  store.putPhotos = () => Promise.reject(new BackendError(reason));
  expect(await send(photos)).toMatchObject({ stored: [{ name: photos[2].name }], leftOut: 2, missing: 0 });
});

test.each(['timeout', 500])('a store that answers with %s reads "Needs internet"', async (fault) => {
  const { stored } = await send(photosOf([500]));
  store.fault = fault;
  await expect(send(photosOf([500]))).rejects.toThrow('Needs internet');
  await expect(fetchPhotos(toolsOn(store), 'CODE', stored, jest.fn())).rejects.toThrow('Needs internet');
});

test('a failure is thrown only once no photo is still being written', async () => {
  const { stored } = await send(photosOf(Array(9).fill(100_000)));
  let writing = 0;
  async function keep(photo) {
    if (photo === stored[1]) throw new Error('No space left');
    writing += 1;
    await new Promise((later) => setTimeout(later, 5));
    writing -= 1;
  }
  await expect(fetchPhotos(toolsOn(store), 'CODE', stored, keep)).rejects.toThrow('No space left');
  expect(writing).toBe(0);
});

test('pieces start small, grow on a fast link, and are small again after a cut', async () => {
  const pace = createPace();
  const first = pace.pieceBytes();
  jest.spyOn(performance, 'now').mockReturnValueOnce(0).mockReturnValue(500);
  expect(await pace.timed(first, async (allowedMs) => allowedMs)).toBe(16_000);
  expect(pace.pieceBytes()).toBe(4 * first);
  await pace.timed(first, () => Promise.reject(new Error('cut'))).catch(() => {});
  expect(pace.pieceBytes()).toBe(first);
});
