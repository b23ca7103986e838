import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatDateTime, msg, type Photo, SLOT_LABELS, t } from '@parchi/rules';
import {
  colors,
  HStack,
  IconButton,
  Overlay,
  radius,
  space,
  Text,
  ThemedIcon,
  Touchable,
  usePresent,
} from '@parchi/widgets';

import { showFile } from '../../device/storage/files';
import { backupApi } from '../../store/backup/backupApi';
import { logError } from '../../store/errorLog';

const nameOf = (photo: Photo) => t('{slot} photo', { slot: SLOT_LABELS[photo.slot] });

function StoredPicture({ photo, fit }: { photo: Photo; fit: 'cover' | 'contain' }) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const shown = showFile(photo.filePath, fit === 'cover' ? THUMBNAIL_PIXELS : undefined).catch(logError);
    void shown.then((file) => setUri(file?.uri));
    return () => void shown.then((file) => file?.release());
  }, [photo.filePath, fit]);
  return uri ? (
    <Image source={{ uri }} accessibilityLabel={nameOf(photo)} resizeMode={fit} style={styles.fill} />
  ) : null;
}

const ABSENCES = {
  coming: { icon: 'cloud-download-outline', words: msg('Still to come') },
  lost: { icon: 'image-off-outline', words: msg('Not in the backup') },
} as const;

/** A restored photo may not be here yet, or may never have been backed up. */
function Picture({ photo, fit }: { photo: Photo; fit: 'cover' | 'contain' }) {
  const absence = backupApi.usePhotoAbsenceQuery(photo.id).currentData;
  if (absence === undefined) return null;
  if (absence === null) return <StoredPicture photo={photo} fit={fit} />;
  const tone = fit === 'contain' ? 'onPrimary' : 'secondary';
  return (
    <View style={styles.absent}>
      {fit === 'contain' && <ThemedIcon name={ABSENCES[absence].icon} tone={tone} size={48} />}
      <Text kind="caption" tone={tone} maxFontSizeMultiplier={fit === 'cover' ? 1 : undefined} style={styles.words}>
        {t(ABSENCES[absence].words)}
      </Text>
    </View>
  );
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
  absent: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.xs },
  words: { textAlign: 'center' },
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
