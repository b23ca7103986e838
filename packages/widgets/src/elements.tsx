// The two elements that most of a screen is made of, with only the props that their browser twins have too.
import type { ComponentType, ReactNode, Ref } from 'react';
import { Text, type TextProps, View, type ViewProps } from 'react-native';

type Described = Pick<ViewProps, 'id' | 'role' | Extract<keyof ViewProps, `aria-${string}`>> & { children?: ReactNode };

export interface BoxProps extends Described, Pick<ViewProps, 'style' | 'tabIndex'> {
  ref?: Ref<View>;
}

export interface PlainTextProps
  extends
    Described,
    Pick<TextProps, 'style' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  'aria-level'?: 1 | 2;
}

/** A view that only arranges its children. To hold one that is placed absolutely, it needs `position: 'relative'`. */
export const Box: ComponentType<BoxProps> = View;

/** Holds no other text element. */
export const PlainText: ComponentType<PlainTextProps> = Text;
