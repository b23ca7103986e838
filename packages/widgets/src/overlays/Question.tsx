import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { Button } from '../Button';
import { paperTheme } from '../paperTheme';
import { Text } from '../Text';
import { colors, radius, space } from '../theme';

import { Overlay } from './Overlay';
import { useTapBeside } from './Scrim';

export interface Question<Choice extends string> {
  title: string;
  text?: string;
  /** Each answer's label under its id. The first is the main one. */
  choices?: Record<Choice, string>;
  destructive?: boolean;
  /** The button that chooses nothing. */
  dismiss: string;
}

export function QuestionBox<Choice extends string>(props: Question<Choice> & { close: (choice?: Choice) => void }) {
  const { title, text, destructive, dismiss, close } = props;
  const choices = Object.entries(props.choices ?? {}) as [Choice, string][];
  const tapBeside = useTapBeside(() => close());
  return (
    <Overlay label={title} onClose={() => close()}>
      <Dialog theme={paperTheme} visible onDismiss={tapBeside} style={styles.box}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} kind="title">
            {title}
          </Text>
          {text ? <Text style={styles.text}>{text}</Text> : null}
          <View style={styles.bottomUp}>
            <Button label={dismiss} onPress={() => close()} />
            {[...choices].reverse().map(([choice, label]) => (
              <Button
                key={choice}
                label={label}
                look={choice === choices[0]?.[0] ? 'filled' : 'outlined'}
                tone={destructive ? 'danger' : 'primary'}
                onPress={() => close(choice)}
              />
            ))}
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    width: '87%',
    maxWidth: 400,
    maxHeight: '90%',
    marginVertical: 0,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  scroller: { flexGrow: 0, marginTop: 0 },
  content: { gap: space.s, padding: space.l },
  // The way out stands last but takes the focus first, so that a stray Return does no harm.
  bottomUp: { flexDirection: 'column-reverse', gap: space.s },
  text: { marginBottom: space.s },
});
