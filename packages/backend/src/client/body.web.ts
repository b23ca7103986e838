import type { Bytes } from '../format/bytes';

/** A browser passes a blob on by reference, where it would copy plain bytes, and under a debugger many times. */
export const bodyOf = (bytes: Bytes): Bytes | Blob => new Blob([bytes]);
