import { openSettings } from 'expo-linking';

export const cameraSettings: { where: string; open: (() => Promise<void>) | null } = {
  where: 'Allow the camera for Parchi in the phone’s settings.',
  open: openSettings,
};
