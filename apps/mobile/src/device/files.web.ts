import { createStore, del, get, set } from 'idb-keyval';

const documents = createStore('parchi-documents', 'files');

export async function keepFile(temporaryUri: string, filePath: string): Promise<void> {
  const response = await fetch(temporaryUri);
  await set(filePath, await response.blob(), documents);
}

export async function readFile(filePath: string): Promise<Uint8Array | null> {
  const blob = await get<Blob>(filePath, documents);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export const writeFile = (filePath: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
  set(filePath, new Blob([bytes], { type: 'image/jpeg' }), documents);

export const deleteFile = (filePath: string): Promise<void> => del(filePath, documents);

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);

export async function showFile(filePath: string): Promise<{ uri: string; release(): void }> {
  const uri = URL.createObjectURL((await get<Blob>(filePath, documents)) ?? new Blob());
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
