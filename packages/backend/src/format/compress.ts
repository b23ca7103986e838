import type { Bytes } from './bytes';
import { deflate, inflate } from './deflate';

/** How much text to compress at a time. A phone does it on the screen's thread, so a save may have to wait for it. */
export const PAGE_LENGTH: number = 16_000;

export const compress = async (text: string) => deflate(text);

export const expand = async (bytes: Bytes) => inflate(bytes);
