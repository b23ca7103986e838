import { type ChecklistEntry, DEFAULT_CHECKLIST_LABELS, type Paise } from '@parchi/rules';

import type { Random } from './random';

/** A problem, its usual price in rupees and the checklist item that it fails; the commonest first. Model-made. */
const PROBLEMS: [string, number, string?][] = [
  ['Broken screen', 2400, 'Display'],
  ['Not charging', 600, 'Charging and battery'],
  ['Battery drain', 1200, 'Charging and battery'],
  ['Dead', 1800, 'Power'],
  ['Water damage', 1500, 'Liquid check'],
  ['Software', 500],
  ['No sound', 500, 'Speaker and earpiece'],
  ['Back glass', 900, 'Body and back glass'],
  ['Camera', 1300, 'Cameras'],
  ['Touch not working', 2000, 'Touch'],
  ['Mic not working', 450, 'Microphone'],
  ['No network', 1400, 'Network and SIM'],
  ['Power button', 350, 'Buttons and fingerprint'],
  ['Stuck on logo', 700],
  ['Green line on display', 4500, 'Display'],
  ['Battery swollen', 1300, 'Charging and battery'],
  ['Overheating', 900],
  ['Wi-Fi keeps dropping', 1100, 'Wi-Fi and Bluetooth'],
  ['Fingerprint not working', 800, 'Buttons and fingerprint'],
  ['SIM tray stuck', 250, 'Network and SIM'],
  ['आवाज़ नहीं आती', 500, 'Speaker and earpiece'],
  ['Data recovery', 2500],
];
const MISHAPS = ['Fell from the bike', 'Dropped on the stairs', 'Got wet in the rain', 'Opened at another shop'];
const FAULT_NOTES = ['', '', '', 'Works at times', 'Since the fall', 'Shown to the customer'];

export const roundedRupees = (rupees: number): Paise => Math.max(1, Math.round(rupees / 50)) * 5000;

export function drawRepair({ between, chance, fraction, pick, pickPopular }: Random) {
  const problems = [...new Set([pickPopular(PROBLEMS), ...(chance(0.2) ? [pick(PROBLEMS)] : [])])];
  const story = chance(0.1) ? [`${pick(MISHAPS)} ${between(2, 30)} days ago`] : [];
  const failing = problems.map(([, , item]) => item);
  const testable = !failing.includes('Power') && chance(0.9);
  return {
    problem: [...problems.map(([words]) => words), ...story].join(', '),
    price: roundedRupees(problems.reduce((sum, [, rupees]) => sum + rupees, 0) * (0.7 + fraction())),
    checklist: DEFAULT_CHECKLIST_LABELS.map((label): ChecklistEntry => {
      if (failing.includes(label)) return { state: 'faulty', note: pick(FAULT_NOTES) };
      return { state: testable ? 'ok' : 'unchecked', note: '' };
    }),
  };
}
