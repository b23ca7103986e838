// Typed with only what the app uses of the library, which is all that the browser's twin must match.
import type { ComponentType, PropsWithChildren, Ref } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import * as controller from 'react-native-keyboard-controller';

type ScrollerProps = ScrollViewProps & { ref?: Ref<controller.KeyboardAwareScrollViewRef>; bottomOffset?: number };

export const KeyboardProvider: ComponentType<Required<PropsWithChildren>> = controller.KeyboardProvider;
export const KeyboardAwareScrollView: ComponentType<ScrollerProps> = controller.KeyboardAwareScrollView;
export const KeyboardStickyView: ComponentType<ViewProps & { offset?: { opened: number } }> =
  controller.KeyboardStickyView;

export const useKeyboardState: <Part>(pick: (keyboard: { isVisible: boolean; height: number }) => Part) => Part =
  controller.useKeyboardState;
