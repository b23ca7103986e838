import { compactKey, deviceKey } from '../job/device';
import type { Device } from '../model';

import { uniqueBy } from './suggestions';

const COMMON_PROBLEMS = [
  'Broken screen',
  'Not charging',
  'Battery drain',
  'Dead',
  'Water damage',
  'No sound',
  'Camera',
  'Software',
];
const OWN_CHIPS = 4;
const MAX_CHIP_LENGTH = 30;

const splitProblems = (text: string) => text.split(/[,\n]/).filter((part) => compactKey(part) !== '');

/** The separate problems in a job's text that are short enough to offer as chips. */
export const chipWorthyProblems = (text: string) =>
  uniqueBy(splitProblems(text), compactKey)
    .map((part) => part.trim())
    .filter((part) => part.length <= MAX_CHIP_LENGTH);

/** The common problems keep their places, so that the thumb learns them. The shop's own follow. */
export const problemChips = (mostFrequent: string[]) =>
  uniqueBy([...COMMON_PROBLEMS, ...mostFrequent], compactKey).slice(0, COMMON_PROBLEMS.length + OWN_CHIPS);

export const hasProblem = (text: string, problem: string) =>
  splitProblems(text).some((part) => compactKey(part) === compactKey(problem));

/** Adds or removes a chip's words, and leaves the rest as it was typed. */
export function toggleProblem(text: string, problem: string) {
  const typed = text.trimEnd();
  if (!hasProblem(text, problem)) return typed ? `${typed.replace(/,$/, '')}, ${problem}` : problem;
  const others = typed.split(/(?=[,\n])/).filter((part) => compactKey(part) !== compactKey(problem));
  return others.join('').replace(/^[\s,]+/, '');
}

/** Equal for the same model with the same problems, in any order or spelling. Null where either is missing. */
export function repairKey(repair: Device & { problem: string }) {
  const problems = [...new Set(splitProblems(repair.problem).map(compactKey))].sort();
  return compactKey(repair.model) && problems.length > 0 ? [deviceKey(repair), ...problems].join(',') : null;
}
