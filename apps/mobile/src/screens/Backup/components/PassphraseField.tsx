import { useState } from 'react';

import { t } from '@parchi/rules';
import { Field, type FieldProps, IconButton } from '@parchi/widgets';

export function PassphraseField(field: FieldProps) {
  const [hidden, setHidden] = useState(true);
  const eye = (
    <IconButton
      label={hidden ? t('Show what is typed') : t('Hide what is typed')}
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      onPress={() => setHidden(!hidden)}
    />
  );
  return <Field secureTextEntry={hidden} autoCapitalize="none" autoCorrect={false} beside={eye} {...field} />;
}
