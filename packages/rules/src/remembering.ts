const MOST_REMEMBERED = 10_000;

/** Names, models and problems repeat, so most of a large shop's text is worked out once. */
export function remembering<Result>(work: (text: string) => Result) {
  const known = new Map<string, Result>();
  return (text: string) => {
    const earlier = known.get(text);
    if (earlier !== undefined) return earlier;
    if (known.size >= MOST_REMEMBERED) known.clear();
    const result = work(text);
    known.set(text, result);
    return result;
  };
}
