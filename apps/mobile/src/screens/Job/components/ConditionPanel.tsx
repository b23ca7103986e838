import { StyleSheet, View } from 'react-native';

import {
  CHECK_LABELS,
  type CheckState,
  formatDateTime,
  inState,
  type Job,
  lastChangeOf,
  msg,
  PHOTO_SLOTS,
  SLOT_LABELS,
  summariseChecklist,
  t,
} from '@parchi/rules';
import { Card, HStack, Notice, space, Text, ThemedIcon } from '@parchi/widgets';

import { Thumbnail } from '../../../components/PhotoView';
import { CHECK_LOOK } from '../../../components/statusLook';

function CheckLine({ state, items }: { state: CheckState; items: string }) {
  const look = CHECK_LOOK[state];
  return (
    <View style={styles.line}>
      <ThemedIcon name={look.icon} tone={look.tone} size={20} />
      <Text kind={state === 'faulty' ? 'label' : 'caption'} tone={state === 'faulty' ? 'danger' : 'text'}>
        {items}
      </Text>
    </View>
  );
}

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
      <Text>{summariseChecklist(job.checklist)}</Text>
      {inState(job.checklist, 'faulty').map(({ label, note }, index) => (
        <CheckLine key={index} state="faulty" items={`${label}: ${CHECK_LABELS.faulty}${note ? ` (${note})` : ''}`} />
      ))}
      {(['unchecked', 'ok'] as const).map((state) => {
        const labels = inState(job.checklist, state).map(({ label }) => label);
        return (
          labels.length > 0 && (
            <CheckLine key={state} state={state} items={`${CHECK_LABELS[state]}: ${labels.join(', ')}`} />
          )
        );
      })}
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

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.s } });
