import { useState } from 'react';
import { Platform } from 'react-native';

import { t } from '@parchi/rules';

import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';

/** Hidden until asked for. Neither the keyboard nor a password manager may learn what is typed here. */
export function SecretField(field: FieldProps) {
  const [hidden, setHidden] = useState(true);
  return (
    <Field
      secureTextEntry={hidden}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      // iOS offers to keep any other hidden text in the keychain.
      textContentType="oneTimeCode"
      // Android's keyboards learn from every other kind of visible text.
      keyboardType={!hidden && Platform.OS === 'android' ? 'visible-password' : undefined}
      beside={
        <IconButton
          label={hidden ? t('Show what is typed') : t('Hide what is typed')}
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          onPress={() => setHidden(!hidden)}
        />
      }
      {...field}
    />
  );
}
