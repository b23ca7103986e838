import { type Device, kindOfDevice, passesLuhn } from '@parchi/rules';
import catalogue from '@parchi/rules/src/intake/catalogue.json';

import type { Random } from './random';

export interface OwnedDevice extends Device {
  imei: string | null;
  imei2: string | null;
}

const withCheckDigit = (body: string) => body + [...'0123456789'].find((digit) => passesLuhn(body + digit));

/** Draws devices from the bundled catalogue. Units of one model share a few type codes, as real ones do. */
export function deviceSource(random: Random) {
  const { between, chance, digits, pick, pickPopular } = random;
  const brands = Object.entries(catalogue).map(([brand, models]) => {
    const reportingBody = ['Samsung', 'Apple', 'Nokia', 'Motorola', 'Google'].includes(brand) ? '35' : '86';
    const typeCodes = () => Array.from({ length: between(1, 3) }, () => reportingBody + digits(6));
    return models.split(', ').map((model) => ({ brand, model, typeCodes: typeCodes() }));
  });

  return (): OwnedDevice => {
    const { brand, model, typeCodes } = pickPopular(pickPopular(brands));
    if (chance(0.25)) return { brand, model, imei: null, imei2: null };
    if (kindOfDevice({ brand, model }) === 'laptop') return { brand, model, imei: `5CD${digits(7)}`, imei2: null };
    const body = pick(typeCodes) + digits(6);
    // A handset's two IMEIs are mostly neighbours, and the counter notes both for about a third.
    const imei2 = Number(body) % 3 === 0 ? withCheckDigit(String(Number(body) + 1)) : null;
    return { brand, model, imei: withCheckDigit(body), imei2 };
  };
}
