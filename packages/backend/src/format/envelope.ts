import { utf8 } from '@scure/base';

import { BackendError } from '../errors';
import { normalisePassphrase } from '../passphrase';
import type { Bytes } from '../transfer/spool';

/** The part of WebCrypto that a backup needs. Browsers, Node and react-native-quick-crypto all have it. */
export interface BackupCrypto {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveKey' | 'encrypt' | 'decrypt'>;
  getRandomValues(bytes: Bytes): Uint8Array;
}

export interface Secrets {
  code: string;
  passphrase: string;
}

const MAGIC = 'PARCHIBK';
const VERSION = 1;
const ROUNDS = 600_000;
const MOST_ROUNDS = 10_000_000;
const AT = { version: 8, rounds: 12, salt: 16 };
const HEADER_BYTES = 48;
export const TAG_BYTES = 16;
export const CHUNK_BYTES = 1024 * 1024;
/** The header, then the tag of an empty chunk 0, which tells a wrong passphrase from a damaged file. */
export const OPENING_BYTES = HEADER_BYTES + TAG_BYTES;

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

async function cipherFor({ subtle }: BackupCrypto, header: Bytes, { code, passphrase }: Secrets) {
  const secret = new Uint8Array(utf8.decode(code + normalisePassphrase(passphrase)));
  const key = await subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', iterations: viewOf(header).getUint32(AT.rounds), salt: header.slice(AT.salt) },
    await subtle.importKey('raw', secret, { name: 'PBKDF2' }, false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  // A chunk's place, and whether it ends the file, are in its nonce, so a moved or missing chunk fails its tag.
  const settings = (index: number, last: boolean) => {
    const iv = new Uint8Array(12);
    viewOf(iv).setUint32(7, index);
    iv[11] = Number(last);
    return { name: 'AES-GCM', iv, additionalData: header, tagLength: TAG_BYTES * 8 };
  };
  return {
    seal: async (index: number, last: boolean, plain: Bytes) =>
      new Uint8Array(await subtle.encrypt(settings(index, last), key, plain)),
    /** Gives null when the tag is wrong. */
    open: (index: number, last: boolean, sealed: Bytes) =>
      subtle.decrypt(settings(index, last), key, sealed).then(
        (plain) => new Uint8Array(plain),
        () => null,
      ),
  };
}

export type Cipher = Awaited<ReturnType<typeof cipherFor>>;

export async function createEnvelope(crypto: BackupCrypto, secrets: Secrets) {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(utf8.decode(MAGIC));
  viewOf(header).setUint32(AT.version, VERSION);
  viewOf(header).setUint32(AT.rounds, ROUNDS);
  header.set(crypto.getRandomValues(new Uint8Array(HEADER_BYTES - AT.salt)), AT.salt);
  const cipher = await cipherFor(crypto, header, secrets);
  return { cipher, opening: new Uint8Array([...header, ...(await cipher.seal(0, false, new Uint8Array()))]) };
}

export async function openEnvelope(crypto: BackupCrypto, secrets: Secrets, opening: Uint8Array) {
  if (opening.length < OPENING_BYTES || utf8.encode(opening.slice(0, AT.version)) !== MAGIC) {
    throw new BackendError('damaged');
  }
  const version = viewOf(opening).getUint32(AT.version);
  const rounds = viewOf(opening).getUint32(AT.rounds);
  if (version > VERSION) throw new BackendError('newer_backup');
  if (version < 1 || rounds < ROUNDS || rounds > MOST_ROUNDS) throw new BackendError('damaged');
  const cipher = await cipherFor(crypto, opening.slice(0, HEADER_BYTES), secrets);
  if (!(await cipher.open(0, false, opening.slice(HEADER_BYTES)))) throw new BackendError('cannot_decrypt');
  return cipher;
}
