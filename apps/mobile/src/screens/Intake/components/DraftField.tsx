import { useContext, useState } from 'react';

import { INTAKE_FIELDS, type IntakeField, t, type TextField } from '@parchi/rules';
import { Field, type FieldProps } from '@parchi/widgets';

import { ShowErrorsContext, useDraftText, useIntake } from '../draftContext';
import { useIntakeInput } from '../useIntakeInput';

interface Props
  extends Omit<FieldProps, 'label' | 'value' | 'onChangeText'>, Partial<Pick<FieldProps, 'label' | 'onChangeText'>> {
  name: TextField;
  /** Where Return goes. Without it, Return goes to the next step. */
  then?: IntakeField;
}

/** One field of the draft. Half-typed text is no error, so an error waits until the field is left. */
export function DraftField({ name, then, ...field }: Props) {
  const { change, focus, noteFocus, next } = useIntake();
  const value = useDraftText(name);
  const showsErrors = useContext(ShowErrorsContext);
  const input = useIntakeInput(name);
  const [focused, setFocused] = useState(input.startsFocused);
  const { error, warning } = INTAKE_FIELDS[name].parse(value);

  return (
    <Field
      {...input}
      label={t(INTAKE_FIELDS[name].label)}
      value={value}
      onChangeText={(text) => change({ [name]: text })}
      onSubmitEditing={() => (then ? focus(then) : next())}
      error={showsErrors || (!focused && value !== '') ? error : undefined}
      warning={warning}
      autoCorrect={false}
      {...field}
      onFocus={(event) => {
        setFocused(true);
        noteFocus(name);
        field.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        field.onBlur?.(event);
      }}
    />
  );
}
