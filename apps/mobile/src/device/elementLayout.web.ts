// Takes the place of react-native-web's useElementLayout, by way of metro.config.js. The original sets a timer for each
// view, and then measures all its ancestors for a position on the page that React Native's onLayout does not have.
import { type RefObject, useLayoutEffect } from 'react';
import type { LayoutRectangle } from 'react-native';

type OnLayout = (event: { nativeEvent: { layout: LayoutRectangle; target: Element } }) => void;

const handlers = new WeakMap<Element, OnLayout>();

const observer = new ResizeObserver((entries) => {
  for (const { target } of entries) {
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = target as HTMLElement;
    handlers.get(target)?.({ nativeEvent: { layout: { x, y, width, height }, target } });
  }
});

export default function useElementLayout(ref: RefObject<Element | null>, onLayout?: OnLayout | null) {
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element || !onLayout) return;
    if (!handlers.has(element)) observer.observe(element);
    handlers.set(element, onLayout);
  }, [ref, onLayout]);
  useLayoutEffect(() => {
    const element = ref.current;
    return () => void (element && handlers.delete(element) && observer.unobserve(element));
  }, [ref]);
}
