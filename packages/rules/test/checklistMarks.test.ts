import {
  BUILT_IN_CHECKLISTS,
  checkLabel,
  chooseChecklist,
  correctionsTo,
  describeCorrection,
  deviceKindOf,
  draftChecks,
  draftOfJob,
  followChecklists,
  itemsLabelled,
  markItems,
  markRestOk,
  marksAtOdds,
  parseIntake,
  parseStoredDraft,
  problemChips,
  undoRestOk,
} from '../src';

import { Counter } from './support/checklistDraft';
import { fc } from './support/checks';
import { checklistWith, sampleJob } from './support/samples';

const LABELS = BUILT_IN_CHECKLISTS.phone.map((item) => checkLabel(item));
const shopWith = (labels: string[]) => ({ ...BUILT_IN_CHECKLISTS, phone: itemsLabelled(labels, 'phone') });
const DELL = { brand: 'Dell', model: 'Inspiron 15' };

describe('a problem chip', () => {
  test.each([
    ['Broken screen', ['Display']],
    ['Not charging', ['Charging and battery']],
    ['Battery drain', ['Charging and battery']],
    ['Water damage', ['Liquid check']],
    ['No sound', ['Speaker and earpiece']],
    ['Camera', ['Cameras']],
    ['Dead', ['Power']],
    ['Software', []],
    ['स्क्रीन टूटी', ['Display']],
  ])('%s starts %j as Faulty, and Rest OK marks all else', (chip, faulty) => {
    const counter = new Counter().tap(chip).apply(markRestOk);
    expect([counter.labelsIn('faulty'), counter.labelsIn('unchecked')]).toEqual([faulty, []]);
  });

  test.each([
    ['Keyboard', 'Keyboard'],
    ['Broken hinge', 'Body and hinges'],
    ['Not booting', 'Storage and start-up'],
    ['Broken screen', 'Display'],
  ])('%s starts a laptop’s %s', (chip, label) => {
    expect(new Counter().set(DELL).tap(chip).labelsIn('faulty')).toEqual([label]);
  });

  test('takes its mark away only when no other chip names the item', () => {
    const counter = new Counter().tap('Not charging', 'Battery drain', 'Not charging');
    expect(counter.row('Charging and battery')).toMatchObject({ state: 'faulty', by: 'chip' });
    expect(counter.tap('Battery drain').labelsIn('faulty')).toEqual([]);
    expect(new Counter().tap('Dead').set({ problem: '' }).labelsIn('faulty')).toEqual([]);
  });

  test.each(['ok', 'faulty', 'unchecked'])('never moves the operator’s own %s', (state) => {
    const counter = new Counter().tap('Camera').mark('Cameras', state).apply(markRestOk);
    expect(counter.row('Cameras').state).toBe(state);
    expect(counter.tap('Camera').row('Cameras').state).toBe(state);
    expect(counter.tap('Camera').row('Cameras').state).toBe(state);
  });

  test('wins over an earlier Rest OK, as typed words do', () => {
    const counter = new Counter().apply(markRestOk).set({ problem: 'no network' }).tap('Water damage');
    expect([counter.labelsIn('faulty'), counter.labelsIn('unchecked')]).toEqual([
      ['Liquid check'],
      ['Network and SIM'],
    ]);
  });

  test('claims nothing if its words were typed, or if it is the shop’s own', () => {
    const counter = new Counter().set({ problem: 'Broken screen' }).tap('Mic not working').apply(markRestOk);
    expect([counter.labelsIn('faulty'), counter.labelsIn('unchecked')]).toEqual([[], ['Display', 'Microphone']]);
  });

  test('finds its item under the shop’s label, and not one that took its place', () => {
    const shop = shopWith(LABELS.with(1, 'Screen').with(11, 'Face ID'));
    const counter = new Counter().apply(followChecklists, shop).tap('Broken screen', 'Water damage');
    expect(counter.labelsIn('faulty')).toEqual(['Screen']);
  });
});

describe('a mark keeps the label it was made under', () => {
  const renamed = shopWith(LABELS.with(11, 'Face ID').with(7, 'Vibrator'));

  test.each([
    ['the operator', () => new Counter().mark('Liquid check', 'faulty')],
    ['a chip', () => new Counter().tap('Water damage')],
  ])('when %s made it, while unmarked items follow the shop', (_, start) => {
    const counter = start().apply(followChecklists, renamed);
    expect(counter.labelsIn('faulty')).toEqual(['Liquid check']);
    expect(counter.labelsIn('unchecked')).toContain('Vibrator');
  });

  test('and no label stands twice when the shop has moved it', () => {
    const moved = shopWith(LABELS.with(0, 'Display').with(1, 'Power'));
    const counter = new Counter().mark('Power', 'ok').apply(followChecklists, moved);
    expect(draftChecks(counter.draft).map((check) => checkLabel(check))).toEqual(LABELS);
  });
});

describe('the set', () => {
  test('follows the model until the operator chooses one', () => {
    const counter = new Counter().set(DELL);
    expect(deviceKindOf(counter.draft)).toBe('laptop');
    expect(deviceKindOf(counter.apply(chooseChecklist, 'phone').set({ model: 'XPS 13' }).draft)).toBe('phone');
  });

  test('changes with no mark lost, and none put under another label', () => {
    const counter = new Counter().mark('Display', 'faulty').mark('Touch', 'faulty', 'top edge');
    expect(counter.apply(chooseChecklist, 'laptop').labelsIn('faulty')).toEqual(['Display']);
    expect(counter.apply(chooseChecklist, 'phone').row('Touch')).toMatchObject({ state: 'faulty', note: 'top edge' });
  });
});

describe('a correction', () => {
  const job = sampleJob({
    problem: 'Camera',
    checklist: checklistWith({ 5: { state: 'faulty' }, 6: { state: 'unchecked' } }),
  });
  const logOf = ({ draft }: Counter) =>
    correctionsTo(job, parseIntake(draft).intake)
      .filter(({ kind }) => kind === 'checklist')
      .flatMap(({ changes }) => changes.map(describeCorrection));

  test('of the problem, the model or the shop’s labels changes no mark, and points to those at odds', () => {
    const counter = new Counter(draftOfJob(job));
    expect(marksAtOdds(counter.draft)).toEqual([]);
    counter.set(DELL).apply(followChecklists, shopWith(LABELS.with(6, 'Torch')));
    counter.tap('Camera', 'No sound', 'Water damage').apply(markRestOk);
    expect(logOf(counter)).toEqual([]);
    expect(marksAtOdds(counter.draft).map(({ id }) => id)).toEqual(['cameras', 'speaker', 'liquid']);
  });

  test('raises nothing that was at odds on the job already', () => {
    expect(marksAtOdds(draftOfJob(sampleJob({ problem: 'Broken screen', checklist: checklistWith() })))).toEqual([]);
  });

  test('of the set logs each mark that goes', () => {
    const log = logOf(new Counter(draftOfJob(job)).apply(chooseChecklist, 'laptop').mark('Keyboard', 'faulty'));
    expect(log).toEqual(
      expect.arrayContaining([
        'Checklist: Phone checklist to Laptop checklist',
        'Cameras: Faulty to none',
        'Keyboard: none to Faulty',
      ]),
    );
  });

  test('keeps apart the marks of equal labels, which release 1.0 allowed', () => {
    const twins = sampleJob({
      checklist: checklistWith({ 3: { label: 'Body' }, 4: { label: 'Body', state: 'faulty' } }),
    });
    expect(parseIntake(draftOfJob(twins)).intake.checklist).toEqual(twins.checklist);
  });
});

test('whatever is tapped, only the operator calls a named item OK, and the draft survives a restart', () => {
  const chips = [...problemChips([], 'phone'), ...problemChips([], 'laptop'), 'Mic not working'];
  const step = fc.oneof(
    fc.constantFrom(...chips).map((chip) => (counter) => counter.tap(chip)),
    fc.constantFrom(markRestOk, undoRestOk).map((rule) => (counter) => counter.apply(rule)),
    fc.constantFrom('phone', 'laptop').map((kind) => (counter) => counter.apply(chooseChecklist, kind)),
    fc.tuple(fc.nat(11), fc.constantFrom('ok', 'faulty', 'unchecked')).map(([position, state]) => (counter, own) => {
      const { key } = draftChecks(counter.draft)[position];
      own.set(key, state);
      counter.apply(markItems, [key], { state });
    }),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const [counter, own] = [new Counter(), new Map()];
      for (const run of steps) run(counter, own);
      const checks = draftChecks(counter.draft);
      expect(checks.filter(({ key, state, named }) => named && state === 'ok' && own.get(key) !== 'ok')).toEqual([]);
      expect(checks.filter(({ key, state }) => ![undefined, 'unchecked', state].includes(own.get(key)))).toEqual([]);
      expect(draftChecks(parseStoredDraft(JSON.parse(JSON.stringify(counter.draft))))).toEqual(checks);
    }),
  );
});
