import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { Refusal, t } from '@parchi/rules';

import { discardCameraLeftovers, discardTemporary, keepFile } from './files';

export type Shot = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;

/** Enough to show a hairline crack, at about a tenth of the camera's file size. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.7;

export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

export async function takeShot(): Promise<Shot | undefined> {
  return (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0];
}

/** The picture taken while Android had killed the app behind the camera, if it kept one. */
export async function recoverShot(): Promise<Shot | undefined> {
  const result = await getPendingResultAsync();
  const shot = result && 'assets' in result ? result.assets?.[0] : undefined;
  discardCameraLeftovers(shot?.uri);
  return shot;
}

/** Shrinks and re-encodes, which also drops the location, and leaves no copy of the original behind. */
export async function keepShot(shot: Shot, filePath: string) {
  const editor = ImageManipulator.manipulate(shot.uri);
  if (Math.max(shot.width, shot.height) > LONGEST_SIDE) {
    editor.resize(shot.width > shot.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  try {
    const image = await editor.renderAsync().catch(() => {
      throw new Refusal(t('It could not be read as a picture.'));
    });
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    await keepFile(uri, filePath).finally(() => discardTemporary(uri));
  } finally {
    editor.release();
    discardTemporary(shot.uri);
  }
}
