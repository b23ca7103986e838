import { useState } from 'react';

import { Field, type FieldProps, IconButton } from '@parchi/widgets';

export function PassphraseField(field: FieldProps) {
  const [hidden, setHidden] = useState(true);
  const eye = (
    <IconButton
      label={hidden ? 'Show what is typed' : 'Hide what is typed'}
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      onPress={() => setHidden(!hidden)}
    />
  );
  return <Field secureTextEntry={hidden} autoCapitalize="none" autoCorrect={false} beside={eye} {...field} />;
}
