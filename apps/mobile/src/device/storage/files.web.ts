import { createStore, del, get, set } from 'idb-keyval';

import { createQueue } from '@parchi/records';

import { shrinkPicture } from '../camera/picture';

const documents = createStore('parchi-documents', 'files');

export async function keepFile(temporaryUri: string, filePath: string): Promise<void> {
  const response = await fetch(temporaryUri);
  await set(filePath, await response.blob(), documents);
}

export async function readFile(filePath: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const blob = await get<Blob>(filePath, documents);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export const fileSize = async (filePath: string): Promise<number | null> =>
  (await get<Blob>(filePath, documents))?.size ?? null;

export const writeFile = (filePath: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
  set(filePath, new Blob([bytes], { type: 'image/jpeg' }), documents);

export const deleteFile = (filePath: string): Promise<void> => del(filePath, documents);

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);

const oneAtATime = createQueue();

/** A browser holds every pixel of a picture, however small it is drawn, so a thumbnail gets a small copy. */
export async function showFile(filePath: string, longestSide?: number): Promise<{ uri: string; release(): void }> {
  const whole = URL.createObjectURL((await get<Blob>(filePath, documents)) ?? new Blob());
  const smallCopy = async () => (await shrinkPicture(whole, longestSide)).save();
  // A file that is missing or damaged is for the image to report.
  const uri = longestSide ? await oneAtATime(smallCopy).catch(() => whole) : whole;
  return { uri, release: () => [whole, uri].forEach(discardTemporary) };
}
