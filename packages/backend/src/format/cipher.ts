import type { Bytes } from './bytes';
import { type BackupCrypto, randomBytes, textBytes } from './keys';

export const MAGIC = 'PARCHIBK';
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
/** What sealing adds to a message. */
export const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

/** AES-256-GCM under one key. */
export async function gcmOf({ subtle }: BackupCrypto, bits: Bytes, additionalData = textBytes(MAGIC)) {
  const key = await subtle.importKey('raw', bits, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
  const settings = (iv: Bytes) => ({ name: 'AES-GCM', iv, additionalData, tagLength: TAG_BYTES * 8 });
  return {
    seal: async (nonce: Bytes, plain: Bytes) => new Uint8Array(await subtle.encrypt(settings(nonce), key, plain)),
    /** Gives null when the tag is wrong. */
    open: (nonce: Bytes, sealed: Bytes) =>
      subtle.decrypt(settings(nonce), key, sealed).then(
        (plain) => new Uint8Array(plain),
        () => null,
      ),
  };
}

/** Gives a random nonce and the ciphertext, which are stored in that order. */
export async function sealMessage(crypto: BackupCrypto, bits: Bytes, plain: Bytes) {
  const nonce = randomBytes(crypto, NONCE_BYTES);
  return [nonce, await (await gcmOf(crypto, bits)).seal(nonce, plain)];
}

export const openMessage = async (crypto: BackupCrypto, bits: Bytes, sealed: Bytes) =>
  (await gcmOf(crypto, bits)).open(sealed.slice(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES));
