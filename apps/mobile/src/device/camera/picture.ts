import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, keptSize } from './photoQuality';

export interface ShrunkPicture {
  /** Writes a JPEG with no EXIF to a temporary address, and frees the picture. */
  save(): Promise<string>;
}

/** Each bitmap is freed by hand, since the garbage collector cannot see its tens of megabytes. */
export async function shrinkPicture(uri: string, longestSide?: number): Promise<ShrunkPicture> {
  const editor = ImageManipulator.manipulate(uri);
  try {
    const original = await editor.renderAsync();
    editor.resize(keptSize(original, longestSide));
    original.release();
    const image = await editor.renderAsync();
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    return { save: async () => (await image.saveAsync(options).finally(() => image.release())).uri };
  } finally {
    editor.release();
  }
}
