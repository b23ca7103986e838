import { createContext, type ReactNode, type RefObject, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface Controls {
  /** Shows an overlay and gives the answer that it closes with, or undefined if it was dismissed. */
  present<Answer>(render: (close: (answer?: Answer) => void) => ReactNode): Promise<Answer | undefined>;
  /** Closes the top overlay in its own way, which may be to ask first. Gives false if none is open. */
  dismissTop(): boolean;
}

interface Shown {
  key: number;
  content: ReactNode;
  dismiss: RefObject<() => void>;
}

function createControls(draw: (overlays: Shown[]) => void): Controls {
  let shown: Shown[] = [];
  let lastKey = 0;
  return {
    present: (render) =>
      new Promise((resolve) => {
        const key = ++lastKey;
        const close: Parameters<typeof render>[0] = (answer) => {
          draw((shown = shown.filter((overlay) => overlay.key !== key)));
          resolve(answer);
        };
        Keyboard.dismiss();
        draw((shown = [...shown, { key, content: render(close), dismiss: { current: () => close() } }]));
      }),
    dismissTop() {
      const top = shown.at(-1);
      top?.dismiss.current();
      return top !== undefined;
    },
  };
}

const PresenterContext = createContext<Controls | null>(null);
const DismissContext = createContext<Shown['dismiss'] | null>(null);

/** Holds one screen's sheets and questions, so that they leave with it. */
export function Presenter({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Shown[]>([]);
  const [controls] = useState(() => createControls(setOverlays));

  return (
    <PresenterContext value={controls}>
      {/* A phone would otherwise add and drop these views with aria-hidden, and move all that is in them. */}
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.screen}>
        {children}
      </View>
      {overlays.map(({ key, content, dismiss }, index) => (
        <View key={key} collapsable={false} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          <DismissContext value={dismiss}>{content}</DismissContext>
        </View>
      ))}
    </PresenterContext>
  );
}

function useControls() {
  const controls = useContext(PresenterContext);
  if (!controls) throw new Error('An overlay needs a Presenter above it');
  return controls;
}

export const usePresent = () => useControls().present;
export const useDismissTop = () => useControls().dismissTop;

/** Sets what `dismissTop` does to the overlay around the caller. */
export function useOnDismiss(onDismiss: () => void) {
  const dismissRef = useContext(DismissContext);
  useEffect(() => {
    if (dismissRef) dismissRef.current = onDismiss;
  });
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
