import { type ReactNode, useDeferredValue } from 'react';

/** Draws what starts out of view just after the rest, which so appears sooner. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
