import { NavigationContainer } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { Page } from '@parchi/widgets';

import { createStore } from '../store/store';

import { HomeDrawer } from './HomeDrawer';
import { RootNavigator } from './RootNavigator';
import { DRAWER_SCREENS } from './screens';

/** A module runs when it is first named. This runs the dashboard's while SQLite is still starting on its own thread. */
export const warmUp = () => [
  createStore,
  NavigationContainer,
  RootNavigator,
  HomeDrawer,
  DRAWER_SCREENS.Dashboard.getComponent(),
  Page,
  FlashList,
];
