import {
  blankDraft,
  BUILT_IN_CHECKLISTS,
  describeLogEntry,
  parseIntake,
  parseStoredChecklists,
  parseStoredDraft,
  parseStoredEdit,
  parseStoredEvent,
  parseStoredLock,
  parseStoredTemplates,
} from '../src';

import { fc } from './support/checks';

const typed = { ...blankDraft('job'), phone: '98765 43210', name: 'Asha', problem: 'Dead', step: 'device' };

test('a draft that lacks any of its parts opens with their defaults and keeps the rest', () =>
  fc.assert(
    fc.property(fc.subarray(Object.keys(typed)), (missing) => {
      const stored = Object.fromEntries(Object.entries(typed).filter(([name]) => !missing.includes(name)));
      const draft = parseStoredDraft(JSON.parse(JSON.stringify(stored)));
      expect(draft).toEqual({ ...blankDraft(''), ...stored });
      expect(Object.keys(parseIntake(draft))).toHaveLength(1);
    }),
    { numRuns: 100 },
  ));

test('a part of another shape takes its default, and an unknown one is dropped', () =>
  expect(parseStoredDraft({ ...typed, step: 'Payment', photos: 3, advanceMethod: 'barter', colour: 'red' })).toEqual({
    ...typed,
    step: 'customer',
  }));

test('a log entry, an edit and the templates read the same way', () => {
  const entry = parseStoredEvent({ id: 'a', at: 0, kind: 'details', detail: {} });
  expect(describeLogEntry(entry)).toEqual({ title: 'Intake corrected', detail: '' });
  expect(parseStoredEdit({ jobId: 'job', kind: 'ready', text: 'Come' })).toMatchObject({ kind: 'ready', text: 'Come' });
  expect(parseStoredTemplates(null)).toEqual({});
});

test('a stored checklist or lock that lacks a part gets its default, and keeps the rest', () => {
  const phone = BUILT_IN_CHECKLISTS.phone.with(0, { id: null, label: 'Face ID' });
  expect(parseStoredChecklists({ phone, laptop: [] })).toEqual({ phone, laptop: BUILT_IN_CHECKLISTS.laptop });
  expect(parseStoredLock({ secret: ' 0042 ' })).toEqual({ kind: 'text', secret: ' 0042 ' });
});
