import { Fragment, type ReactNode, useSyncExternalStore } from 'react';

import { getLocale } from '@parchi/rules';

import { followLanguage } from '../store/language';

/** Mounts its children anew when the language changes, since components remember their words. */
export function InLanguage({ children }: { children: ReactNode }) {
  return <Fragment key={useSyncExternalStore(followLanguage, getLocale)}>{children}</Fragment>;
}
