// What is stored for a search to look in. Its lines are folded text, which has no line break to match across.

import { foldText } from '../input/text';
import { JOB_FIELDS, type SearchedFields } from '../intake/fieldValues';
import { problemWordings } from '../intake/problems';
import { remembering } from '../remembering';

import { soundOf } from './sound';

interface NameEntry {
  text: string;
  /** The sound of each word of the name, between spaces. */
  sounds: string;
}

export interface SearchEntry extends NameEntry {
  /** Between spaces, since only their beginnings and ends are searched. */
  imeis: string;
  /** What nearly every job has: the prefix and the country code, each with its number. */
  common: string;
}

const soundOfWord = remembering(soundOf);
const spaced = (words: string[]) => (words.length > 0 ? ` ${words.join(' ')} ` : '');

export const nameEntry = remembering((name): NameEntry => {
  const folded = foldText(name);
  // "R.K. D'Souza" and "R K D Souza" are both also "rkdsouza".
  const runTogether = folded.replace(/\b([a-z])\b[\s.,'-]*/g, '$1').replace(/[.,'-]/g, '');
  const words = new Set([...folded.split(/[\s.,()/-]+/), ...runTogether.split(' ')]);
  return {
    text: [...new Set([folded, runTogether])].join('\n'),
    sounds: spaced([...new Set([...words].map(soundOfWord))].filter(Boolean)),
  };
});

/** As the app shows it, without India's code. */
export const nationalNumber = (stored: string) => stored.replace(/^91(?=\d{10}$)/, '');

type Parts = Partial<SearchEntry>;

const asText = remembering((value): Parts => ({ text: foldText(value) }));
const asPhone = (phone: string): Parts => ({ text: nationalNumber(phone), common: phone });
const asImei = (imei: string): Parts => ({ imeis: spaced([/^\d+$/.test(imei) ? imei : foldText(imei)]) });

/** The searched fields that are more than plain text. */
const PARTS_BY_COLUMN: Partial<Record<keyof SearchedFields, (value: string) => Parts>> = {
  customerName: nameEntry,
  phone: asPhone,
  messagePhone: asPhone,
  imei: asImei,
  imei2: asImei,
  problem: remembering((problem) => ({ text: problemWordings(problem).map(foldText).join('\n') })),
};

export const SEARCHED_COLUMNS = JOB_FIELDS.filter(({ searched }) => searched).map(
  ({ column }) => column as keyof SearchedFields,
);

export function searchEntry(job: SearchedFields & { jobNumber: string }): SearchEntry {
  const number = job.jobNumber.toLowerCase();
  const entry = { text: number.slice(number.lastIndexOf('-') + 1), sounds: '', imeis: '', common: number };
  for (const column of SEARCHED_COLUMNS) {
    if (!job[column]) continue;
    const { text, common, sounds = '', imeis = '' } = (PARTS_BY_COLUMN[column] ?? asText)(String(job[column]));
    if (text) entry.text += `\n${text}`;
    if (common) entry.common += `\n${common}`;
    entry.sounds += sounds;
    entry.imeis += imeis;
  }
  return entry;
}
