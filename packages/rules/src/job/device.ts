import { t } from '../i18n/translate';
import { foldText } from '../input/text';
import type { Device } from '../model';
import { remembering } from '../remembering';

/** "Samsung Galaxy M31", without repeating a brand that the model already begins with. Empty if neither is known. */
export const deviceName = ({ brand, model }: Device) =>
  `${foldText(model)} `.startsWith(`${foldText(brand)} `) ? model : `${brand} ${model}`.trim();

export const deviceTitle = (device: Device) => deviceName(device) || t('Device');

/** Spacing and punctuation do not tell models apart, but a plus does, as a sign or as a word. */
export const compactKey = remembering((text) =>
  foldText(text)
    .replace(/\+/g, 'plus')
    .replace(/[\s.,_'"()/-]/g, ''),
);

export const deviceKey = (device: Device) => compactKey(deviceName(device));
