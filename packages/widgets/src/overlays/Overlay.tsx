import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen. It is no native modal, since iOS cannot open a share sheet or a camera while one is closing. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      listener.remove();
      Keyboard.dismiss();
    };
  }, []);
  return (
    <View aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
