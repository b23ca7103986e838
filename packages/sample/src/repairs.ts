import { BUILT_IN_CHECKLISTS, type CheckId, type DeviceKind, type LabelledCheck, type Paise } from '@parchi/rules';

import type { Random } from './random';

/** A problem, its usual price in rupees and the checklist item that it fails; the commonest first. Model-made. */
type Problem = [string, number, CheckId?];

const PHONE_PROBLEMS: Problem[] = [
  ['Broken screen', 2400, 'display'],
  ['Not charging', 600, 'charging'],
  ['Battery drain', 1200, 'charging'],
  ['Dead', 1800, 'power'],
  ['Water damage', 1500, 'liquid'],
  ['Software', 500],
  ['No sound', 500, 'speaker'],
  ['Back glass', 900, 'body'],
  ['Camera', 1300, 'cameras'],
  ['Touch not working', 2000, 'touch'],
  ['Mic not working', 450, 'microphone'],
  ['No network', 1400, 'network'],
  ['Power button', 350, 'buttons'],
  ['Stuck on logo', 700],
  ['Green line on display', 4500, 'display'],
  ['Battery swollen', 1300, 'charging'],
  ['Overheating', 900],
  ['Wi-Fi keeps dropping', 1100, 'wireless'],
  ['Fingerprint not working', 800, 'buttons'],
  ['SIM tray stuck', 250, 'network'],
  ['आवाज़ नहीं आती', 500, 'speaker'],
  ['Data recovery', 2500],
];
const LAPTOP_PROBLEMS: Problem[] = [
  ['Broken screen', 4800, 'display'],
  ['Keyboard', 1600, 'keyboard'],
  ['Not booting', 2200, 'storage'],
  ['Broken hinge', 1500, 'hinges'],
  ['Not charging', 900, 'charging'],
  ['Dead', 3500, 'power'],
  ['Battery drain', 2800, 'charging'],
  ['Overheating', 700],
  ['Software', 600],
  ['Water damage', 3000, 'liquid'],
  ['Touchpad not working', 1200, 'touchpad'],
  ['USB port loose', 700, 'ports'],
];
const PROBLEMS = { phone: PHONE_PROBLEMS, laptop: LAPTOP_PROBLEMS };
const MISHAPS = ['Fell from the bike', 'Dropped on the stairs', 'Got wet in the rain', 'Opened at another shop'];
const FAULT_NOTES = ['', '', '', 'Works at times', 'Since the fall', 'Shown to the customer'];

export const roundedRupees = (rupees: number): Paise => Math.max(1, Math.round(rupees / 50)) * 5000;

export function drawRepair({ between, chance, fraction, pick, pickPopular }: Random, deviceKind: DeviceKind) {
  const usual = PROBLEMS[deviceKind];
  const problems = [...new Set([pickPopular(usual), ...(chance(0.2) ? [pick(usual)] : [])])];
  const story = chance(0.1) ? [`${pick(MISHAPS)} ${between(2, 30)} days ago`] : [];
  const failing = problems.map(([, , item]) => item);
  const testable = !failing.includes('power') && chance(0.9);
  return {
    problem: [...problems.map(([words]) => words), ...story].join(', '),
    price: roundedRupees(problems.reduce((sum, [, rupees]) => sum + rupees, 0) * (0.7 + fraction())),
    deviceKind,
    checklist: BUILT_IN_CHECKLISTS[deviceKind].map((item): LabelledCheck => {
      if (failing.some((id) => id === item.id)) return { ...item, state: 'faulty', note: pick(FAULT_NOTES) };
      return { ...item, state: testable ? 'ok' : 'unchecked', note: '' };
    }),
  };
}
