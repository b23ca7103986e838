import { type ComponentType, createElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Screens } from './later';

let screens: Screens | undefined;

/** A browser reads all of a script before it runs any, so these are a script of their own. */
export const fetchLaterScreens = async (): Promise<Screens> => (screens ??= await import('./laterScreens'));

export function later<Name extends keyof Screens>(name: Name) {
  function LaterScreen(props: object) {
    const [fetched, setFetched] = useState(screens);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => void fetchLaterScreens().then(setFetched, showBoundary), [showBoundary]);
    return fetched && createElement(fetched[name] as ComponentType, props);
  }
  return () => LaterScreen as Screens[Name];
}
