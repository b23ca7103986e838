import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatDateTime, type Photo, SLOT_LABELS, t } from '@parchi/rules';
import { colors, HStack, IconButton, Overlay, radius, space, Text, Touchable, usePresent } from '@parchi/widgets';

import { showFile } from '../device/files';

const nameOf = (photo: Photo) => t('{slot} photo', { slot: SLOT_LABELS[photo.slot] });

function Picture({ photo, fit }: { photo: Photo; fit: 'cover' | 'contain' }) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const shown = showFile(photo.filePath, fit === 'cover' ? THUMBNAIL_PIXELS : undefined);
    void shown.then((file) => setUri(file.uri));
    return () => void shown.then((file) => file.release());
  }, [photo.filePath, fit]);
  return uri ? (
    <Image source={{ uri }} accessibilityLabel={nameOf(photo)} resizeMode={fit} style={styles.fill} />
  ) : null;
}

function FullScreenPhoto({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  return (
    <Overlay label={nameOf(photo)} onClose={onClose}>
      <SafeAreaView style={styles.viewer}>
        <HStack style={styles.caption}>
          <Text tone="onPrimary" style={styles.fill}>
            {SLOT_LABELS[photo.slot]} · {formatDateTime(photo.takenAt)}
          </Text>
          <IconButton label={t('Close')} icon="close" tone="onPrimary" onPress={onClose} />
        </HStack>
        <Picture photo={photo} fit="contain" />
      </SafeAreaView>
    </Overlay>
  );
}

/** A small picture that opens full screen. */
export function Thumbnail({ photo }: { photo: Photo }) {
  const present = usePresent();
  return (
    <Touchable
      aria-label={t('View {name}', { name: nameOf(photo).toLowerCase() })}
      onPress={() => present((close) => <FullScreenPhoto photo={photo} onClose={close} />)}
    >
      <View style={styles.thumbnail}>
        <Picture photo={photo} fit="cover" />
      </View>
    </Touchable>
  );
}

export const THUMBNAIL_SIZE = 72;
/** The longer side of a picture that fills a thumbnail on a dense screen. */
const THUMBNAIL_PIXELS = THUMBNAIL_SIZE * 4;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: colors.viewfinder },
  caption: { paddingLeft: space.l },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.band,
  },
});
