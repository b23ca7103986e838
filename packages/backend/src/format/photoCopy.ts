import { hex } from '@scure/base';

import type { Bytes } from './bytes';
import { openMessage, sealMessage } from './cipher';
import { type BackupCrypto, KEY_BYTES, randomBytes } from './keys';

const NAME_BYTES = 12;

/** A photo's name on the server and its own key, both random and in hex. Only the records tie them to a job. */
export interface PhotoCopy {
  name: string;
  secret: string;
}

export function createPhotoCopy(crypto: BackupCrypto): PhotoCopy {
  const text = hex.encode(randomBytes(crypto, NAME_BYTES + KEY_BYTES));
  return { name: text.slice(0, 2 * NAME_BYTES), secret: text.slice(2 * NAME_BYTES) };
}

const keyOf = ({ secret }: PhotoCopy) => new Uint8Array(hex.decode(secret));

export const sealPhoto = (crypto: BackupCrypto, copy: PhotoCopy, photo: Bytes) =>
  sealMessage(crypto, keyOf(copy), photo);

/** Gives null for a file that is altered, or is another photo's. */
export const openPhoto = (crypto: BackupCrypto, copy: PhotoCopy, sealed: Bytes) =>
  openMessage(crypto, keyOf(copy), sealed);
