import { type ReactNode, type Ref, useContext, useId, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { t } from '@parchi/rules';

import { inBrowser, paintedApart } from './browserStyles';
import { IconButton } from './Button';
import { Box } from './elements';
import { Text } from './Text';
import { colors, fonts, radius, space, TOUCH_TARGET } from './theme';
import { RoomContext } from './useFieldRoom';

export interface Focusable {
  focus(): void;
}

export interface FieldProps extends Omit<TextInputProps, 'style'> {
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
  /** It is given the focus as it appears, and so need not be drawn first without it. */
  startsFocused?: boolean;
}

/** Drawn here, since Paper's input clips its label at large text sizes, and is slow at every key. */
export function Field({ ref, startsFocused = false, ...props }: FieldProps) {
  const { label, error, warning, confirmation, hint, beside, clearable, roomBelow, ...input } = props;
  const askForRoom = useContext(RoomContext);
  const box = useRef<TextInput>(null);
  // Where a page makes room for the field, a browser must not first put it in the middle.
  const focus = () => (box.current as Pick<HTMLElement, 'focus'> | null)?.focus({ preventScroll: askForRoom !== null });
  useImperativeHandle(ref, () => ({ focus }));
  const remarkId = useId();
  const remark = error ?? warning ?? confirmation ?? hint;
  const tone = error ? 'danger' : warning ? 'warning' : confirmation ? 'good' : 'secondary';
  const [focused, setFocused] = useState(startsFocused);
  const floats = focused || input.value !== '';
  const showsClear = (clearable ?? !input.multiline) && input.value !== '';

  const clear = () => {
    input.onChangeText('');
    focus();
  };

  return (
    <Box style={styles.field}>
      <Text
        aria-hidden
        kind="note"
        tone={error ? 'danger' : 'secondary'}
        style={[styles.label, !floats && styles.unseen]}
      >
        {label}
      </Text>
      <Box style={styles.row}>
        <Box style={styles.box}>
          <Box style={[styles.outline, focused && styles.focused, Boolean(error) && styles.wrong]} />
          <TextInput
            ref={box}
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={remark ? remarkId : undefined}
            autoComplete="off"
            maxFontSizeMultiplier={2}
            // Return moves on without dropping the keyboard. A browser needs blurOnSubmit for that in a text area.
            {...(input.onSubmitEditing && {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              blurOnSubmit: !!input.multiline,
            })}
            placeholderTextColor={colors.secondary}
            cursorColor={colors.primary}
            selectionColor={colors.accent}
            underlineColorAndroid="transparent"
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
            style={[styles.input, input.multiline ? styles.lines : styles.line, showsClear && styles.besideClear]}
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
        </Box>
        {beside}
      </Box>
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
    </Box>
  );
}

const styles = StyleSheet.create({
  field: paintedApart,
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
  box: { flex: 1, position: 'relative', ...inBrowser({ display: 'block' }) },
  // A key then lays out its own line, and not the page around it.
  line: inBrowser({ contain: 'strict' }),
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  wrong: { borderWidth: 2, borderColor: colors.danger },
  input: {
    // A browser would otherwise draw the outline over the text, and one of its own around it.
    position: 'relative',
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...inBrowser({ display: 'block', width: '100%' }),
    minHeight: 56,
    paddingHorizontal: space.l,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  // Tall enough for Devanagari's marks above and below.
  lines: { lineHeight: 23, paddingVertical: 14, textAlignVertical: 'top' },
  besideClear: { paddingRight: TOUCH_TARGET - space.xs },
  clear: { position: 'absolute', right: 0, top: 4 },
  remark: { paddingHorizontal: space.xs, paddingTop: 2 },
});
