import type * as Fflate from 'fflate';

import type { Bytes } from './bytes';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would build its tables at start-up
const fflate = () => require('fflate') as typeof Fflate;

/** On rows, higher levels save little and take far longer. */
export const deflate = (text: string) =>
  fflate().deflateSync(new TextEncoder().encode(text), { level: 1, mem: 0 }) as Bytes;

export const inflate = (bytes: Bytes) => fflate().inflateSync(bytes) as Bytes;
