import { hex } from '@scure/base';

import { BackendError } from '../errors';

import { type Bytes, joinBytes, viewOf } from './bytes';
import { gcmOf, MAGIC, NONCE_BYTES, TAG_BYTES } from './cipher';
import {
  type BackupCrypto,
  type BackupKey,
  importSecret,
  randomBytes,
  ROUNDS,
  SALT_BYTES,
  type Secrets,
  stretch,
  subkeyOf,
  textBytes,
} from './keys';

const VERSION = 2;
/** Small, since a phone's cipher holds up the screen while it runs, and copies what it is given. */
const CHUNK_BYTES = 128 * 1024;
const CHUNK_BYTES_IN_FORMAT_1 = 1024 * 1024;
const MOST_ROUNDS = 10_000_000;
const AT = { version: 8, rounds: 12, salt: 16, fileSalt: 32 };
const HEADER_BYTES = 48;
/** The header, then the tag of an empty chunk 0, which tells a wrong passphrase from a damaged file. */
export const OPENING_BYTES = HEADER_BYTES + TAG_BYTES;

async function cipherFor(crypto: BackupCrypto, header: Bytes, bits: Bytes) {
  const gcm = await gcmOf(crypto, bits, header);
  // A chunk's place, and whether it ends the file, are in its nonce, so a moved or missing chunk fails its tag.
  const nonceOf = (index: number, last: boolean) => {
    const nonce = new Uint8Array(NONCE_BYTES);
    viewOf(nonce).setUint32(7, index);
    nonce[11] = Number(last);
    return nonce;
  };
  const version = viewOf(header).getUint32(AT.version);
  return {
    version,
    chunkBytes: version === 1 ? CHUNK_BYTES_IN_FORMAT_1 : CHUNK_BYTES,
    seal: (index: number, last: boolean, plain: Bytes) => gcm.seal(nonceOf(index, last), plain),
    open: (index: number, last: boolean, sealed: Bytes) => gcm.open(nonceOf(index, last), sealed),
  };
}

export type Cipher = Awaited<ReturnType<typeof cipherFor>>;
export type Envelope = Awaited<ReturnType<typeof createEnvelope>>;

/** Nonces repeat from file to file, so each file has a key of its own. */
const fileKeyOf = (crypto: BackupCrypto, secret: CryptoKey, header: Bytes) =>
  subkeyOf(crypto, secret, header.slice(AT.fileSalt), 'parchi records');

export async function createEnvelope(crypto: BackupCrypto, { salt, secret }: BackupKey) {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(textBytes(MAGIC));
  viewOf(header).setUint32(AT.version, VERSION);
  viewOf(header).setUint32(AT.rounds, ROUNDS);
  header.set(salt, AT.salt);
  header.set(randomBytes(crypto, SALT_BYTES), AT.fileSalt);
  const cipher = await cipherFor(crypto, header, await fileKeyOf(crypto, secret, header));
  return { cipher, opening: joinBytes([header, await cipher.seal(0, false, new Uint8Array())]) };
}

/** Takes the opening in hex, as the server lists it. */
export async function openEnvelope(crypto: BackupCrypto, secrets: Secrets, listed: string) {
  const opening = new Uint8Array(hex.decode(listed));
  if (opening.length < OPENING_BYTES || String.fromCharCode(...opening.slice(0, AT.version)) !== MAGIC) {
    throw new BackendError('damaged');
  }
  const header = opening.slice(0, HEADER_BYTES);
  const version = viewOf(header).getUint32(AT.version);
  const rounds = viewOf(header).getUint32(AT.rounds);
  if (version > VERSION) throw new BackendError('newer_backup');
  if (version < 1 || rounds < ROUNDS || rounds > MOST_ROUNDS) throw new BackendError('damaged');

  const salt = header.slice(AT.salt, version === 1 ? HEADER_BYTES : AT.fileSalt);
  const stretched = await stretch(crypto, secrets, salt, rounds);
  const bits = version === 1 ? stretched : await fileKeyOf(crypto, await importSecret(crypto, stretched), header);
  const cipher = await cipherFor(crypto, header, bits);
  if (!(await cipher.open(0, false, opening.slice(HEADER_BYTES)))) throw new BackendError('cannot_decrypt');
  return cipher;
}
