import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { formatRecoveryCode } from '@parchi/backend';
import { t } from '@parchi/rules';
import { Button, Card, Text } from '@parchi/widgets';

import { useAction } from '../../hooks/useAction';

export function RecoveryCode({ code }: { code: string }) {
  const [copied, setCopied] = useState(false);
  const shown = formatRecoveryCode(code);
  const copy = useAction(t('Not copied'), async () => setCopied(await setStringAsync(shown)));
  return (
    <Card
      title={t('Recovery code')}
      action={<Button label={copied ? t('Copied') : t('Copy')} look="plain" onPress={copy} />}
    >
      <Text selectable kind="title">
        {shown}
      </Text>
      <Text kind="caption" tone="secondary">
        {t(
          'Write it down, away from this phone, and keep it private. It is the only way to bring Premium and your backups to a new phone.',
        )}
      </Text>
    </Card>
  );
}
