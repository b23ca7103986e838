import { StyleSheet, View } from 'react-native';

import { describeLogEntry, formatDateTime, type LogEntry } from '@parchi/rules';
import { colors, Panel, space, Words } from '@parchi/widgets';

export function HistoryPanel({ log }: { log: LogEntry[] }) {
  return (
    <Panel title="Log">
      <View role="list" aria-label="Log">
        {[...log].reverse().map((entry) => {
          const { title, detail } = describeLogEntry(entry);
          return (
            <View key={entry.id} role="listitem" style={styles.entry}>
              <Words kind="label">{title}</Words>
              <Words kind="caption" tone="muted">
                {formatDateTime(entry.at)}
              </Words>
              {detail ? (
                <Words selectable kind="caption">
                  {detail}
                </Words>
              ) : null}
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.s, borderTopWidth: 1, borderColor: colors.border },
});
