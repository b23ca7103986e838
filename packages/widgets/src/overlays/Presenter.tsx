import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** Shows an overlay and gives the answer that it closes with, or undefined if it was dismissed. */
type Present = <Answer>(render: (close: (answer?: Answer) => void) => ReactNode) => Promise<Answer | undefined>;

const PresentContext = createContext<Present | null>(null);

/** Holds one screen's sheets and questions, so that they leave with it. */
export function Presenter({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<{ key: number; content: ReactNode }[]>([]);
  const lastKey = useRef(0);

  const present = useCallback<Present>(
    (render) =>
      new Promise((resolve) => {
        const key = ++lastKey.current;
        const content = render((answer) => {
          setOverlays((shown) => shown.filter((overlay) => overlay.key !== key));
          resolve(answer);
        });
        Keyboard.dismiss();
        setOverlays((shown) => [...shown, { key, content }]);
      }),
    [],
  );

  return (
    <PresentContext value={present}>
      {/* A phone would otherwise add and drop these views with aria-hidden, and move all that is in them. */}
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.screen}>
        {children}
      </View>
      {overlays.map(({ key, content }, index) => (
        <View key={key} collapsable={false} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </PresentContext>
  );
}

export function usePresent() {
  const present = useContext(PresentContext);
  if (!present) throw new Error('usePresent needs a Presenter above it');
  return present;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
