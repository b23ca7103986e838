import { type ReactNode, type Ref, useContext, useId, useImperativeHandle, useRef, useState } from 'react';
import { TextInput as NativeInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { t } from '@parchi/rules';

import { IconButton } from './Button';
import { Text } from './Text';
import { colors, radius, space, TOUCH_TARGET } from './theme';
import { RoomContext } from './useFieldRoom';

export interface Focusable {
  focus(): void;
}

export interface FieldProps extends Omit<TextInputProps, 'error' | 'label' | 'ref' | 'style'> {
  ref?: Ref<Focusable>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  warning?: string;
  /** Says that the value is right. */
  confirmation?: string;
  hint?: string;
  /** Buttons to the right of the box. */
  beside?: ReactNode;
  /** Off for a long text, which one stray tap must not wipe. */
  clearable?: boolean;
  /** The height that stays in view under the field while it has the focus. */
  roomBelow?: number;
}

export function Field(props: FieldProps) {
  const { ref, label, error, warning, confirmation, hint, beside, clearable, roomBelow, ...input } = props;
  const askForRoom = useContext(RoomContext);
  const box = useRef<NativeInput>(null);
  // Where a page makes room for the field, a browser must not first put it in the middle.
  const focus = () => (box.current as Pick<HTMLElement, 'focus'> | null)?.focus({ preventScroll: askForRoom !== null });
  useImperativeHandle(ref, () => ({ focus }));
  const remarkId = useId();
  const remark = error ?? warning ?? confirmation ?? hint;
  const tone = error ? 'danger' : warning ? 'warning' : confirmation ? 'good' : 'secondary';
  const [focused, setFocused] = useState(false);
  const floats = focused || input.value !== '';
  const showsClear = (clearable ?? !input.multiline) && input.value !== '';

  const clear = () => {
    input.onChangeText('');
    focus();
  };

  return (
    <View>
      {/* Paper's own floating label is clipped at large text sizes. */}
      <Text
        aria-hidden
        kind="note"
        tone={error ? 'danger' : 'secondary'}
        style={[styles.label, !floats && styles.unseen]}
      >
        {label}
      </Text>
      <View style={styles.row}>
        <View style={styles.box}>
          <TextInput
            mode="outlined"
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={remark ? remarkId : undefined}
            error={Boolean(error)}
            autoComplete="off"
            maxFontSizeMultiplier={2}
            // Return moves on without dropping the keyboard. A browser needs blurOnSubmit for that in a text area.
            {...(input.onSubmitEditing && {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              blurOnSubmit: !!input.multiline,
            })}
            // Paper shows a placeholder only after a delay.
            render={(native) => <NativeInput {...native} ref={box} placeholderTextColor={colors.secondary} />}
            {...input}
            placeholder={floats ? input.placeholder : label}
            onFocus={(event) => {
              setFocused(true);
              askForRoom?.(roomBelow);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={styles.input}
            contentStyle={[input.multiline && styles.lines, showsClear && styles.besideClear, input.contentStyle]}
          />
          {showsClear && (
            <IconButton
              label={t('Clear')}
              icon="close"
              tone="secondary"
              tabIndex={-1}
              onPress={clear}
              style={styles.clear}
            />
          )}
        </View>
        {beside}
      </View>
      {remark ? (
        <Text
          id={remarkId}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          kind="caption"
          tone={tone}
          style={styles.remark}
        >
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginTop: -2,
    marginBottom: -9,
    marginHorizontal: space.m,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  unseen: { opacity: 0 },
  box: { flex: 1 },
  input: { backgroundColor: colors.card },
  // Tall enough for Devanagari's marks above and below.
  lines: { lineHeight: 23 },
  // A margin, since Paper's own padding wins in a browser.
  besideClear: { marginRight: TOUCH_TARGET - space.l - space.xs },
  clear: { position: 'absolute', right: 0, top: 4 },
  remark: { paddingHorizontal: space.xs, paddingTop: 2 },
});
