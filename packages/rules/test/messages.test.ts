import {
  daysAfter,
  defaultTemplate,
  encodeMessage,
  exampleJob,
  LANGUAGES,
  MESSAGE_KINDS,
  parseMessage,
  parseTemplate,
  PLACEHOLDERS,
  recipientOf,
  renderMessage,
  templateOf,
  TEXT_LIMITS,
} from '../src';
import { contained } from '../src/input/direction';
import { composeMessage } from '../src/messages/compose';
import { composeFor } from '../src/messages/together';

import { anyText, fc } from './support/checks';
import { blankChecklist, checklistWith, RECEIVED_AT, sampleJob, sampleShop } from './support/samples';
import typedInput from './typedInput.json';

const throughLink = (text) => new URL(`whatsapp://send?phone=1&text=${encodeMessage(text)}`).searchParams.get('text');
const render = (text, job, shop) =>
  renderMessage({ text, language: 'english' }, sampleJob(job), sampleShop(shop), RECEIVED_AT);
const write = (kind, job, shop, now = RECEIVED_AT) => composeMessage(kind, sampleJob(job), sampleShop(shop), now);

test.each(typedInput.message)('$template arrives exactly', (row) => {
  const { template, shopName = '', device = '', customerName = '', jobNumber = '', balanceInPaise = 0 } = row;
  const job = sampleJob({ customerName, jobNumber, brand: '', model: device, estimatedCost: 50000 + balanceInPaise });
  expect(throughLink(render(template, job, { name: shopName }))).toBe(row.arrives);
});

test('any name arrives as it is, with half an emoji replaced', () =>
  fc.assert(
    fc.property(anyText, (customerName) => {
      fc.pre(customerName !== '' && contained(customerName) === customerName);
      expect(throughLink(render('<{customerName}>', { customerName }))).toBe(`<${customerName.toWellFormed()}>`);
    }),
  ));

describe.each(LANGUAGES)('the %s defaults', (language) => {
  const compose = (kind, job) => write(kind, job, { language });

  test.each(MESSAGE_KINDS)('%s is a valid template with the job number, device and balance', (kind) => {
    expect(parseTemplate(defaultTemplate(language, kind)).error).toBeUndefined();
    expect(templateOf(sampleShop({ templates: { [kind]: defaultTemplate(language, kind) } }), kind).language).toBe(
      language,
    );
    expect(compose(kind)).toMatch(/^(?=.*JOB-00042)(?=.*Samsung Galaxy M31).*₹1,500\.00/s);
  });

  test('received is a record of the intake', () => {
    expect(compose('received')).toMatch(
      /(Broken screen|स्क्रीन).*(Touch|टच) \(dead strip at the top\).*₹2,000\.00.*₹500\.00/s,
    );
  });

  test.each(MESSAGE_KINDS)('%s has no gap, and promises no refund, when little is known', (kind) => {
    const text = compose(kind, { brand: '', model: '', estimatedCost: null, checklist: checklistWith() });
    expect(text).not.toMatch(/[{}]| {2}| [.,।]|: *$|null|undefined|pending|checked|refund|रिफ़ंड/im);
  });

  test('a refund is named, never shown as a negative or a due', () => {
    const jobs = [sampleJob({ paid: 250000 }), sampleJob()];
    expect(compose('ready', jobs[0])).toMatch(/^(Refund due|Aapka refund|आपका रिफ़ंड) ₹500\.00$/m);
    expect(composeFor({ kind: 'ready', jobs, shop: sampleShop({ language }), now: RECEIVED_AT })).toMatch(
      /M31 – (Refund due|Aapka refund|आपका रिफ़ंड) ₹500\.00$/m,
    );
  });

  test('a warranty return names the job that covers it', () => {
    expect(compose('received', { warrantyOf: 'JOB-00007' })).toMatch(/^(?=.*JOB-00007).*(warranty|वारंटी)/m);
    expect(compose('received')).not.toMatch(/warranty|वारंटी/);
  });

  test.each([
    [50000, ['₹500.00', '₹500.00', '₹0.00']],
    [30000, ['₹300.00', '₹500.00', '₹200.00']],
  ])('a job cancelled at a charge of %i gives the charge, what was paid and what follows', (estimatedCost, amounts) =>
    expect(compose('cancelled', { status: 'cancelled', estimatedCost }).match(/₹\S+/g)).toEqual(amounts),
  );

  test('a cancelled job asks for its device to be collected, but not once it has gone home', () => {
    const [here, gone] = [{ status: 'cancelled' }, { status: 'cancelled', model: 'A10', returnedAt: RECEIVED_AT }];
    const asking = (...jobs) =>
      composeFor({ kind: 'cancelled', jobs: jobs.map(sampleJob), shop: sampleShop({ language }), now: RECEIVED_AT })
        .split('\n')
        .filter((line) => /collect|ले जाएँ|le jayein/.test(line));
    expect(asking(here)).toEqual([expect.stringContaining('Galaxy M31')]);
    expect(asking(gone, here)).toEqual(asking(here));
    expect([asking(gone), asking(gone, gone)]).toEqual([[], []]);
  });

  test.each(MESSAGE_KINDS)('%s for two jobs has a line for each and the total, and never the private note', (kind) => {
    const other = { jobNumber: 'JOB-00007', model: 'A10', problem: 'Dead\nNo SIM', estimatedCost: 80000, paid: 0 };
    const jobs = [sampleJob({ privateNote: 'Rude' }), sampleJob(other)];
    const text = composeFor({ kind, jobs, shop: sampleShop({ language }), now: RECEIVED_AT });
    const [, first, second, total] = text.split('\n');
    expect(first).toMatch(/^JOB-00007, Samsung A10.*₹800\.00$/);
    expect(second).toMatch(/^JOB-00042, Samsung Galaxy M31.*₹/);
    expect(total).toContain(kind === 'approval' ? '₹2,800.00' : '₹2,300.00');
    expect(text + compose(kind, jobs[0])).not.toMatch(/[{}]|Rude/);
  });

  test('only a message that asks for money has the UPI ID', () => {
    const withId = (job) =>
      MESSAGE_KINDS.filter((kind) => write(kind, job, { language, upiId: 'a@upi' }).includes('a@upi'));
    expect(withId({})).toEqual(['ready', 'delivered', 'cancelled', 'collect', 'payment']);
    expect(withId({ paid: 200000 })).toEqual([]);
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
  [blankChecklist('phone'), 'none noted'],
  [checklistWith({ 5: { state: 'unchecked' } }), 'none noted'],
  [checklistWith({ 0: { state: 'faulty' }, 5: { state: 'unchecked' } }), 'Power'],
])('faults never vouch for what was not tested (%#)', (checklist, text) => {
  expect(render('{faults}', { checklist })).toBe(text);
});

test('a device with no model is still called a device', () => {
  expect(['Apple', ''].map((brand) => render('{device}', { brand, model: '' }))).toEqual(['Apple device', 'device']);
});

test.each([
  ['Hi {customerName}\nBalance: {balance}', 'Hi Asha Verma'],
  ['Hi {customerName}\n*Paid:* *{paid}*\nIt has waited {waited}.', 'Hi Asha Verma'],
  ['Ready! The balance is {balance}', 'Ready! The balance is to be confirmed'],
  ['{jobNumber}, paid {paid}\n\nThanks', 'JOB-00042, paid ₹0.00\n\nThanks'],
])('%j leaves out only what has nothing to say', (template, text) => {
  expect(render(template, { estimatedCost: null, paid: 0 })).toBe(text);
});

test.each([
  [
    'received',
    { leftItems: ['sim', 'Stylus'], promisedDay: daysAfter(RECEIVED_AT, 9) },
    /device: SIM, Stylus.*by 15 Jan 2027/s,
  ],
  ['approval', { log: [{ kind: 'estimate', found: 'Board is burnt' }] }, /Board is burnt.*₹2,000\.00.*Please reply/s],
  ['delivered', { deliveredAt: RECEIVED_AT, warrantyDays: 30 }, /warranty until 5 Feb 2027/],
  ['collect', { status: 'ready' }, /for 5 days/],
  ['late', { promisedDay: daysAfter(RECEIVED_AT, 6) }, /ready by 12 Jan 2027/],
  ['late', { promisedDay: RECEIVED_AT }, /promised\.\nBalance/],
])('%s tells %j', (kind, job, fact) => expect(write(kind, job, {}, daysAfter(RECEIVED_AT, 5))).toMatch(fact));

test('a Hindi message translates what is built in, and nothing that was typed', () => {
  const job = {
    customerLanguage: 'hindi',
    problem: 'Water damage, Dead, hinge loose',
    leftItems: ['cover'],
    promisedDay: RECEIVED_AT,
  };
  const text = write('received', job);
  expect(text).not.toMatch(/Water|Dead|Touch|Cover|Jan/);
  expect(text).toMatch(/hinge loose.*dead strip at the top.*6 जनवरी 2027/s);
});

test('an edited template keeps its own language, unless the customer has chosen another', () => {
  const shop = { language: 'hindi', templates: { ready: 'Namaste ji, your {device} is ready. {balance}' } };
  const job = { model: '', paid: 250000 };
  expect(write('ready', job, shop)).toBe('Namaste ji, your Samsung device is ready. Refund due ₹500.00');
  expect(write('delivered', job, shop)).toMatch(/^नमस्ते/);
  expect(write('ready', { ...job, customerLanguage: 'hinglish' }, shop)).toMatch(/ready hai.*Aapka refund/s);
});

test('a direction override in a name cannot reverse the job number', () => {
  expect(render('{customerName} {jobNumber}', { customerName: 'Asha\u202e' })).toBe('Asha JOB-00042');
});

test.each(MESSAGE_KINDS)('the example for %s shows every line of its template', (kind) => {
  const shop = sampleShop({ upiId: 'a@upi', warrantyDays: 30 });
  const text = composeMessage(kind, exampleJob(kind, shop, RECEIVED_AT), shop, RECEIVED_AT);
  expect(text.split('\n')).toHaveLength(defaultTemplate('english', kind).split('\n').length);
});

describe('a template', () => {
  test.each([...PLACEHOLDERS.map((name) => `{${name}}`), '{{balance}}', '{Job number}', '{shop_name}'])(
    'may hold %s',
    (template) => {
      expect(parseTemplate(template)).toEqual({ value: template });
      expect(render(`{device} ${template}`)).toMatch(/^Samsung[^{}]+$/);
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

test('a message goes to the second number, if the job has one', () => {
  const jobs = [sampleJob(), sampleJob({ messagePhone: '919876543210' })];
  expect(jobs.map(recipientOf)).toEqual(['919123456780', '919876543210']);
});
