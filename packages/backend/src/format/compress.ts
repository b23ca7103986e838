import type * as Fflate from 'fflate';

import type { Bytes } from './bytes';
import { type ByteSource, sourceOf } from './source';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would build its tables at start-up
const fflate = () => require('fflate') as typeof Fflate;

/** A phone runs this in JavaScript. On rows, higher levels save little and take far longer. */
export const compress = (text: string) =>
  fflate().deflateSync(new TextEncoder().encode(text), { level: 1, mem: 0 }) as Bytes;

export const expand = (bytes: Bytes) => new TextDecoder().decode(fflate().inflateSync(bytes));

export const compressedSource = (text: string) => sourceOf(compress(text));

export const expandSource = async ({ read, length }: ByteSource) => expand(await read(0, length));
