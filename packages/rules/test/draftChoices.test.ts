import {
  blankDraft,
  changeDraft,
  chooseBrand,
  chooseCustomer,
  chooseDevice,
  chooseSameImei,
  chooseWarranty,
  deviceName,
  draftFields,
  draftOfJob,
  INTAKE_STEPS,
  parseIntake,
  parseStoredDraft,
  resumeCorrection,
} from '../src';

import { fc } from './support/checks';
import { sampleJob } from './support/samples';

const [SHARED, OTHER, UNKNOWN] = ['9876543210', '9000000001', '9000000099'];
const SITA = { name: 'Sita Kumar', brand: 'Vivo', model: 'Y21' };
const RAVI = { name: 'Ravi Kumar', brand: 'Apple', model: 'iPhone 12' };
const IMRAN = { name: 'Imran Khan', brand: 'Nokia', model: '105' };
const KNOWN = { [SHARED]: [SITA, RAVI], [OTHER]: [IMRAN] };
const IMEI = '490154203237518';

const knownOn = (typed) => KNOWN[typed.replace(/\D/g, '')] ?? [];
const lookedUp = (draft) => changeDraft(draft, { known: knownOn(draft.phone) });

/** The operator's actions, as the screens make them. */
const ACTIONS = {
  phone: (draft, phone) => lookedUp(changeDraft(draft, { phone })),
  match: (draft, [phone, { name }]) => lookedUp(changeDraft(draft, chooseCustomer({ phone: `91${phone}`, name }))),
  name: (draft, name) => changeDraft(draft, { name }),
  device: (draft, device) => changeDraft(draft, chooseDevice(draft, device)),
  brand: (draft, brand) => changeDraft(draft, chooseBrand(draft, brand)),
  model: (draft, model) => changeDraft(draft, { model }),
  imei: (draft, imei) => changeDraft(draft, { imei }),
  problem: (draft, problem) => changeDraft(draft, { problem }),
  step: (draft, step) => changeDraft(draft, { step }),
};
const ON_CUSTOMER = ['phone', 'match', 'name'];

function act(draft, [action, input]) {
  const step = action === 'step' ? draft.step : ON_CUSTOMER.includes(action) ? 'customer' : 'device';
  return ACTIONS[action](changeDraft(draft, { step }), input);
}

function seen(draft) {
  const fields = draftFields(draft);
  return [fields.name, deviceName(fields)];
}
const fresh = () => blankDraft('job');
const edit = () => draftOfJob(sampleJob());

test.each([
  ['a number prefills its latest visitor', fresh, [['phone', SHARED]], 'Sita Kumar', 'Vivo Y21'],
  [
    'a prefill follows the number',
    fresh,
    [
      ['phone', SHARED],
      ['step', 'device'],
      ['phone', OTHER],
    ],
    'Imran Khan',
    'Nokia 105',
  ],
  [
    'a match replaces half a name',
    fresh,
    [
      ['name', 'Ra'],
      ['match', [SHARED, RAVI]],
    ],
    'Ravi Kumar',
    'Apple iPhone 12',
  ],
  [
    'a cleared name prefills again',
    fresh,
    [
      ['phone', SHARED],
      ['name', ''],
      ['phone', OTHER],
    ],
    'Imran Khan',
    'Nokia 105',
  ],
  [
    'a new name takes no device along',
    fresh,
    [
      ['phone', SHARED],
      ['name', 'Mohan'],
    ],
    'Mohan',
    '',
  ],
  [
    'a relative’s name brings their own',
    fresh,
    [
      ['phone', SHARED],
      ['name', 'ravi kumar'],
    ],
    'ravi kumar',
    'Apple iPhone 12',
  ],
  [
    'a device that was worked on stays',
    fresh,
    [
      ['phone', SHARED],
      ['problem', 'Dead'],
      ['phone', OTHER],
    ],
    'Imran Khan',
    'Vivo Y21',
  ],
  [
    'an IMEI gets no stranger’s model',
    fresh,
    [
      ['imei', IMEI],
      ['phone', OTHER],
    ],
    'Imran Khan',
    '',
  ],
  [
    'another brand’s model drops a prefilled brand',
    fresh,
    [
      ['phone', SHARED],
      ['model', 'a54'],
    ],
    'Sita Kumar',
    'a54',
  ],
  [
    'its own model keeps it',
    fresh,
    [
      ['phone', SHARED],
      ['model', 'a54'],
      ['model', 'y20'],
    ],
    'Sita Kumar',
    'Vivo y20',
  ],
  ['a match in a correction brings its name', edit, [['match', [OTHER, IMRAN]]], 'Imran Khan', 'Samsung Galaxy M31'],
  [
    'a tapped device outlasts the number',
    edit,
    [
      ['device', RAVI],
      ['phone', OTHER],
    ],
    'Asha Verma',
    'Apple iPhone 12',
  ],
])('%s', (_, start, actions, ...expected) => expect(seen(actions.reduce(act, start()))).toEqual(expected));

const action = (name, ...inputs) => fc.tuple(fc.constant(name), fc.constantFrom(...inputs));
const anyAction = fc.oneof(
  action('phone', SHARED, OTHER, UNKNOWN, '0001', ''),
  action('match', [SHARED, RAVI], [SHARED, SITA], [OTHER, IMRAN]),
  action('name', '', 'Ra', 'Mohan', RAVI.name),
  action('device', RAVI, SITA, IMRAN),
  action('brand', 'Vivo', 'Oppo'),
  action('model', 'Old tablet'),
  action('imei', IMEI),
  action('problem', 'Dead'),
  action('step', ...INTAKE_STEPS),
);

test.each([
  ['New job', fresh],
  ['Edit intake', edit],
])('in %s, what was chosen stays and what was prefilled follows, whatever is done', (_, start) =>
  fc.assert(
    fc.property(fc.array(anyAction, { maxLength: 14, size: 'max' }), (actions) => {
      let draft = start();
      // What the operator has chosen so far, kept apart from the rules under test.
      let [name, device] = draft.editing ? seen(draft) : [null, null];

      for (const [kind, input] of actions) {
        const before = draft;
        draft = act(draft, [kind, input]);
        const [shownName, shownDevice] = seen(draft);
        const known = knownOn(draft.phone);

        const isWhole = (phone) => phone.replace(/\D/g, '').length === 10 && phone.replace(/\D/g, '');
        if (kind === 'phone' && name === '' && isWhole(input) !== isWhole(before.phone)) name = null;
        if (kind === 'name') name = input;
        if (kind === 'match') name = input[1].name;
        if (kind === 'device') device = deviceName(input);
        if (kind === 'brand' || kind === 'model') device = shownDevice;
        if (kind === 'imei' || kind === 'problem') device ??= seen(before)[1];
        const leaves = before.step !== 'customer' && !ON_CUSTOMER.includes(kind) && draft.step !== before.step;
        if (leaves && draft.step !== 'customer') device ??= seen(before)[1] || null;

        const owner = known.find((person) => person.name === shownName);
        expect(shownName).toBe(name ?? known[0]?.name ?? '');
        expect(shownDevice).toBe(device ?? (owner ? deviceName(owner) : ''));
        if (kind !== 'imei') expect(draft.imei).toBe(before.imei);
      }
      const { intake } = parseIntake(draft);
      if (intake) expect([intake.name, deviceName(intake)]).toEqual(seen(draft));
      expect(seen(parseStoredDraft(JSON.parse(JSON.stringify(draft))))).toEqual(seen(draft));
    }),
    { numRuns: 300 },
  ),
);

describe('what was taken from an earlier job', () => {
  const earlier = sampleJob({ ...RAVI, imei2: '868932036356090' });
  const ravis = () => act(fresh(), ['match', [SHARED, RAVI]]);
  const taken = () => changeDraft(ravis(), { ...chooseSameImei(earlier), ...chooseWarranty(ravis(), earlier) });

  test('makes a linked job at no charge', () =>
    expect(parseIntake(taken()).intake).toMatchObject({
      model: 'iPhone 12',
      imei: IMEI,
      imei2: '868932036356090',
      warrantyOf: 'JOB-00042',
      problem: 'Broken screen',
      estimatedCost: 0,
    }));

  test.each([
    ['device', SITA],
    ['brand', 'Oppo'],
  ])('does not follow to another %s', (...other) =>
    expect(act(taken(), other)).toMatchObject({ imei: '', imei2: '', warrantyOf: '', estimatedCost: '' }),
  );
});

test('two IMEIs pasted into either field fill both, and a lone second one is saved as the first', () => {
  const pair = { imei: '352099001761481', imei2: '868932036356090' };
  const pasted = 'IMEI1 352099001761481\nIMEI2 868932036356090';
  for (const field of ['imei', 'imei2']) expect(changeDraft(edit(), { [field]: pasted })).toMatchObject(pair);
  for (const imei of ['', pair.imei2]) {
    expect(parseIntake({ ...edit(), ...pair, imei }).intake).toMatchObject({ imei: pair.imei2, imei2: null });
  }
});

test('a draft of release 1.0 keeps its prefill while it is typed in', () => {
  const draft = parseStoredDraft({ jobId: 'job', phone: SHARED, step: 'Device', prefill: RAVI });
  expect(seen(changeDraft(draft, { model: 'iPhone 13' }))).toEqual(['Ravi Kumar', 'Apple iPhone 13']);
});

test('an unsaved correction does not undo what was changed on the job meanwhile', () => {
  const resumed = resumeCorrection(act(edit(), ['name', 'Asha Rao']), sampleJob({ privateNote: 'Tray 4' }));
  expect(resumed).toMatchObject({ name: 'Asha Rao', privateNote: 'Tray 4' });
});

test.each([
  [{ imei: IMEI }, '868932036356090', { imei2: '868932036356090', problem: '' }],
  [{ imei: IMEI }, IMEI, { imei2: '', problem: '' }],
  [{ imei: IMEI }, '868932036356091', { imei2: '', problem: '868932036356091' }],
  [{ imei: IMEI }, 'Shows 868932036356090', { imei2: '', problem: 'Shows 868932036356090' }],
  [{ imei: '' }, IMEI, { imei2: '', problem: IMEI }],
])('with %j, a scanner’s %s in Problem gives %j', (typed, problem, expected) => {
  expect(changeDraft({ ...blankDraft('a'), ...typed }, { problem })).toMatchObject({ ...typed, ...expected });
});
