import type { Bytes } from '../format/bytes';

/** React Native cannot make a blob of bytes. */
export const bodyOf = (bytes: Bytes): Bytes | Blob => bytes;
