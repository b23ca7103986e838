import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackParams } from './routes';
import { DRAWER_SCREENS, STACK_SCREENS } from './screens';

const pathsOf = (table: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

const DASHBOARD = { name: 'Dashboard' as const, path: '' };
const AT_ROOT = { routes: [{ name: 'Home' as const, state: { routes: [DASHBOARD] } }] };

/** Addresses give the browser its back button and reload. No other app can link into the phone's. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  // Nearly every start is at the root, which needs no pattern to be built.
  getStateFromPath: (path, config) => (path === '/' ? AT_ROOT : getStateFromPath(path, config)),
  config: {
    initialRouteName: 'Home',
    screens: { Home: { screens: pathsOf(DRAWER_SCREENS) }, ...pathsOf(STACK_SCREENS) },
  },
};
