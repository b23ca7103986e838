// react-native-web gives each view and text six hooks, and a layer of its own to paint. These have neither.
import { createElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BoxProps, PlainTextProps } from './elements';

const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline?: object];

function element(tag: string, props: object, styleList: unknown[]) {
  const [className, style] = resolve(styleList);
  return createElement(tag, { ...props, className, style });
}

export const Box = (props: BoxProps) =>
  props.role === 'button'
    ? element('button', { ...props, type: 'button', disabled: props['aria-disabled'] }, [styles.box$raw, props.style])
    : element('div', props, [styles.box$raw, props.style]);

export function PlainText(props: PlainTextProps) {
  const { numberOfLines: lines, selectable, allowFontScaling: _scales, maxFontSizeMultiplier: _most, ...rest } = props;
  const cut = lines === 1 ? styles.oneLine : lines && [styles.fewLines, { WebkitLineClamp: lines }];
  const tag = props.role === 'heading' ? `h${props['aria-level']}` : 'div';
  return element(tag, { ...rest, dir: 'auto' }, [styles.text$raw, cut, props.style, selectable && styles.selectable]);
}

const bare = {
  margin: 0,
  padding: 0,
  borderWidth: 0,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  backgroundColor: 'transparent',
};

/** A `$raw` style is one class, which every other overrides. */
const styles = StyleSheet.create({
  box$raw: {
    ...bare,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    minHeight: 0,
    alignItems: 'stretch',
    alignContent: 'flex-start',
  },
  text$raw: {
    ...bare,
    display: 'inline',
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  fewLines: { overflow: 'clip', textOverflow: 'ellipsis', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  selectable: { userSelect: 'text' },
} as Record<'box$raw' | 'text$raw' | 'oneLine' | 'fewLines' | 'selectable', object>);
