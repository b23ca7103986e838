import { t } from '@parchi/rules';
import { Button, Card, Notice, Text } from '@parchi/widgets';

import { LastBackup } from '../../components/LastBackup';
import { RecoveryCode } from '../../components/RecoveryCode';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { BackupForm } from './components/BackupForm';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { data: premium } = recordsApi.usePremiumQuery();
  return (
    <Screen title={t('Backup')}>
      <Card>
        <Text>
          {t(
            'A backup holds all your jobs, photos and settings, locked with your passphrase before it leaves this phone.',
          )}
        </Text>
        <LastBackup />
      </Card>
      {premium?.active && <BackupForm />}
      {premium?.active === false && (
        <Notice text={t('New backups need Premium.')}>
          <Button label={t('See plans')} look="plain" onPress={() => navigation.navigate('Premium')} />
        </Notice>
      )}
      {premium?.grant && premium.code && <RecoveryCode code={premium.code} />}
      <Button label={t('Restore a backup')} icon="backup-restore" onPress={() => navigation.navigate('Restore')} />
    </Screen>
  );
}
