import { StyleSheet } from 'react-native';

import type { DueReminder } from '@parchi/records';
import { amountDue, describeReminder, deviceTitle, formatMoney, type ReminderKind, t } from '@parchi/rules';
import { Box, colors, HStack, IconButton, type IconName, ListRow, Text, type Tone } from '@parchi/widgets';

import { useNow } from '../../hooks/useNow';
import { useOpenJob } from '../../hooks/useOpenJob';
import { useMessageSheet } from '../../sheets/message/useMessageSheet';

const LOOKS: Record<ReminderKind, { icon: IconName; tone: Tone }> = {
  ready: { icon: 'check-circle-outline', tone: 'good' },
  late: { icon: 'calendar-clock-outline', tone: 'danger' },
  approval: { icon: 'help-circle-outline', tone: 'warning' },
  collect: { icon: 'bell-outline', tone: 'warning' },
  payment: { icon: 'currency-inr', tone: 'danger' },
};

/** A tap opens the message, and the arrow beside it the job. */
export function ReminderRow({ reminder }: { reminder: DueReminder }) {
  const { job, kind } = reminder;
  const openMessage = useMessageSheet();
  const openJob = useOpenJob();
  const now = useNow();
  const due = amountDue(job);
  return (
    <Box style={styles.row}>
      <Box style={styles.message}>
        <ListRow {...LOOKS[kind]} onPress={() => openMessage(job.id, kind)}>
          <HStack spread>
            <Text kind="strong" numberOfLines={2}>
              {job.customerName}
            </Text>
            {due > 0 && <Text kind="label">{formatMoney(due)}</Text>}
          </HStack>
          <Text kind="caption" tone="secondary" numberOfLines={2}>
            {job.jobNumber} · {deviceTitle(job)}
          </Text>
          <Text kind="label" tone={LOOKS[kind].tone}>
            {describeReminder(reminder, now)}
          </Text>
        </ListRow>
      </Box>
      <IconButton
        label={t('Open the job of {name}', { name: job.customerName })}
        icon="chevron-right"
        onPress={() => openJob(job.id)}
        style={styles.open}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  message: { flex: 1 },
  open: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
});
