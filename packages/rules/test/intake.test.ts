import {
  amountsOfDraft,
  blankDraft,
  correctionsTo,
  describeCorrection,
  draftFields,
  draftOfJob,
  isBlankDraft,
  parseIntake,
} from '../src';
import { checklistToCorrect } from '../src/checklist/draftChecklist';

import { checklistWith, sampleJob } from './support/samples';

const draft = (changes) => ({ ...blankDraft('job'), ...changes });
const filled = (changes) => draft({ phone: '98765 43210', name: 'Asha', problem: 'Dead', ...changes });
const marked = (changes) => checklistToCorrect(sampleJob({ checklist: checklistWith(changes) }));
const photo = (id, slot) => ({ id, slot, filePath: `${id}.jpg`, takenAt: 0 });

describe('prefill', () => {
  const prefill = { name: 'Ravi', brand: 'Apple', model: 'iPhone 12' };

  test.each([
    ['fills untouched fields', {}, prefill],
    ['never overwrites what was typed or cleared', { name: 'Asha', model: '' }, { name: 'Asha', model: '' }],
    ['keeps its model from another brand', { brand: 'Samsung' }, { brand: 'Samsung', model: '' }],
    ['leaves nothing behind when it goes', { prefill: null }, { name: '', brand: '', model: '' }],
  ])('%s', (_, changes, shown) => expect(draftFields(draft({ prefill, ...changes }))).toMatchObject(shown));
});

test('a draft is blank until anything is typed, photographed or checked', () => {
  expect(isBlankDraft(draft({ step: 'photos', name: '' }))).toBe(true);
  const started = [{ advance: '5' }, { photos: [photo('a', 'front')] }, { checklist: marked() }];
  expect(started.map(draft).filter(isBlankDraft)).toEqual([]);
});

describe('reading an intake', () => {
  test('needs only a phone, a name and a problem', () => {
    expect(parseIntake(filled()).intake).toMatchObject({
      phone: '919876543210',
      messagePhone: null,
      imei: null,
      estimatedCost: null,
      advance: null,
    });
  });

  test('saves a doubtful IMEI, and only the notes of faults', () => {
    const checklist = marked({ 0: { note: 'left over' }, 1: { state: 'faulty', note: ' cracked ' } });
    const { intake } = parseIntake(filled({ imei: '490154203237519', checklist }));
    expect(intake.imei).toBe('490154203237519');
    expect(intake.checklist.slice(0, 2).map(({ note }) => note)).toEqual(['', 'cracked']);
  });

  test.each([
    [{ phone: '', problem: '' }, 'customer', 'phone'],
    [{ messagePhone: '123' }, 'customer', 'messagePhone'],
    [{ problem: ' ', advance: 'x' }, 'device', 'problem'],
    [{ advance: '-5' }, 'device', 'advance'],
    [{ checklist: marked({ 4: { state: 'faulty', note: 'x'.repeat(501) } }) }, 'checklist', 'note4'],
  ])('points to the first flaw (%#)', (changes, step, field) => {
    expect(parseIntake(filled(changes))).toEqual({ flaw: { step, field } });
  });

  test('gives a live account, unless an amount cannot be read', () => {
    expect(amountsOfDraft({ estimatedCost: '', advance: '500' })).toMatchObject({ estimatedCost: null, paid: 50000 });
    expect(amountsOfDraft({ estimatedCost: '2,000', advance: '' })).toMatchObject({ estimatedCost: 200000, paid: 0 });
    expect(amountsOfDraft({ estimatedCost: '2,0', advance: '' })).toBeNull();
  });
});

describe('corrections', () => {
  const correct = (job, changes) => correctionsTo(job, parseIntake({ ...draftOfJob(job), ...changes }).intake);

  test.each(['919876543210', '6581234567', '98765432101', '91987654321', '98012345678'])(
    'an untouched job with the phone %s has none',
    (phone) => expect(correct(sampleJob({ phone, messagePhone: phone }), {})).toEqual([]),
  );

  test('each is written out, with the checklist and the photos apart', () => {
    const job = sampleJob({ photos: [photo('a', 'front'), photo('b', 'back')] });
    const photos = [photo('b', 'back'), photo('c', 'damage')];
    const events = correct(job, { phone: '9876543210', imei: '', checklist: marked(), photos });
    expect(events[0].changes[0]).toEqual({ field: 'phone', from: '919123456780', to: '919876543210' });
    expect(events.map(({ kind, changes }) => ({ kind, changes: changes.map(describeCorrection) }))).toEqual([
      { kind: 'details', changes: ['Phone: 91234 56780 to 98765 43210', 'IMEI: 490154203237518 to none'] },
      { kind: 'checklist', changes: ['Touch: Faulty (dead strip at the top) to OK'] },
      { kind: 'photos', changes: ['Front photo removed', 'Damage photo added'] },
    ]);
  });
});
