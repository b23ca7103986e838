// A backup's job count, which a phone with the recovery code can read without the passphrase.
import { hex } from '@scure/base';

import { joinBytes, viewOf } from './bytes';
import { openMessage, sealMessage } from './cipher';
import { type BackupCrypto, importSecret, SALT_BYTES, subkeyOf, textBytes } from './keys';

const keyOf = async (crypto: BackupCrypto, code: string) =>
  subkeyOf(crypto, await importSecret(crypto, textBytes(code)), new Uint8Array(SALT_BYTES), 'parchi summary');

export async function sealJobCount(crypto: BackupCrypto, code: string, jobCount: number) {
  const plain = new Uint8Array(4);
  viewOf(plain).setUint32(0, jobCount);
  return hex.encode(joinBytes(await sealMessage(crypto, await keyOf(crypto, code), plain)));
}

export async function openJobCount(crypto: BackupCrypto, code: string, summary: string) {
  const plain = await openMessage(crypto, await keyOf(crypto, code), new Uint8Array(hex.decode(summary)));
  return plain && viewOf(plain).getUint32(0);
}
