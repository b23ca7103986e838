// Carries the app's changes to a message into the operator's edit of it, line by line.

const MIN_SHARED_START = 4;

function sharedStart(one: string, other: string) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length += 1;
  return length;
}

/**
 * What each old line has become, or undefined where it has gone. It is the new line that begins most like it. Failing
 * that, as after a change of language, it is the line in the same place.
 */
function successorsOf(before: string[], after: string[]) {
  const successors = new Map(before.filter((line) => after.includes(line)).map((line) => [line, line]));
  const changed = () => before.filter((line) => !successors.has(line));
  const unclaimed = () => after.filter((line) => ![...successors.values()].includes(line));

  const candidates = unclaimed();
  const pairs = changed()
    .flatMap((old) => candidates.map((line) => ({ old, line, shared: sharedStart(old, line) })))
    .filter(({ shared }) => shared >= MIN_SHARED_START)
    .sort((one, other) => other.shared - one.shared);
  for (const { old, line } of pairs) {
    if (!successors.has(old) && ![...successors.values()].includes(line)) successors.set(old, line);
  }
  if (before.length !== after.length) return successors;
  const left = unclaimed();
  for (const old of changed()) {
    const inItsPlace = left.find((line) => after.indexOf(line) === before.indexOf(old));
    if (inItsPlace) successors.set(old, inItsPlace);
  }
  return successors;
}

const linesOf = (text: string) => text.split('\n').filter((line) => line.trim() !== '');

/** The app's line that this one is, or that the operator has added words to. */
const originOf = (line: string, written: string[]) =>
  written.find((known) => known === line) ?? written.find((known) => line.startsWith(known) || line.endsWith(known));

/** Lines that the app wrote follow `after`. What the operator wrote stays, and what they deleted stays deleted. */
export function mergeEdit(before: string, after: string, edited: string) {
  if (before === after) return edited;
  const [old, fresh] = [linesOf(before), linesOf(after)];
  const successors = successorsOf(old, fresh);
  const merged = edited.split('\n').flatMap((line) => {
    const origin = originOf(line, old);
    if (origin === undefined) return [{ text: line, from: undefined }];
    const from = successors.get(origin);
    const text = line.replace(origin, () => from ?? '');
    return text.trim() === '' ? [] : [{ text, from }];
  });
  // A text that is all the operator's own gains nothing.
  if (linesOf(edited).some((line) => originOf(line, old))) {
    const continued = new Set(successors.values());
    for (const [index, line] of fresh.entries()) {
      if (continued.has(line)) continue;
      const next = merged.findIndex(({ from }) => from !== undefined && fresh.indexOf(from) > index);
      merged.splice(next < 0 ? merged.length : next, 0, { text: line, from: line });
    }
  }
  return merged.map(({ text }) => text).join('\n');
}

/** Rewrites only the operator's own words in a text. */
export function mapOwnWords(text: string, composed: string, change: (words: string) => string) {
  const written = linesOf(composed);
  return text
    .split('\n')
    .map((line) => {
      const origin = originOf(line, written);
      return origin === undefined ? change(line) : line.split(origin).map(change).join(origin);
    })
    .join('\n');
}
