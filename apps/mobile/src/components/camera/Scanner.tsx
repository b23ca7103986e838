import { type BarcodeType, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { t } from '@parchi/rules';
import { Button, colors, IconButton, Notice, Page, radius, space, Text } from '@parchi/widgets';

import { prepareBarcodeDecoder } from '../../device/camera/barcodeDecoder';

import { CameraRefused } from './CameraRefused';

prepareBarcodeDecoder();

interface Props {
  title: string;
  hint: string;
  barcodeTypes: BarcodeType[];
  /**
   * Called again and again for the codes in view, of which Android gives only one a frame. A browser keeps the first
   * function given, so it must read no state.
   */
  onCode: (code: string) => void;
  onClose: () => void;
  /** The way to type the code instead. */
  footer: ReactNode;
}

/** Asks for the camera once. Without it, looks again whenever the operator comes back, as from the phone's settings. */
function useCamera() {
  const [permission, , recheck] = useCameraPermissions({ request: true, get: false });
  const [broken, setBroken] = useState(false);
  const refused = permission?.granted === false;
  const restart = () => setBroken(false);

  useEffect(() => {
    if (!refused && !broken) return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setBroken(false);
      void recheck();
    });
    return () => listener.remove();
  }, [refused, broken, recheck]);

  return { live: permission?.granted && !broken, refused, broken, restart, onMountError: () => setBroken(true) };
}

export function Scanner({ title, hint, barcodeTypes, onCode, onClose, footer }: Props) {
  const { live, refused, broken, restart, onMountError } = useCamera();
  const [torch, setTorch] = useState(false);

  return (
    <Page
      list
      title={title}
      leading={<IconButton label={t('Close')} icon="close" onPress={onClose} />}
      actions={
        live && (
          <IconButton
            label={torch ? t('Torch off') : t('Torch')}
            icon={torch ? 'flash-off' : 'flash'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      footer={footer}
    >
      <View style={[styles.viewfinder, live && styles.dark]}>
        {live && (
          <>
            <CameraView
              style={StyleSheet.absoluteFill}
              enableTorch={torch}
              barcodeScannerSettings={{ barcodeTypes }}
              onBarcodeScanned={({ data }) => onCode(data)}
              onMountError={onMountError}
            />
            <View style={styles.frame} />
            <Text tone="onPrimary" style={styles.hint}>
              {hint}
            </Text>
          </>
        )}
        {refused && <CameraRefused permission="camera" meanwhile={t('You can also type the number.')} />}
        {broken && (
          <Notice
            tone="warning"
            icon="camera-off-outline"
            text={t('The camera is not available. Another app may be using it. You can also type the number.')}
          >
            <Button look="plain" label={t('Try again')} onPress={restart} />
          </Notice>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', gap: space.l, padding: space.xl, overflow: 'hidden' },
  dark: { backgroundColor: colors.viewfinder },
  frame: {
    flexBasis: 240,
    flexShrink: 1,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radius.card,
    // Dims all around it, since a white outline is lost against a white card.
    boxShadow: '0 0 0 1000px rgba(0, 0, 0, 0.45)',
  },
  hint: {
    zIndex: 1,
    padding: space.s,
    textAlign: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
});
