import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The field's label stands above its box. */
const ABOVE = 16;

/** A browser by itself shows only the field, or puts it in the middle. */
export function revealField(scroller: KeyboardAwareScrollViewRef, room: number) {
  const pane: HTMLElement = scroller.getScrollableNode();
  const field = pane.querySelector('input:focus, textarea:focus');
  if (!field) return;
  const [box, view] = [field.getBoundingClientRect(), pane.getBoundingClientRect()];
  const hiddenBelow = Math.max(0, box.bottom + room - view.bottom);
  // A field that is taller than the view shows its end, where the typing is.
  const spareAbove = Math.max(box.top - ABOVE - view.top, box.bottom - view.bottom);
  pane.scrollTop += Math.min(hiddenBelow, spareAbove);
}
