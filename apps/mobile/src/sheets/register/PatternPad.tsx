import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { drawnTo, t, withDot } from '@parchi/rules';
import { colors, Text, Touchable } from '@parchi/widgets';

const CELL = 64;
const DOT = 36;
const LINE = 4;
const DOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const centreOf = (dot: number) => ({ x: (((dot - 1) % 3) + 0.5) * CELL, y: (Math.floor((dot - 1) / 3) + 0.5) * CELL });

const dotUnder = ({ x, y }: { x: number; y: number }) =>
  DOTS.find((dot) => Math.hypot(centreOf(dot).x - x, centreOf(dot).y - y) < DOT * 0.6);

function Line({ from, to }: { from: number; to: number }) {
  const [start, end] = [centreOf(from), centreOf(to)];
  const width = Math.hypot(end.x - start.x, end.y - start.y);
  const place = {
    width,
    left: (start.x + end.x - width) / 2,
    top: (start.y + end.y - LINE) / 2,
    transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
  };
  return <View style={[styles.line, place]} />;
}

function Dot({ place }: { place: number }) {
  return (
    <View style={[styles.dot, place > 0 && styles.joined]}>
      <Text kind="label" tone="onPrimary" maxFontSizeMultiplier={1.5}>
        {place > 0 ? place : ''}
      </Text>
    </View>
  );
}

function Lines({ pattern }: { pattern: string }) {
  return [...pattern.slice(1)].map((to, index) => <Line key={to} from={Number(pattern[index])} to={Number(to)} />);
}

const placeIn = (pattern: string, dot: number) => pattern.indexOf(String(dot)) + 1;

/** Each dot shows its place in the order. */
export function PatternPicture({ pattern }: { pattern: string }) {
  return (
    <View accessible role="img" aria-label={t('Pattern {dots}', { dots: [...pattern].join(' ') })} style={styles.pad}>
      <Lines pattern={pattern} />
      {DOTS.map((dot) => (
        <View key={dot} style={styles.cell}>
          <Dot place={placeIn(pattern, dot)} />
        </View>
      ))}
    </View>
  );
}

/** A stroke draws a new pattern, and taps add to the one that is there. */
export function PatternPad({ pattern, onChange }: { pattern: string; onChange: (pattern: string) => void }) {
  const stroke = useRef('');
  const reach = (point: { x: number; y: number }) => (stroke.current = drawnTo(stroke.current, dotUnder(point)));
  const drawing = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DOT / 2)
    .onBegin((point) => {
      stroke.current = '';
      reach(point);
    })
    .onUpdate((point) => reach(point).length > 1 && onChange(stroke.current));

  return (
    <GestureDetector gesture={drawing}>
      <View role="group" aria-label={t('Pattern')} collapsable={false} style={styles.pad}>
        <Lines pattern={pattern} />
        {DOTS.map((dot) => (
          // The figure is the dot's place in the stroke and not its name, so it stays outside the button.
          <View key={dot} style={styles.cell}>
            <Dot place={placeIn(pattern, dot)} />
            <Touchable
              aria-label={t('Dot {dot}', { dot })}
              aria-pressed={placeIn(pattern, dot) > 0}
              onPress={() => onChange(withDot(pattern, dot))}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  pad: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', width: 3 * CELL, userSelect: 'none' },
  cell: { ...centred, width: CELL, height: CELL },
  dot: {
    ...centred,
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  joined: { borderColor: colors.primary, backgroundColor: colors.primary },
  line: { position: 'absolute', height: LINE, backgroundColor: colors.accent },
});
