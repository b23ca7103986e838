import type { DeviceKind } from '../checklist/deviceKind';
import type { CheckId, CheckItem } from '../checklist/items';
import { type Locale, type Message, msg, translate } from '../i18n/translate';
import { compactKey } from '../job/device';

/** Each problem's words, and the checklist item that its chip starts as Faulty. */
const PROBLEMS = {
  brokenScreen: { words: msg('Broken screen'), fails: 'display' },
  notCharging: { words: msg('Not charging'), fails: 'charging' },
  batteryDrain: { words: msg('Battery drain'), fails: 'charging' },
  dead: { words: msg('Dead'), fails: 'power' },
  waterDamage: { words: msg('Water damage'), fails: 'liquid' },
  noSound: { words: msg('No sound'), fails: 'speaker' },
  camera: { words: msg('Camera'), fails: 'cameras' },
  software: { words: msg('Software'), fails: null },
  keyboard: { words: msg('Keyboard'), fails: 'keyboard' },
  brokenHinge: { words: msg('Broken hinge'), fails: 'hinges' },
  notBooting: { words: msg('Not booting'), fails: 'storage' },
  overheating: { words: msg('Overheating'), fails: null },
} satisfies Record<string, { words: Message; fails: CheckId | null }>;

type ProblemId = keyof typeof PROBLEMS;
export const PROBLEM_IDS = Object.keys(PROBLEMS) as ProblemId[];

// prettier-ignore
export const COMMON_PROBLEMS: Record<DeviceKind, ProblemId[]> = {
  phone: ['brokenScreen', 'notCharging', 'batteryDrain', 'dead', 'waterDamage', 'noSound', 'camera', 'software'],
  laptop: [
    'brokenScreen', 'notCharging', 'batteryDrain', 'dead', 'keyboard',
    'brokenHinge', 'notBooting', 'waterDamage', 'overheating', 'software',
  ],
};

export const problemLabel = (id: ProblemId, locale: Locale) => translate(locale, PROBLEMS[id].words);

export const failsItem = (problems: ProblemId[], { id }: CheckItem) =>
  id !== null && problems.some((problem) => PROBLEMS[problem].fails === id);

export const problemLabels = (id: ProblemId) => [problemLabel(id, 'en'), problemLabel(id, 'hi')];

function lookUpBy(keyOf: (label: string) => string) {
  let ids: Map<string, ProblemId> | undefined;
  return (key: string) =>
    (ids ??= new Map(PROBLEM_IDS.flatMap((id) => problemLabels(id).map((label) => [keyOf(label), id])))).get(key);
}

/** The built-in problem that a compact key stands for, in either language. */
export const problemWithKey = lookUpBy((label) => compactKey(label));

/** The one whose chip writes exactly these words, in either language. */
export const problemWithLabel = lookUpBy((label) => label);
