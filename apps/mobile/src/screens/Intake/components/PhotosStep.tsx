import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Photo, PHOTO_SLOTS, type PhotoSlot, type PhotoTarget, SLOT_LABELS, t } from '@parchi/rules';
import { Box, colors, IconButton, radius, space, Spinner, Text, ThemedIcon, Touchable } from '@parchi/widgets';

import { CameraRefused } from '../../../components/camera/CameraRefused';
import { Thumbnail, THUMBNAIL_SIZE } from '../../../components/camera/PhotoView';
import { askForCamera, type CameraPermission } from '../../../device/camera/camera';
import { useAction } from '../../../hooks/useAction';
import { removePhoto, takePhoto } from '../../../store/intake/photos';
import { useAppDispatch } from '../../../store/store';
import { useDraft, useIntake } from '../draftContext';
import { LeftItems } from '../extras/LeftItems';

const MAX_DAMAGE_PHOTOS = 20;

const slotWord = (slot: PhotoSlot) => SLOT_LABELS[slot].toLowerCase();

function EmptySlot({ slot, another, onPress }: { slot: PhotoSlot; another: boolean; onPress: () => void }) {
  const busySlot = useDraft((draft) => draft.atCamera?.slot);
  return (
    <Touchable
      aria-label={t('Take {slot} photo', { slot: slotWord(slot) })}
      disabled={busySlot !== undefined}
      onPress={onPress}
      style={styles.slot}
    >
      <Box style={styles.placeholder}>
        {busySlot === slot ? <Spinner /> : <ThemedIcon name="camera-plus-outline" size={28} />}
      </Box>
      <Text kind="strong">{another ? t('More damage') : SLOT_LABELS[slot]}</Text>
    </Touchable>
  );
}

function FilledSlot({ photo, onRetake, onRemove }: { photo: Photo; onRetake: () => void; onRemove: () => void }) {
  return (
    <Box style={styles.slot}>
      <Thumbnail photo={photo} />
      <Text kind="strong" style={styles.name}>
        {SLOT_LABELS[photo.slot]}
      </Text>
      <IconButton
        label={t('Retake {slot} photo', { slot: slotWord(photo.slot) })}
        icon="camera-retake-outline"
        onPress={onRetake}
      />
      <IconButton
        label={t('Remove {slot} photo', { slot: slotWord(photo.slot) })}
        icon="trash-can-outline"
        tone="danger"
        onPress={onRemove}
      />
    </Box>
  );
}

export function PhotosStep() {
  const { kind } = useIntake();
  const dispatch = useAppDispatch();
  const photos = useDraft((draft) => draft.photos);
  const [refused, setRefused] = useState<CameraPermission>();

  const take = useAction(
    t('This photo was not kept. The job can be saved without it.'),
    async (target: PhotoTarget) => {
      const lacking = await askForCamera();
      setRefused(lacking);
      if (!lacking) await dispatch(takePhoto(kind, target));
    },
  );

  return (
    <>
      <LeftItems />
      {refused ? (
        <CameraRefused permission={refused} meanwhile={t('Photos are optional, so you can go on without them.')} />
      ) : (
        <Text kind="caption" tone="secondary">
          {t('Optional. Photos prove the condition that the device came in.')}
        </Text>
      )}
      {PHOTO_SLOTS.flatMap((slot) => {
        const taken = photos.filter((photo) => photo.slot === slot);
        const hasRoom = taken.length < (slot === 'damage' ? MAX_DAMAGE_PHOTOS : 1);
        return [
          ...taken.map((photo) => (
            <FilledSlot
              key={photo.id}
              photo={photo}
              onRetake={() => take({ slot, replacing: photo.id })}
              onRemove={() => dispatch(removePhoto(kind, photo.id))}
            />
          )),
          hasRoom && <EmptySlot key={slot} slot={slot} another={taken.length > 0} onPress={() => take({ slot })} />,
        ];
      })}
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: space.s,
    padding: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { flexGrow: 1 },
  placeholder: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
