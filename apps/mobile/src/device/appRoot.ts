import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics } from 'react-native-safe-area-context';

export const AppRoot: ComponentType<ViewProps> = GestureHandlerRootView;

/** Without them, the first draw would wait for the safe area to be measured. */
export const firstMetrics = initialWindowMetrics;
