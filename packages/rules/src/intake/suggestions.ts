import { foldText } from '../input/text';
import { compactKey, deviceKey, deviceName } from '../job/device';
import type { Device } from '../model';

import catalogue from './catalogue.json';

export const QUICK_BRANDS = ['Samsung', 'Apple', 'Xiaomi', 'Vivo', 'Oppo', 'Realme', 'OnePlus', 'Motorola', 'Nokia'];
const MAX_SUGGESTIONS = 6;

export function uniqueBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

interface Candidate {
  device: Device;
  brandKey: string;
  key: string;
}

const candidateOf = (device: Device): Candidate => ({
  device,
  brandKey: compactKey(device.brand),
  key: deviceKey(device),
});

let bundled: Candidate[] | undefined;
const bundledModels = () =>
  (bundled ??= Object.entries(catalogue).flatMap(([brand, models]) =>
    models.split(', ').map((model) => candidateOf({ brand, model })),
  ));

/** 0: the name ends with what was typed ("m31" is the M31, not the M31s). 1: holds it. 2: holds each of its words. */
function closeness(key: string, whole: string, words: string[]) {
  if (key.includes(whole)) return key.endsWith(whole) ? 0 : 1;
  return words.every((word) => key.includes(word)) ? 2 : null;
}

/** Prepares suggestions for one brand, or for all when none is chosen: the shop's own models, then the bundled list. */
export function modelSuggester(brand: string, mostFrequent: Device[]) {
  const brandKey = compactKey(brand);
  const own = mostFrequent.map(candidateOf);
  const listed = bundledModels().filter((candidate) => !brandKey || candidate.brandKey === brandKey);

  return (typed: string): Device[] => {
    const whole = compactKey(typed);
    const words = foldText(typed).split(' ').map(compactKey);
    const matching = (candidates: Candidate[]) =>
      [0, 1, 2].flatMap((rank) => candidates.filter(({ key }) => closeness(key, whole, words) === rank));
    const found = uniqueBy([...matching(own), ...matching(listed)], ({ key }) => key);
    // A model named in full never drops off the end behind the shop's longer ones.
    const named = found.findIndex(({ key }) => key.endsWith(whole));
    if (named >= MAX_SUGGESTIONS) found.copyWithin(MAX_SUGGESTIONS - 1, named, named + 1);
    return found.slice(0, MAX_SUGGESTIONS).map(({ device }) => device);
  };
}

/** Brands beyond the quick chips, the shop's own first. */
export function suggestBrands(typed: string, mostFrequent: string[]) {
  const wanted = compactKey(typed);
  return uniqueBy([...QUICK_BRANDS, ...mostFrequent, ...Object.keys(catalogue)], compactKey)
    .slice(wanted ? 0 : QUICK_BRANDS.length)
    .filter((brand) => compactKey(brand).includes(wanted))
    .slice(0, MAX_SUGGESTIONS);
}

export const distinctDevices = (devices: Device[]) => uniqueBy(devices.filter(deviceName), deviceKey);
