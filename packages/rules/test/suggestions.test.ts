import {
  chipWorthyProblems,
  deviceKey,
  modelSuggester,
  problemChips,
  QUICK_BRANDS,
  repairKey,
  suggestBrands,
} from '../src';
import catalogue from '../src/intake/catalogue.json';
import { hasProblem, toggleProblem } from '../src/intake/problems';
import { distinctDevices } from '../src/intake/suggestions';

import { fc } from './support/checks';

const bundled = Object.entries(catalogue).flatMap(([brand, list]) =>
  list.split(', ').map((model) => ({ brand, model })),
);
const samsung = (...models) => models.map((model) => ({ brand: 'Samsung', model }));
const modelsFor = (brand, typed, own = []) => modelSuggester(brand, own)(typed).map(({ model }) => model);

describe('models', () => {
  test('at least 500 are bundled, none twice, with some of every quick brand', () => {
    expect(bundled.length).toBeGreaterThanOrEqual(500);
    expect(new Set(bundled.map(deviceKey)).size).toBe(bundled.length);
    expect(Object.keys(catalogue)).toEqual(expect.arrayContaining(QUICK_BRANDS));
  });

  test.each(['m31', 'M 31', 'galaxy m31', 'M-31', 'samsung m31', 'm३१'])('“%s” finds the Galaxy M31 first', (typed) => {
    for (const brand of ['Samsung', '']) expect(modelSuggester(brand, [])(typed)[0]).toEqual(samsung('Galaxy M31')[0]);
  });

  test('each is first when typed in full', () => {
    const missed = bundled.filter(({ brand, model }) => modelsFor(brand, model.toLowerCase())[0] !== model);
    expect(missed).toEqual([]);
  });

  test.each([
    ['Samsung', 'm', 'Galaxy M31'],
    ['Samsung', 's', 'Galaxy S9'],
    ['Samsung', 's22 plus', 'Galaxy S22+'],
    ['Apple', '7+', 'iPhone 7 Plus'],
    ['Apple', '12', 'iPhone 12'],
    ['Xiaomi', 'note10', 'Redmi Note 10'],
    ['', 'oppo a5', 'A5'],
  ])('under “%s”, “%s” finds %s first', (brand, typed, model) => expect(modelsFor(brand, typed)[0]).toBe(model));

  test('the shop’s own come first, and once', () => {
    const found = modelsFor('Samsung', '', samsung('Guru 1200', 'galaxy a14'));
    expect(found.slice(0, 3)).toEqual(['Guru 1200', 'galaxy a14', 'Galaxy A15']);
  });

  test('one named in full is not crowded out by the shop’s own', () => {
    const own = samsung(...[...'abcdefg'].map((letter) => `M31${letter}`));
    expect(modelsFor('Samsung', 'm31', own).at(-1)).toBe('Galaxy M31');
  });

  test('another brand’s are not offered', () => expect(modelsFor('Apple', 'm31')).toEqual([]));

  test('a customer’s devices are listed once each', () => {
    const devices = [...samsung('Galaxy M31', 'galaxy m 31'), { brand: '', model: '' }];
    expect(distinctDevices(devices)).toEqual(samsung('Galaxy M31'));
  });
});

test('Other offers the shop’s own brands first, and a quick brand only when it is typed', () => {
  expect(suggestBrands('', ['samsung', 'Gionee', 'poco']).slice(0, 3)).toEqual(['Gionee', 'poco', 'iQOO']);
  expect(suggestBrands('one plus', [])).toEqual(['OnePlus']);
});

describe('problems', () => {
  test('the common chips keep their places, and the shop’s own follow', () => {
    expect(problemChips(['dead', 'Face ID'], 'phone')).toEqual([...problemChips([], 'phone'), 'Face ID']);
  });

  test('only short phrases become chips', () => {
    const text = 'Hinge, hinge\nFan noise, fell from the second floor on Tuesday night';
    expect(chipWorthyProblems(text)).toEqual(['Hinge', 'Fan noise']);
  });

  test.each([
    ['', 'Dead'],
    ['Camera, ', 'Camera, Dead'],
    ['Dead pixels', 'Dead pixels, Dead'],
    ['dead, Camera', 'Camera'],
    ['Camera, Dead, No sound', 'Camera, No sound'],
    ['Dead\nQuoted 1,500\nPIN 1234', 'Quoted 1,500\nPIN 1234'],
  ])('tapping Dead turns %j into %j', (text, result) => expect(toggleProblem(text, 'Dead')).toBe(result));

  test('a chip tapped twice leaves the typed text as it was', () =>
    fc.assert(
      fc.property(
        fc.stringMatching(/^[x-z][x-z ,.\n]*[x-z]$/),
        fc.constantFrom(...problemChips([], 'phone')),
        (text, chip) => {
          const added = toggleProblem(text, chip);
          expect([hasProblem(added, chip), toggleProblem(added, chip)]).toEqual([true, text]);
        },
      ),
    ));

  test('a repair is the same in any order or spelling, and needs a model and a problem', () => {
    const keyOf = (model, problem) => repairKey({ brand: 'Samsung', model, problem });
    expect(keyOf('Galaxy M31', 'Dead, No sound')).toBe(keyOf('galaxy m 31', 'no sound\nDEAD.'));
    expect(keyOf('Galaxy M31', 'Dead')).not.toBe(keyOf('Galaxy M31', 'Dead, No sound'));
    expect([keyOf('', 'Dead'), keyOf('Galaxy M31', ' , ')]).toEqual([null, null]);
  });
});
