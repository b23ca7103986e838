import type { DeviceKind } from '../checklist/deviceKind';
import { BUILT_IN_IDS } from '../checklist/items';
import { partsNamedIn } from '../checklist/namedParts';
import { getLocale, type Locale } from '../i18n/translate';
import { compactKey, deviceKey } from '../job/device';
import type { Device } from '../model';
import { remembering } from '../remembering';

import { COMMON_PROBLEMS, problemLabel, problemLabels, problemWithKey, problemWithLabel } from './builtInProblems';
import { uniqueBy } from './suggestions';

const OWN_CHIPS = 4;
const MAX_CHIP_LENGTH = 30;

const splitProblems = (text: string) => text.split(/[,\n]/).filter((part) => compactKey(part) !== '');

export const builtInProblem = (problem: string) => problemWithKey(compactKey(problem));

export const builtInProblemsIn = (text: string) => splitProblems(text).flatMap((part) => builtInProblem(part) ?? []);

/** Equal for one problem in any spelling, and for a built-in one in either language. */
export function problemKey(problem: string) {
  const key = compactKey(problem);
  return problemWithKey(key)?.toLowerCase() ?? key;
}

/** The keys of the separate problems in a job's text, sorted. */
export const problemKeys = (text: string) => [...new Set(splitProblems(text).map(problemKey))].sort();

/** A job's problem with the words that chips wrote put into the given language. All else stays as it was typed. */
export const problemIn = (text: string, locale: Locale = getLocale()) =>
  text.replace(/[^,\n]+/g, (part) => {
    const id = problemWithLabel(part.trim());
    return id ? part.replace(part.trim(), problemLabel(id, locale)) : part;
  });

/** The texts by which a problem is found: as it was written, and its built-in problems in the other language. */
export const problemWordings = (text: string) => [
  text,
  ...splitProblems(text).flatMap((part) => {
    const id = builtInProblem(part);
    return id ? problemLabels(id).filter((label) => label !== part.trim()) : [];
  }),
];

/** The separate problems in a job's text that are short enough to offer as chips. */
export const chipWorthyProblems = (text: string) =>
  uniqueBy(splitProblems(text), problemKey)
    .map((part) => part.trim())
    .filter((part) => part.length <= MAX_CHIP_LENGTH);

/** A phone is not offered "Hinge", nor a laptop "No network". Trouble in starting up suits both. */
function suits(kind: DeviceKind, problem: string) {
  const parts = partsNamedIn(problem);
  return parts.length === 0 || parts.some((id) => id === 'storage' || BUILT_IN_IDS[kind].includes(id));
}

/** The common problems keep their places, so that the thumb learns them. The shop's own follow. */
export function problemChips(mostFrequent: string[], kind: DeviceKind) {
  const common = COMMON_PROBLEMS[kind].map((id) => problemLabel(id, getLocale()));
  const own = mostFrequent.filter((problem) => suits(kind, problem)).map((problem) => problemIn(problem));
  return uniqueBy([...common, ...own], problemKey).slice(0, common.length + OWN_CHIPS);
}

export const hasProblem = (text: string, problem: string) => problemKeys(text).includes(problemKey(problem));

/** Adds or removes a chip's words, and leaves the rest as it was typed. */
export function toggleProblem(text: string, problem: string) {
  const typed = text.trimEnd();
  if (!hasProblem(text, problem)) return typed ? `${typed.replace(/,$/, '')}, ${problem}` : problem;
  const others = typed.split(/(?=[,\n])/).filter((part) => problemKey(part) !== problemKey(problem));
  return others.join('').replace(/^[\s,]+/, '');
}

const joinedKeys = remembering((text) => problemKeys(text).join(','));

/** Equal for the same model with the same problems, in any order or spelling. Null where either is missing. */
export function repairKey(repair: Device & { problem: string }) {
  const problems = joinedKeys(repair.problem);
  return compactKey(repair.model) && problems ? `${deviceKey(repair)},${problems}` : null;
}
