import { createDecipheriv, hkdfSync, pbkdf2Sync, randomBytes } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';

import fc from 'fast-check';

import { readArchive, writeArchive } from '../src/format/archive';
import { deflate, inflate } from '../src/format/deflate';
import { createEnvelope, openEnvelope } from '../src/format/envelope';
import { createKeyMaterial, importBackupKey } from '../src/format/keys';
import { createPhotoCopy, openPhoto, sealPhoto } from '../src/format/photoCopy';
import { sourceOf } from '../src/format/source';
import { openJobCount, sealJobCount } from '../src/format/summary';

const secrets = { code: '0000000000000000000000000000', passphrase: 'ज़रूरी passphrase' };
const CHUNK_BYTES = 131_072;
const SEALED = CHUNK_BYTES + 16;
let key, envelope, opening;
beforeAll(async () => {
  key = await importBackupKey(crypto, await createKeyMaterial(crypto, secrets));
  envelope = await createEnvelope(crypto, key);
  opening = Buffer.from(envelope.opening).toString('hex');
});

function archiveOf(entries, using = envelope) {
  const named = entries.map(([name, bytes]) => ({ name, bytes: sourceOf(bytes) }));
  return writeArchive(using, named);
}

async function pack(entries, using = envelope) {
  const file = archiveOf(entries, using);
  return Buffer.from(await file.read(0, file.length));
}

async function unpack(file) {
  const read = async (offset, length) => new Uint8Array(file.subarray(offset, offset + length));
  const next = readArchive(envelope.cipher, read, file.length);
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
  expect([file.toString('ascii', 0, 8), file.readUInt32BE(8), file.readUInt32BE(12)]).toEqual(['PARCHIBK', 2, 600_000]);
  const secret = pbkdf2Sync(
    secrets.code + secrets.passphrase.normalize('NFKC'),
    file.subarray(16, 32),
    6e5,
    32,
    'sha256',
  );
  const fileKey = Buffer.from(hkdfSync('sha256', secret, file.subarray(32, 48), 'parchi records', 32));
  const decipher = createDecipheriv('aes-256-gcm', fileKey, Buffer.from('000000000000000000000101', 'hex'));
  decipher.setAAD(file.subarray(0, 48)).setAuthTag(file.subarray(-16));
  const plain = Buffer.concat([decipher.update(file.subarray(64, -16)), decipher.final()]);
  expect(plain.toString('latin1')).toBe('\0\x04\0\0\0\x05notehello');
});

test('the key needs both the passphrase and the code', async () => {
  for (const wrong of [{ passphrase: 'ज़रूरी Passphrase' }, { code: '1000000000000000000000000000' }]) {
    await expect(openEnvelope(crypto, { ...secrets, ...wrong }, opening)).rejects.toThrow(/^Cannot decrypt$/);
  }
});

test('a passphrase typed on another keyboard, with a space after it, still opens the backup', async () => {
  const retyped = { ...secrets, passphrase: '\u095bरूरी passphrase ' };
  await expect(openEnvelope(crypto, retyped, opening)).resolves.toBeDefined();
});

test.each([
  ['a newer version', (bytes) => bytes.writeUInt32BE(3, 8), 'newer_backup'],
  ['rounds that would hang the phone', (bytes) => bytes.writeUInt32BE(4e9, 12), 'damaged'],
  ['weakened rounds', (bytes) => bytes.writeUInt32BE(1, 12), 'damaged'],
  ['another kind of file', (bytes) => bytes.write('<html>'), 'damaged'],
])('a header with %s is refused', async (_, alter, reason) => {
  const altered = Buffer.from(envelope.opening);
  alter(altered);
  await expect(openEnvelope(crypto, secrets, altered.toString('hex'))).rejects.toMatchObject({ reason });
});

test('a cut, lengthened, altered, reordered or spliced file is refused', async () => {
  // Each entry fills one chunk, so that a cut between chunks looks whole to anything but the cipher.
  const entries = ['a', 'b', 'c'].map((name) => [name, randomBytes(CHUNK_BYTES - 7)]);
  const file = await pack(entries);
  const other = await pack(entries, await createEnvelope(crypto, key));
  const [head, one, two, three] = [file.subarray(0, 64), ...[0, 1, 2].map((n) => chunkOf(file, n))];
  const flipped = [64, 2e5, file.length - 1].map((at) => Buffer.from(file).fill(file[at] ^ 1, at, at + 1));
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

test('two backups under one key share no key stream', async () => {
  const zeros = [['a', Buffer.alloc(64)]];
  const [one, other] = [await pack(zeros), await pack(zeros, await createEnvelope(crypto, key))];
  expect(one.subarray(80, 96)).not.toEqual(other.subarray(80, 96));
});

test('any text comes back from compression, which is plain DEFLATE', () => {
  const comesBack = (text) =>
    new TextDecoder().decode(inflate(deflate(text))) === text && String(inflateRawSync(deflate(text))) === text;
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), comesBack), { seed: 6, examples: [['राज '.repeat(9000)]] });
});

test('a photo opens only whole, and only with its own key', async () => {
  const [copy, photo] = [createPhotoCopy(crypto), randomBytes(1000)];
  const sealed = Buffer.concat(await sealPhoto(crypto, copy, photo));
  const open = (bytes, using = copy) => openPhoto(crypto, using, new Uint8Array(bytes));
  expect(photo.equals(await open(sealed))).toBe(true);
  const spoiled = [open(sealed.subarray(0, -1)), open([]), open(sealed, createPhotoCopy(crypto))];
  expect(await Promise.all(spoiled)).toEqual([null, null, null]);
});

test('a job count opens with its recovery code alone', async () => {
  const summary = await sealJobCount(crypto, secrets.code, 4321);
  expect(await openJobCount(crypto, secrets.code, summary)).toBe(4321);
  expect(await openJobCount(crypto, 'ANOTHER', summary)).toBeNull();
});

const chunkOf = (file, index) => file.subarray(64 + index * SEALED, 64 + (index + 1) * SEALED);

test('a file reads the same in pieces of any size and order, as a resumed upload needs', async () => {
  const entries = ['a', 'b', 'c'].map((name) => [name, randomBytes(900_000)]);
  const [file, whole] = [archiveOf(entries), await pack(entries)];
  const readsTheSame = fc.asyncProperty(fc.nat(whole.length), fc.nat(whole.length), async (one, other) => {
    const [from, to] = [Math.min(one, other), Math.max(one, other)];
    return whole.subarray(from, to).equals(await file.read(from, to - from));
  });
  await fc.assert(readsTheSame, { seed: 1, numRuns: 30 });
});
