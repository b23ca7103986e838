import { JPEG_QUALITY, keptSize } from './photoQuality';
import type { ShrunkPicture } from './picture';

/** In a browser, expo-image-manipulator makes several full-size canvases and a PNG of each picture, and frees none. */
export async function shrinkPicture(uri: string, longestSide?: number): Promise<ShrunkPicture> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = keptSize(original, longestSide);
  const shrunk = await createImageBitmap(original, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  }).finally(() => original.close());

  async function save() {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('bitmaprenderer');
    context?.transferFromImageBitmap(shrunk);
    const jpeg = canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return URL.createObjectURL(await jpeg.finally(() => context?.transferFromImageBitmap(null)));
  }
  return { save };
}
