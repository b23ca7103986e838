import { File, Paths } from 'expo-file-system';

const stored = (filePath: string) => new File(Paths.document, filePath);

function deleteIfThere(file: File) {
  if (file.exists) file.delete();
}

/** Moves a temporary file into the document directory. */
export async function keepFile(temporaryUri: string, filePath: string): Promise<void> {
  const target = stored(filePath);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(temporaryUri).move(target);
}

export async function deleteFile(filePath: string): Promise<void> {
  deleteIfThere(stored(filePath));
}

export function discardTemporary(uri: string): void {
  deleteIfThere(new File(uri));
}

/** An address that an image can show, until it is released. */
export async function showFile(filePath: string): Promise<{ uri: string; release(): void }> {
  return { uri: stored(filePath).uri, release: () => undefined };
}
