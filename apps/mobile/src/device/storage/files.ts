import { File, Paths } from 'expo-file-system';

import { isWholeJpeg } from '../camera/jpeg';

const stored = (filePath: string) => new File(Paths.document, filePath);

function deleteIfThere(file: File) {
  if (file.exists) file.delete();
}

/** Moves a JPEG that was just written into the document directory. */
export async function keepFile(temporaryUri: string, filePath: string): Promise<void> {
  const source = new File(temporaryUri);
  // On a full disk, expo-image-manipulator on Android reports success and leaves the part that fitted.
  if (!isWholeJpeg(await source.bytes())) throw new Error('No space was left for the whole photo');
  const target = stored(filePath);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target);
}

/** Gives null when the file is gone. */
export async function readFile(filePath: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const file = stored(filePath);
  return file.exists ? file.bytes() : null;
}

export async function fileSize(filePath: string): Promise<number | null> {
  const file = stored(filePath);
  return file.exists ? file.size : null;
}

export async function writeFile(filePath: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = stored(filePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // Android writes once and ignores the count, which on a full disk falls short with no error.
  if (file.size !== bytes.length) throw new Error('No space left for a photo');
}

export async function deleteFile(filePath: string): Promise<void> {
  deleteIfThere(stored(filePath));
}

export function discardTemporary(uri: string): void {
  deleteIfThere(new File(uri));
}

/** An address that an image can show, until it is released. A phone's image decodes only the size that it draws. */
export async function showFile(filePath: string, _longestSide?: number): Promise<{ uri: string; release(): void }> {
  return { uri: stored(filePath).uri, release: () => undefined };
}
