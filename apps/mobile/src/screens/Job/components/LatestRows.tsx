import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@parchi/rules';
import { Button, colors } from '@parchi/widgets';

/** An ordinary job's rows are all shown. */
const ORDINARY = 10;
const LATEST = 5;
const MORE = 50;

interface Props<Row> {
  label: string;
  /** Oldest first. */
  rows: Row[];
  newestOnTop?: boolean;
  children: (row: Row) => ReactNode;
}

/** Draws only the latest rows, so that a long history does not slow its job. */
export function LatestRows<Row extends { id: string }>({ label, rows, newestOnTop, children }: Props<Row>) {
  const [count, setCount] = useState(LATEST);
  const shown = rows.length > ORDINARY ? rows.slice(-count) : [...rows];
  const earlier = rows.length > shown.length && (
    <Button
      look="plain"
      label={t('Show earlier ({count})', { count: rows.length - count })}
      onPress={() => setCount(count + MORE)}
    />
  );
  return (
    <>
      {!newestOnTop && earlier}
      <View role="list" aria-label={label}>
        {(newestOnTop ? shown.reverse() : shown).map((row) => (
          <View key={row.id} role="listitem" style={styles.row}>
            {children(row)}
          </View>
        ))}
      </View>
      {newestOnTop && earlier}
    </>
  );
}

const styles = StyleSheet.create({ row: { borderTopWidth: 1, borderColor: colors.border } });
