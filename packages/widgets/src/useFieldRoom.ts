import { createContext, type RefObject, useCallback, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { revealField } from './revealField';

/** Enough for an error, or for one line of chips. */
const BELOW_FIELD = 60;

/** How a field that takes the focus asks its page for room below it. */
export const RoomContext = createContext<((room?: number) => void) | null>(null);

/** Keeps the focused field in view with what is offered under it, until the operator scrolls elsewhere. */
export function useFieldRoom(scroller: RefObject<KeyboardAwareScrollViewRef | null>) {
  const [room, setRoom] = useState(BELOW_FIELD);
  const follows = useRef(false);
  const askForRoom = useCallback(
    (wanted = BELOW_FIELD) => {
      follows.current = true;
      setRoom(wanted);
      if (scroller.current) revealField(scroller.current, wanted);
    },
    [scroller],
  );
  const follow = () => follows.current && askForRoom(room);
  const events = {
    onLayout: follow,
    onContentSizeChange: follow,
    onScrollBeginDrag: () => (follows.current = false),
  };
  return { room, askForRoom, events };
}
