import { NavigationContainer } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { formatDate } from '@parchi/rules';
import { Button, Field, HStack, ListRow, Notice, Page, Text, ThemedIcon, Touchable } from '@parchi/widgets';

import { JobList } from '../components/lists/JobList';
import { JobRow } from '../components/lists/JobRow';
import { Overview } from '../screens/Dashboard/Overview';
import { createStore } from '../store/store';

import { HomeDrawer } from './HomeDrawer';
import { RootNavigator } from './RootNavigator';
import { DRAWER_SCREENS } from './screens';

/** A module runs when it is first named. */
const STEPS = [
  () => [NavigationContainer, RootNavigator],
  () => [HomeDrawer, DRAWER_SCREENS.Dashboard.getComponent(), Page],
  () => [Button, HStack, ListRow, Notice, Text, ThemedIcon, Touchable],
  () => createStore,
  () => Field,
  () => [FlashList, JobList, JobRow, Overview, formatDate(0)],
];

/** Runs the dashboard's modules while SQLite starts on its own thread, with pauses in which its messages pass. */
export async function warmUp() {
  for (const step of STEPS) {
    await new Promise((resolve) => setTimeout(resolve));
    step();
  }
}
