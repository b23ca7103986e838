import { Directory, File, Paths } from 'expo-file-system';

import { isWholeJpeg } from './jpeg';

function filesOf(library: 'ImagePicker' | 'ImageManipulator') {
  const folder = new Directory(Paths.cache, library);
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/** Deletes what the camera's libraries have left in the cache, originals with their location among it. */
export function clearCameraCache(): void {
  for (const file of [...filesOf('ImagePicker'), ...filesOf('ImageManipulator')]) file.delete();
}

/**
 * The picture taken while Android had killed the app behind the camera. The picker's own pending result is lost in
 * such a kill, but the camera app has written to the picker's folder all the same.
 */
export async function findUnclaimedShot(): Promise<string | undefined> {
  const newestFirst = filesOf('ImagePicker').sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
  for (const file of newestFirst) if (isWholeJpeg(await file.bytes())) return file.uri;
  return undefined;
}
