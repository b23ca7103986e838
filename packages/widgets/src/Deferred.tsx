import { type ReactNode, useDeferredValue } from 'react';

/** Draws what starts out of view, or empty, just after the rest, which so appears sooner. */
export function Deferred({ unless = false, children }: { unless?: boolean; children: ReactNode }) {
  return useDeferredValue(true, unless) && children;
}
