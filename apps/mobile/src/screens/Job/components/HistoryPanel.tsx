import { StyleSheet } from 'react-native';

import { describeLogEntry, formatDateTime, type LogEntry, t } from '@parchi/rules';
import { Box, Card, space, Text } from '@parchi/widgets';

import { LatestRows } from './LatestRows';

function LogLine({ entry }: { entry: LogEntry }) {
  const { title, detail } = describeLogEntry(entry);
  return (
    <Box style={styles.entry}>
      <Text kind="label">{title}</Text>
      <Text kind="caption" tone="muted">
        {formatDateTime(entry.at)}
      </Text>
      {detail ? (
        <Text selectable kind="caption">
          {detail}
        </Text>
      ) : null}
    </Box>
  );
}

export function HistoryPanel({ log }: { log: LogEntry[] }) {
  return (
    <Card title={t('Log')}>
      <LatestRows label={t('Log')} rows={log} newestOnTop>
        {(entry) => <LogLine entry={entry} />}
      </LatestRows>
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: space.s } });
