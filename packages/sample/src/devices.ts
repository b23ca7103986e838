import { type Device, passesLuhn } from '@parchi/rules';
import catalogue from '@parchi/rules/src/intake/catalogue.json';

import type { Random } from './random';

export interface OwnedDevice extends Device {
  imei: string | null;
}

const LAPTOP_BRANDS = ['HP', 'Dell', 'Lenovo', 'Asus', 'Acer', 'MSI'];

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
    if (chance(0.25)) return { brand, model, imei: null };
    const imei = LAPTOP_BRANDS.includes(brand) ? `5CD${digits(7)}` : withCheckDigit(pick(typeCodes) + digits(6));
    return { brand, model, imei };
  };
}
