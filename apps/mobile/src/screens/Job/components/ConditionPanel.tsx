import { View } from 'react-native';

import { formatDateTime, type Job, lastChangeOf, msg, PHOTO_SLOTS, SLOT_LABELS, t } from '@parchi/rules';
import { Card, HStack, Notice, Text } from '@parchi/widgets';

import { Thumbnail } from '../../../components/camera/PhotoView';

import { ChecklistSummary } from './ChecklistSummary';

const CHANGED_LATER = {
  checklist: msg('The checklist changed after intake, on {date}.'),
  photos: msg('The photos changed after intake, on {date}.'),
};

function LaterChange({ job, of }: { job: Job; of: 'checklist' | 'photos' }) {
  const at = lastChangeOf(job.log, of);
  if (at === undefined) return null;
  return <Notice tone="warning" icon="pencil-outline" text={t(CHANGED_LATER[of], { date: formatDateTime(at) })} />;
}

export function ConditionPanel({ job }: { job: Job }) {
  const photos = PHOTO_SLOTS.flatMap((slot) => job.photos.filter((photo) => photo.slot === slot));
  return (
    <Card title={t('Condition at intake')}>
      <ChecklistSummary checklist={job.checklist} />
      <LaterChange job={job} of="checklist" />
      <HStack>
        {photos.map((photo) => (
          <View key={photo.id}>
            <Thumbnail photo={photo} />
            <Text kind="caption" tone="secondary">
              {SLOT_LABELS[photo.slot]}
            </Text>
          </View>
        ))}
      </HStack>
      <LaterChange job={job} of="photos" />
    </Card>
  );
}
