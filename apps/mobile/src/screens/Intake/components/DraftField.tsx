import { useContext, useState } from 'react';
import { Platform } from 'react-native';

import { INTAKE_FIELDS, type IntakeField, t, type TextField } from '@parchi/rules';
import { Field, type FieldProps } from '@parchi/widgets';

import { ShowErrorsContext, useDraftText, useIntake } from '../draftContext';

interface Props
  extends Omit<FieldProps, 'label' | 'value' | 'onChangeText'>, Partial<Pick<FieldProps, 'label' | 'onChangeText'>> {
  name: TextField;
  /** Where Return goes. Without it, Return goes to the next step. */
  then?: IntakeField;
}

/** One field of the draft. Half-typed text is no error, so an error waits until the field is left. */
export function DraftField({ name, then, ...field }: Props) {
  const { change, inputs, focus, openingField, next } = useIntake();
  const value = useDraftText(name);
  const showsErrors = useContext(ShowErrorsContext);
  const [focused, setFocused] = useState(false);
  // On a phone, focus() can arrive before the view is on screen, and then brings up no keyboard.
  const [autoFocus] = useState(() => Platform.OS !== 'web' && openingField() === name);
  const { error, warning } = INTAKE_FIELDS[name].parse(value);

  return (
    <Field
      ref={(input) => void inputs.set(name, input)}
      label={t(INTAKE_FIELDS[name].label)}
      value={value}
      onChangeText={(text) => change({ [name]: text })}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      onSubmitEditing={() => (then ? focus(then) : next())}
      error={showsErrors || (!focused && value !== '') ? error : undefined}
      warning={warning}
      autoFocus={autoFocus}
      autoCorrect={false}
      {...field}
    />
  );
}
