import { BUILT_IN_CHECKLISTS, type Job, newShop, type Shop, withMarks } from '../../src';

export const RECEIVED_AT = new Date(2027, 0, 6, 15, 45).getTime();

export const sampleShop = (changes: Partial<Shop> = {}): Shop => ({
  ...newShop(),
  id: 'shop',
  name: 'Sharma Mobile Care',
  phone: '98100 12345',
  address: 'Shop 14, Gaffar Market, Karol Bagh\nNew Delhi 110005',
  nextJobSeq: 43,
  warrantyDays: 0,
  checklists: BUILT_IN_CHECKLISTS,
  language: 'english',
  templates: {},
  ...changes,
});

export const blankChecklist = (kind = 'phone') => withMarks(BUILT_IN_CHECKLISTS[kind], []);

/** All OK but for the items given, by index. */
export const checklistWith = (changes = {}): Job['checklist'] =>
  BUILT_IN_CHECKLISTS.phone.map((item, index) => ({ ...item, state: 'ok', note: '', ...changes[index] }));

export const samplePayment = (amount, kind) => ({
  id: kind,
  amount,
  kind,
  method: 'cash' as const,
  paidAt: RECEIVED_AT,
  note: '',
});

export const sampleJob = (changes: Partial<Job> = {}): Job => ({
  id: 'job',
  jobNumber: 'JOB-00042',
  customerName: 'Asha Verma',
  phone: '919123456780',
  messagePhone: null,
  writtenPhone: null,
  writtenMessagePhone: null,
  customerLanguage: null,
  noWhatsApp: false,
  brand: 'Samsung',
  model: 'Galaxy M31',
  imei: '490154203237518',
  imei2: null,
  warrantyOf: null,
  warrantyDays: 0,
  problem: 'Broken screen',
  status: 'received',
  told: false,
  returnedAt: null,
  approvalAskedAt: null,
  estimatedCost: 200000,
  paid: 50000,
  terms: newShop().terms,
  createdAt: RECEIVED_AT,
  enteredAt: RECEIVED_AT,
  updatedAt: RECEIVED_AT,
  deliveredAt: null,
  deviceKind: 'phone',
  checklist: checklistWith({ 2: { state: 'faulty', note: 'dead strip at the top' } }),
  photos: [],
  hasLock: false,
  promisedDay: null,
  privateNote: '',
  takenInOn: null,
  leftItems: [],
  payments: [samplePayment(50000, 'advance')],
  log: [{ id: 'received', at: RECEIVED_AT, kind: 'status', from: null, to: 'received' }],
  ...changes,
});
