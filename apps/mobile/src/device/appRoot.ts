import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export const AppRoot: ComponentType<ViewProps> = GestureHandlerRootView;
