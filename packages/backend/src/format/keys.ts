import { utf8 } from '@scure/base';

import { normalisePassphrase } from '../passphrase';

import type { Bytes } from './bytes';

/** The part of WebCrypto that a backup needs. Browsers, Node and react-native-quick-crypto all have it. */
export interface BackupCrypto {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt'>;
  getRandomValues(bytes: Bytes): Uint8Array;
}

export interface Secrets {
  code: string;
  passphrase: string;
}

/** What a passphrase is stretched into. The passphrase cannot be read back from it. */
export interface KeyMaterial {
  salt: Bytes;
  bits: Bytes;
}

/** Locks one backup after another, with no need of the passphrase. */
export interface BackupKey {
  salt: Bytes;
  secret: CryptoKey;
}

export const ROUNDS = 600_000;
export const SALT_BYTES = 16;
export const KEY_BYTES = 32;

export const randomBytes = (crypto: BackupCrypto, length: number): Bytes =>
  new Uint8Array(crypto.getRandomValues(new Uint8Array(length)));

export const textBytes = (text: string): Bytes => new Uint8Array(utf8.decode(text));

export async function stretch({ subtle }: BackupCrypto, secrets: Secrets, salt: Bytes, iterations: number) {
  const typed = textBytes(secrets.code + normalisePassphrase(secrets.passphrase));
  const secret = await subtle.importKey('raw', typed, { name: 'PBKDF2' }, false, ['deriveBits']);
  const settings = { name: 'PBKDF2', hash: 'SHA-256', iterations, salt };
  return new Uint8Array(await subtle.deriveBits(settings, secret, KEY_BYTES * 8));
}

export async function createKeyMaterial(crypto: BackupCrypto, secrets: Secrets): Promise<KeyMaterial> {
  const salt = randomBytes(crypto, SALT_BYTES);
  return { salt, bits: await stretch(crypto, secrets, salt, ROUNDS) };
}

export const importSecret = ({ subtle }: BackupCrypto, bits: Bytes) =>
  subtle.importKey('raw', bits, { name: 'HKDF' }, false, ['deriveBits']);

export async function importBackupKey(crypto: BackupCrypto, { salt, bits }: KeyMaterial): Promise<BackupKey> {
  return { salt, secret: await importSecret(crypto, bits) };
}

/** A key for one purpose, which tells nothing of the secret or of its other keys. */
export async function subkeyOf({ subtle }: BackupCrypto, secret: CryptoKey, salt: Bytes, purpose: string) {
  const settings = { name: 'HKDF', hash: 'SHA-256', salt, info: textBytes(purpose) };
  return new Uint8Array(await subtle.deriveBits(settings, secret, KEY_BYTES * 8));
}
