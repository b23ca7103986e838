import { StyleSheet, View } from 'react-native';

import { describeLogEntry, formatDateTime, type LogEntry, t } from '@parchi/rules';
import { Card, colors, space, Text } from '@parchi/widgets';

export function HistoryPanel({ log }: { log: LogEntry[] }) {
  return (
    <Card title={t('Log')}>
      <View role="list" aria-label={t('Log')}>
        {[...log].reverse().map((entry) => {
          const { title, detail } = describeLogEntry(entry);
          return (
            <View key={entry.id} role="listitem" style={styles.entry}>
              <Text kind="label">{title}</Text>
              <Text kind="caption" tone="muted">
                {formatDateTime(entry.at)}
              </Text>
              {detail ? (
                <Text selectable kind="caption">
                  {detail}
                </Text>
              ) : null}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.s, borderTopWidth: 1, borderColor: colors.border },
});
