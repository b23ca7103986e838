import { createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { readArchive, writeArchive } from '../src/format/archive';
import { CHUNK_BYTES, createEnvelope, openEnvelope } from '../src/format/envelope';

import { createMemorySpool } from './support/standIns';

const secrets = { code: '0000000000000000000000000000', passphrase: 'ज़रूरी passphrase' };
const SEALED = CHUNK_BYTES + 16;
let envelope;
beforeAll(async () => (envelope = await createEnvelope(crypto, secrets)));

async function pack(entries, using = envelope) {
  const spool = createMemorySpool();
  await writeArchive(using, spool.append, async (add) => {
    for (const [name, bytes] of entries) await add(name, bytes);
  });
  return spool.bytes;
}

async function unpack(file) {
  const spool = Object.assign(createMemorySpool(), { bytes: file });
  const next = readArchive(envelope.cipher, spool.read, file.length);
  const entries = [];
  for (let entry; (entry = await next());) entries.push([entry.name, Buffer.from(entry.bytes)]);
  return entries;
}

const same = (a, b) =>
  a.length === b.length && a.every(([name, bytes], i) => name === b[i][0] && bytes.equals(b[i][1]));

test('entries of any size come back as they went in, also where they meet a chunk’s edge', async () => {
  const size = fc.oneof(fc.nat(50), fc.integer({ min: CHUNK_BYTES - 20, max: CHUNK_BYTES + 2 }), fc.nat(3e6));
  const entries = fc.array(fc.tuple(fc.string({ unit: 'grapheme', maxLength: 3 }), size.map(randomBytes)), {
    maxLength: 4,
  });
  const exactlyOneChunk = [['a', randomBytes(CHUNK_BYTES - 7)]];
  await fc.assert(
    fc.asyncProperty(entries, async (given) => same(await unpack(await pack(given)), given)),
    { seed: 6, numRuns: 25, examples: [[exactlyOneChunk], [[]]] },
  );
});

test('another implementation can open a backup from the documented layout alone', async () => {
  const file = await pack([['note', Buffer.from('hello')]]);
  expect([file.toString('ascii', 0, 8), file.readUInt32BE(8), file.readUInt32BE(12)]).toEqual(['PARCHIBK', 1, 600_000]);
  const key = pbkdf2Sync(secrets.code + secrets.passphrase.normalize('NFKC'), file.subarray(16, 48), 6e5, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from('000000000000000000000101', 'hex'));
  decipher.setAAD(file.subarray(0, 48)).setAuthTag(file.subarray(-16));
  const plain = Buffer.concat([decipher.update(file.subarray(64, -16)), decipher.final()]);
  expect(plain.toString('latin1')).toBe('\0\x04\0\0\0\x05notehello');
});

test('the key needs both the passphrase and the code', async () => {
  for (const wrong of [{ passphrase: 'ज़रूरी Passphrase' }, { code: '1000000000000000000000000000' }]) {
    await expect(openEnvelope(crypto, { ...secrets, ...wrong }, envelope.opening)).rejects.toThrow(/^Cannot decrypt$/);
  }
});

test('a passphrase typed on another keyboard, with a space after it, still opens the backup', async () => {
  const retyped = { ...secrets, passphrase: '\u095bरूरी passphrase ' };
  await expect(openEnvelope(crypto, retyped, envelope.opening)).resolves.toBeDefined();
});

test.each([
  ['a newer version', (bytes) => bytes.writeUInt32BE(2, 8), 'newer_backup'],
  ['rounds that would hang the phone', (bytes) => bytes.writeUInt32BE(4e9, 12), 'damaged'],
  ['weakened rounds', (bytes) => bytes.writeUInt32BE(1, 12), 'damaged'],
  ['another kind of file', (bytes) => bytes.write('<html>'), 'damaged'],
])('a header with %s is refused', async (_, alter, reason) => {
  const opening = Buffer.from(envelope.opening);
  alter(opening);
  await expect(openEnvelope(crypto, secrets, opening)).rejects.toMatchObject({ reason });
});

test('a cut, lengthened, altered, reordered or spliced file is refused', async () => {
  // Each entry fills one chunk, so that a cut between chunks looks whole to anything but the cipher.
  const entries = ['a', 'b', 'c'].map((name) => [name, randomBytes(CHUNK_BYTES - 7)]);
  const file = await pack(entries);
  const other = await pack(entries, await createEnvelope(crypto, secrets));
  const [head, one, two, three] = [file.subarray(0, 64), ...[0, 1, 2].map((n) => chunkOf(file, n))];
  const flipped = [64, 2e6, file.length - 1].map((at) => Buffer.from(file).fill(file[at] ^ 1, at, at + 1));
  const spoiled = [
    ...[64, 70, 64 + SEALED, 64 + 2 * SEALED, file.length - 1].map((length) => file.subarray(0, length)),
    ...flipped,
    Buffer.concat([file, Buffer.from([0])]),
    Buffer.concat([head, two, one, three]),
    Buffer.concat([head, one, three]),
    Buffer.concat([head, one, chunkOf(other, 1), three]),
  ];
  for (const bad of spoiled) await expect(unpack(bad)).rejects.toMatchObject({ reason: 'damaged' });
});

const chunkOf = (file, index) => file.subarray(64 + index * SEALED, 64 + (index + 1) * SEALED);
