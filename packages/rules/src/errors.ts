import type { Instant } from './model';

const MOST_CAUSES = 4;
const MOST_FRAMES = 6;
const MOST_ENTRIES = 40;
const MOST_MESSAGE = 300;

type Thrown = Partial<Error> & { code?: unknown };

function withCauses(thrown: unknown, depth = MOST_CAUSES): Thrown[] {
  if (thrown === undefined || depth === 0) return [];
  const error: Thrown = typeof thrown === 'object' && thrown !== null ? thrown : { message: String(thrown) };
  return [error, ...withCauses(error.cause, depth - 1)];
}

/** As SQLite, Android, iOS and browsers say it. */
const STORAGE_FULL =
  /database or disk is full|SQLITE_FULL|ENOSPC|No space (was )?left|(not|n.t) enough (free )?space|is out of space|QuotaExceededError/i;

/** A refusal's own words may quote the operator, so only what caused it is asked. */
export const isStorageFull = (thrown: unknown) =>
  withCauses(thrown).some(
    ({ name, code, message }) =>
      name !== 'Refusal' && name !== 'Failure' && STORAGE_FULL.test(`${name} ${code} ${message}`),
  );

/** An error's message can quote anything that was stored or typed, so only these words of it are kept. */
const TECHNICAL_WORDS = new Set(
  `a aborted access allowed an and argument been call camera cancelled cannot check closed code column connection
  constraint corrupt could database defined denied device directory disk does end enough error exceeded exist exists
  expected failed fetch file for foreign found full function has i/o image in index input invalid is iterable json key
  left locked malformed memory missing module native network no not null object of on open or out permission properties
  property quota range read reading rejected request space sqlite statement storage such syntax table the timed timeout
  to token transaction unable undefined unexpected unique value was write`.split(/\s+/),
);

const withoutData = (message: string) =>
  message
    .slice(0, MOST_MESSAGE)
    .split(/[\s:,.()'"]+/)
    .filter(Boolean)
    .map((word) => (TECHNICAL_WORDS.has(word.toLowerCase()) ? word : '…'))
    .join(' ')
    .replace(/…( …)+/g, '…');

/** Each frame's function, line and column. Its address could name a job. */
function framesOf({ stack = '', message = '' }: Thrown) {
  const frames = stack
    .replace(message, '')
    .matchAll(/^\s*(?:at (?:async )?)?([\w$.<>]+)?(?: \(|@)?\S.*?(:\d+:\d+)\)?$/gm);
  return [...frames].slice(0, MOST_FRAMES).map(([, name = '', place]) => `  at ${name}${place}`);
}

function describeError(error: Thrown) {
  const code = typeof error.code === 'string' && /^[A-Z_]+$/.test(error.code) ? ` ${error.code}` : '';
  return [`${error.name ?? 'Error'}${code}: ${withoutData(String(error.message ?? ''))}`, ...framesOf(error)].join(
    '\n',
  );
}

/** The error log with one more entry, and without its oldest once it is full. */
export function errorLogWith(log: string, thrown: unknown, at: Instant) {
  const entry = `${new Date(at).toISOString()} ${withCauses(thrown).map(describeError).join('\ncaused by ')}`;
  return [...log.split('\n\n').filter(Boolean), entry].slice(-MOST_ENTRIES).join('\n\n');
}
