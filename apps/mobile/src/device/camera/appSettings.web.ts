import { msg } from '@parchi/rules';
/** A page cannot open the browser's settings. */
export const cameraSettings = {
  where: msg('Allow the camera for this site from the icon beside the browser’s address.'),
  open: null,
};
