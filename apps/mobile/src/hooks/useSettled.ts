import { useEffect, useState } from 'react';

/** Longer than the gap between two keys of a quick typist. */
const PAUSE_MS = 250;

/** The value as it was when it last stood still. */
export function useSettled<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
