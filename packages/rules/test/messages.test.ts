import {
  blankChecklist,
  composeMessage,
  defaultTemplate,
  encodeMessage,
  LANGUAGES,
  MESSAGE_KINDS,
  messageKindsFor,
  offeredMessage,
  parseMessage,
  parseTemplate,
  PLACEHOLDERS,
  recipientOf,
  renderMessage,
  STAGES,
  TEXT_LIMITS,
} from '../src';

import { anyText, fc } from './support/checks';
import { checklistWith, sampleJob, sampleShop } from './support/samples';
import typedInput from './typedInput.json';

const throughLink = (text) => new URL(`whatsapp://send?phone=1&text=${encodeMessage(text)}`).searchParams.get('text');
const render = (template, job) => renderMessage(template, sampleJob(job), sampleShop());

test.each(typedInput.message)('$template arrives exactly', (row) => {
  const { template, shopName = '', device = '', customerName = '', jobNumber = '', balanceInPaise = 0 } = row;
  const job = sampleJob({ customerName, jobNumber, brand: '', model: device, estimatedCost: 50000 + balanceInPaise });
  expect(throughLink(renderMessage(template, job, sampleShop({ name: shopName })))).toBe(row.arrives);
});

test('any name arrives as it is, with half an emoji replaced', () =>
  fc.assert(
    fc.property(anyText, (customerName) => {
      expect(throughLink(render('<{customerName}>', { customerName }))).toBe(`<${customerName.toWellFormed()}>`);
    }),
  ));

describe.each(LANGUAGES)('the %s defaults', (language) => {
  const compose = (kind, job) => composeMessage(kind, sampleJob(job), sampleShop({ language }));

  test.each(MESSAGE_KINDS)('%s is a valid template with the job number, device and balance', (kind) => {
    expect(parseTemplate(defaultTemplate({ language }, kind)).error).toBeUndefined();
    expect(compose(kind)).toMatch(/^(?=.*JOB-00042)(?=.*Samsung Galaxy M31).*₹1,500\.00/s);
  });

  test('received is a record of the intake', () => {
    expect(compose('received')).toMatch(/Broken screen.*Touch \(dead strip at the top\).*₹2,000\.00.*₹500\.00/s);
  });

  test.each(MESSAGE_KINDS)('%s has no gap, and promises no refund, when little is known', (kind) => {
    const text = compose(kind, { brand: '', model: '', estimatedCost: null, checklist: checklistWith() });
    expect(text).not.toMatch(/[{}]| {2}| [.,।]|: *$|null|undefined|refund|रिफ़ंड/im);
  });

  test('a refund is named, never shown as a negative or a due', () => {
    expect(compose('ready', { paid: 250000 })).toMatch(/(Refund due|refund|रिफ़ंड) ₹500\.00/);
  });

  test('a cancelled job is asked for nothing', () => {
    expect(compose('cancelled', { status: 'cancelled' }).match(/₹\S+/g)).toEqual(['₹0.00']);
  });

  test('the longest intake still makes a message that may be sent', () => {
    const full = (kind) => 'x'.repeat(TEXT_LIMITS[kind]);
    const checklist = checklistWith().map(() => ({
      state: 'faulty',
      label: full('checklistLabel'),
      note: full('note'),
    }));
    const text = compose('received', { checklist, problem: full('problem'), customerName: full('name') });
    expect(parseMessage(text)).toEqual({ value: text });
  });
});

test.each([
  [checklistWith(), 'None'],
  [blankChecklist(), 'Not checked'],
  [checklistWith({ 5: { state: 'unchecked' } }), 'None; 1 of 12 items not checked'],
  [checklistWith({ 0: { state: 'faulty' }, 5: { state: 'unchecked' } }), 'Power; 1 of 12 items not checked'],
])('faults never vouch for what was not tested (%#)', (checklist, text) => {
  expect(render('{faults}', { checklist })).toBe(text);
});

test('a device with no model is still called a device', () => {
  expect(['Apple', ''].map((brand) => render('{device}', { brand, model: '' }))).toEqual(['Apple device', 'device']);
});

test('an edited template outlives a change of language, and the others follow it', () => {
  const shop = sampleShop({ language: 'hindi', templates: { ready: 'Come for {jobNumber}' } });
  expect(composeMessage('ready', sampleJob(), shop)).toBe('Come for JOB-00042');
  expect(composeMessage('delivered', sampleJob(), shop)).toMatch(/^नमस्ते/);
});

describe('a template', () => {
  test.each([...PLACEHOLDERS.map((name) => `{${name}}`), '{{balance}}', '{Job number}', '{shop_name}'])(
    'may hold %s',
    (template) => {
      expect(parseTemplate(template)).toEqual({ value: template });
      expect(render(template)).toMatch(/^[^{}]+$/);
    },
  );

  test.each([
    ['Pay {balence} at {shop}', '{balence}, {shop}'],
    ['{constructor}', '{constructor}'],
    ['Pay {balance now', '{balance'],
    ['Pay balance} now', 'balance}'],
    [' ', 'Write the message'],
  ])('“%s” is refused, naming %s', (template, cause) => expect(parseTemplate(template).error).toContain(cause));
});

describe('what a job offers', () => {
  const log = (...kinds) => kinds.map((kind) => ({ kind }));

  test.each([
    [{ status: 'ready', log: log('status', 'details') }, 'ready'],
    [{ status: 'ready', told: true, log: log('status', 'message') }, null],
    [{ told: true, log: log('status', 'message', 'estimate', 'photos') }, 'estimate'],
    [{ told: true, log: log('status', 'estimate', 'call') }, null],
    [{ told: true, estimatedCost: null, log: log('status', 'message', 'estimate') }, null],
    [{ status: 'delivered', log: log('estimate', 'status') }, 'delivered'],
    [{ status: 'cancelled', log: log('status', 'estimate') }, 'cancelled'],
  ])('after %j is %s', (job, kind) => expect(offeredMessage(sampleJob(job))).toBe(kind));

  test('is the five stages, a changed estimate, or only the cancellation', () => {
    expect(messageKindsFor(sampleJob())).toEqual(STAGES);
    expect(messageKindsFor(sampleJob({ log: log('estimate') }))).toEqual([...STAGES, 'estimate']);
    expect(messageKindsFor(sampleJob({ status: 'cancelled', log: log('estimate') }))).toEqual(['cancelled']);
  });

  test('goes to the second number, if it has one', () => {
    const jobs = [sampleJob(), sampleJob({ messagePhone: '919876543210' })];
    expect(jobs.map(recipientOf)).toEqual(['919123456780', '919876543210']);
  });
});
