import {
  BUILT_IN_CHECKLISTS,
  checkLabel,
  followChecklists,
  itemsLabelled,
  kindOfDevice,
  markRestOk,
  parseChecklists,
  problemChips,
  problemIn,
  repairKey,
  setLocale,
  typedChecklists,
} from '../src';
import catalogue from '../src/intake/catalogue.json';
import { toggleProblem } from '../src/intake/problems';

import { Counter } from './support/checklistDraft';

const { phone: PHONE, laptop: LAPTOP } = BUILT_IN_CHECKLISTS;
const LABELS = PHONE.map((item) => checkLabel(item));
const leftBy = (problem: string, counter = new Counter()) =>
  counter.set({ problem }).apply(markRestOk).labelsIn('unchecked');

afterEach(() => setLocale('en'));

describe('Rest OK leaves what typed words name', () => {
  test.each([
    ['Power', 'not switching on', 'phone chalu nahi hota', 'चालू नहीं हो रहा'],
    ['Display', 'Green line on display', 'skrin kali hai', 'डिस्प्ले में लाइन'],
    ['Touch', 'ghost TOUCH', 'tuch kaam nahi karta', 'टच नहीं चलता'],
    ['Body and back glass', 'back glass cracked', 'body pe dent hai', 'बैक पैनल टूटा'],
    ['Charging and battery', 'charging port loose', 'charj nahi leta', 'बैटरी फूल गई'],
    ['Cameras', 'cameras blurry', 'camra nahi khulta', 'कैमरा धुँधला है।'],
    ['Speaker and earpiece', 'can’t hear', 'awaz nahi aa rahi', 'आवाज नहीं आती'],
    ['Microphone', 'mic not working', 'awaz nahi jati', 'आवाज़ नहीं जाती'],
    ['Network and SIM', 'no signal', 'tower nahi aata', 'सिम नहीं पढ़ता'],
    ['Wi-Fi and Bluetooth', 'Wi-Fi keeps dropping', 'wifi nahi chalta', 'ब्लूटूथ नहीं जुड़ता'],
    ['Buttons and fingerprint', 'power button stuck', 'batan kharab', 'फ़िंगरप्रिंट नहीं लगता'],
    ['Liquid check', 'got wet💧', 'paani chala gaya', 'पानी में गिर गया'],
  ])('%s', (label, ...problems) => {
    for (const problem of problems) expect([problem, leftBy(problem)]).toEqual([problem, [label]]);
  });

  test.each([
    ['Power', 'not turning on', 'on nahi ho raha', 'ऑन नहीं होता'],
    ['Display', 'screen flickers', 'display nahi aata', 'स्क्रीन काली है'],
    ['Keyboard', 'some keys stuck', 'batan nahi dabte', 'कीबोर्ड खराब'],
    ['Touchpad', 'touch pad frozen', 'mouse nahi chalta', 'टचपैड खराब'],
    ['Body and hinges', 'left hinge loose', 'kabja toota', 'कब्ज़ा टूटा'],
    ['Charging and battery', 'charging port loose', 'battry nahi tikti', 'चार्जिंग नहीं'],
    ['Ports', 'HDMI gives nothing', 'lan nahi chalta', 'हेडफ़ोन नहीं चलता'],
    ['Speakers and microphone', 'mic too low', 'awaaz nahi', 'स्पीकर फटा'],
    ['Webcam', 'webcam black', 'camera nahi chalta', 'वेबकैम खराब'],
    ['Wi-Fi and Bluetooth', 'no Bluetooth', 'net nahi chalta', 'वाई-फ़ाई नहीं'],
    ['Storage and start-up', 'SSD not found', 'windows nahi khulta', 'हार्ड डिस्क खराब'],
    ['Liquid check', 'coffee spill', 'chai gir gayi', 'बारिश में भीग गया'],
  ])('a laptop’s %s', (label, ...problems) => {
    for (const problem of problems) {
      expect([problem, leftBy(problem, new Counter().set({ brand: 'HP' }))]).toEqual([problem, [label]]);
    }
  });

  test.each([
    ['back glass cracked, no signal', ['Body and back glass', 'Network and SIM']],
    ['dead pixels', ['Display']],
    ['Micromax logo stuck', []],
    ['simple update, new screen guard', []],
  ])('%s', (problem, labels) => expect(leftBy(problem)).toEqual(labels));

  test('and the items that the shop wrote', () => {
    const labels = LABELS.with(11, 'Face ID').with(7, 'Vibration motor').with(1, 'Screen and touch').with(2, 'டார்ச்');
    const shop = { ...BUILT_IN_CHECKLISTS, phone: itemsLabelled(labels, 'phone') };
    const left = (problem: string) => leftBy(problem, new Counter().apply(followChecklists, shop));
    expect(['FaceID fails', 'no vibration', 'टच खराब', 'டார்ச் இல்லை', 'Apple ID, wet'].map(left)).toEqual([
      ['Face ID'],
      ['Vibration motor'],
      ['Screen and touch'],
      ['டார்ச்'],
      [],
    ]);
  });
});

describe('the shop’s labels', () => {
  const parse = (changes) =>
    parseChecklists({ ...typedChecklists(BUILT_IN_CHECKLISTS), ...changes }, BUILT_IN_CHECKLISTS);

  test.each([
    [2, 'Screen', 'display'],
    [1, 'पावर', 'power'],
    [12, 'Face ID', null],
    [12, 'Front camera', null],
    [2, 'Screen guard', null],
  ])('item %i written as %s checks %s', (number, label, id) => {
    expect(parse({ [`phone${number}`]: ` ${label} ` }).values).toEqual({
      phone: PHONE.with(number - 1, { id, label }),
      laptop: LAPTOP,
    });
  });

  test.each(['Touch', ' TOUCH. ', 'टच'])('%j is refused beside Touch, where it was typed', (label) => {
    expect(parse({ phone1: label }).errors).toEqual({ phone1: 'Item 3 already has this label.' });
  });

  test('an empty one is refused in either set', () => {
    expect(parse({ laptop4: ' ' }).errors).toEqual({ laptop4: 'Enter a label.' });
  });

  test('saved in Hindi, the untouched items stay built in', () => {
    setLocale('hi');
    expect(parse({ phone12: 'Face ID' }).values.phone).toEqual(PHONE.with(11, { id: null, label: 'Face ID' }));
  });
});

describe('in Hindi', () => {
  test.each(['phone', 'laptop'])('every %s item and chip has its own words, and is the same problem', (kind) => {
    const english = problemChips([], kind);
    setLocale('hi');
    const hindi = problemChips([], kind);
    const labels = BUILT_IN_CHECKLISTS[kind].map((item) => checkLabel(item));
    expect([...hindi, ...labels].filter((words) => /[a-z,]/i.test(words))).toEqual([]);
    expect(problemIn(hindi.join(', '), 'en')).toBe(english.join(', '));
    const keyOf = (problem: string) => repairKey({ brand: 'Vivo', model: 'Y21', problem });
    expect(hindi.map(keyOf)).toEqual(english.map(keyOf));
    expect(problemChips(english, kind)).toEqual(hindi);
  });

  test('only the chips’ words are translated', () => {
    expect(problemIn('Water damage,  Dead\ndead, Dead pixels', 'hi')).toBe('पानी से खराब,  डेड\ndead, Dead pixels');
  });

  test('a chip takes away its words in the other language', () => {
    expect(toggleProblem('Dead, wet', 'डेड')).toBe('wet');
  });
});

describe('laptops', () => {
  test('are these, of the listed models', () => {
    const laptopsOf = (brand: string) =>
      catalogue[brand].split(', ').filter((model) => kindOfDevice({ brand, model }) === 'laptop');
    const isLaptop = (brand: string, model: string) =>
      ['HP', 'Dell', 'Lenovo', 'Asus', 'Acer', 'MSI'].includes(brand)
        ? !/Tab|Phone|Fone|K8/.test(model)
        : /book/i.test(model);
    for (const brand of Object.keys(catalogue)) {
      expect(laptopsOf(brand)).toEqual(catalogue[brand].split(', ').filter((model) => isLaptop(brand, model)));
    }
  });

  test.each([
    ['', 'dell 3511', 'laptop'],
    ['Apple', 'mac book air', 'laptop'],
    ['', 'पुराना लैपटॉप', 'laptop'],
    ['Lenovo', 'Z50-70', 'laptop'],
    ['Lenovo', 'A6000', 'phone'],
    ['Lenovo', 'Yoga Tab 11', 'phone'],
    ['', '', 'phone'],
  ])('%s %s is a %s', (brand, model, kind) => expect(kindOfDevice({ brand, model })).toBe(kind));

  test('get only those of the shop’s chips that suit them', () => {
    const own = (kind) =>
      problemChips(['No network', 'Lid loose', 'Stuck on logo'], kind).slice(problemChips([], kind).length);
    expect(own('laptop')).toEqual(['Lid loose', 'Stuck on logo']);
    expect(own('phone')).toEqual(['No network', 'Stuck on logo']);
  });
});
