import { openSettings } from 'expo-linking';

import { type Message, msg } from '@parchi/rules';

export const cameraSettings: { where: Message; open: (() => Promise<void>) | null } = {
  where: msg('Allow the camera for Parchi in the phone’s settings.'),
  open: openSettings,
};
