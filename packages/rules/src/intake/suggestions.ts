import { foldText, TEXT_LIMITS } from '../input/text';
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
  /** The model from each of its words on: galaxym31, m31. */
  tails: string[];
}

const wordsOf = (text: string) => foldText(text).split(' ').map(compactKey);

const candidateOf = (device: Device): Candidate => ({
  device,
  brandKey: compactKey(device.brand),
  key: deviceKey(device),
  tails: wordsOf(device.model).map((_, index, words) => words.slice(index).join('')),
});

let bundled: Candidate[] | undefined;
const bundledModels = () =>
  (bundled ??= Object.entries(catalogue).flatMap(([brand, models]) =>
    models.split(', ').map((model) => candidateOf({ brand, model })),
  ));

/** The ways a model can match, closest first: "m31" is the M31 before the M31s, and "s" the S9 before the A05s. */
function matchersFor(typed: string) {
  const words = wordsOf(typed);
  const whole = words.join('');
  const exact = ({ key, tails }: Candidate) => key === whole || tails[0] === whole;
  const named = ({ key, tails }: Candidate) => key === whole || tails.includes(whole);
  const begun = ({ tails }: Candidate) => tails.some((tail) => tail.startsWith(whole));
  const held = ({ key }: Candidate) => key.includes(whole);
  const scattered = ({ key }: Candidate) => words.every((word) => key.includes(word));
  return { named, begun, matchers: [exact, named, begun, held, scattered] };
}

const isOf = (brand: string) => {
  const wanted = compactKey(brand);
  return ({ brandKey }: Candidate) => brandKey === wanted;
};

/**
 * Prepares suggestions: the shop's own models, then the bundled list. Other brands follow the given one where it was
 * only prefilled.
 */
export function modelSuggester(brand: string, mostFrequent: Device[], { prefilled = false } = {}) {
  const own = mostFrequent.map(candidateOf);
  const [ownOfBrand, listedOfBrand] = [own.filter(isOf(brand)), bundledModels().filter(isOf(brand))];

  return (typed: string): Device[] => {
    if (typed.length > TEXT_LIMITS.model) return [];
    const { named, matchers } = matchersFor(typed);
    const matching = (candidates: Candidate[]) => matchers.flatMap((matches) => candidates.filter(matches));
    const ofBrand = brand ? [...matching(ownOfBrand), ...matching(listedOfBrand)] : [];
    const widens = !brand || (prefilled && typed.trim() !== '');
    const others = widens ? [...matching(own), ...matching(bundledModels())] : [];
    const found = uniqueBy([...ofBrand, ...others], ({ key }) => key);
    // A model named in full never drops off the end behind the shop's longer ones.
    const place = found.findIndex(named);
    if (place >= MAX_SUGGESTIONS) found.copyWithin(MAX_SUGGESTIONS - 1, place, place + 1);
    return found.slice(0, MAX_SUGGESTIONS).map(({ device }) => device);
  };
}

/** Whether the typed model is listed, but under no name that this brand has. */
export function isOfAnotherBrand({ brand, model }: Device) {
  if (!brand || !model.trim() || model.length > TEXT_LIMITS.model) return false;
  const { named, begun } = matchersFor(model);
  const ofBrand = bundledModels().filter(isOf(brand));
  return bundledModels().some(named) && !ofBrand.some((listed) => named(listed) || begun(listed));
}

export const isListedModel = (device: Device) => bundledModels().some(({ key }) => key === deviceKey(device));

/** Brands beyond the quick chips, the shop's own first. */
export function suggestBrands(typed: string, mostFrequent: string[]) {
  const wanted = compactKey(typed);
  return uniqueBy([...QUICK_BRANDS, ...mostFrequent, ...Object.keys(catalogue)], compactKey)
    .slice(wanted ? 0 : QUICK_BRANDS.length)
    .filter((brand) => compactKey(brand).includes(wanted))
    .slice(0, MAX_SUGGESTIONS);
}

export const distinctDevices = (devices: Device[]) => uniqueBy(devices.filter(deviceName), deviceKey);
