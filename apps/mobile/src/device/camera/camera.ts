import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { Refusal, t } from '@parchi/rules';

import { discardTemporary, keepFile } from '../storage/files';

import { shrinkPicture } from './picture';

export type CameraPermission = 'camera' | 'storage';

const ANDROID_10 = 29;
const WRITE_ONLY = true;

/** Asks for what a photo needs, and gives the permission that was refused, if any. */
export async function askForCamera(): Promise<CameraPermission | undefined> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'camera';
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10;
  if (needsStorage && !(await requestMediaLibraryPermissionsAsync(WRITE_ONLY)).granted) return 'storage';
  return undefined;
}

/** Gives the picture's temporary address, or undefined if the operator backed out. */
export const takeShot = async () => (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0]?.uri;

/** Shrinks and re-encodes, which also drops the location, and leaves no copy of the original behind. */
export async function keepShot(shotUri: string, filePath: string) {
  const picture = await shrinkPicture(shotUri)
    .catch((cause: unknown) => {
      throw new Refusal(t('It could not be read as a picture.'), { cause });
    })
    .finally(() => discardTemporary(shotUri));
  const uri = await picture.save();
  await keepFile(uri, filePath).finally(() => discardTemporary(uri));
}
