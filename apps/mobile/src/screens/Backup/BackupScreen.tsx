import { Button, Notice, Card, Text } from '@parchi/widgets';

import { LastBackup } from '../../components/LastBackup';
import { RecoveryCode } from '../../components/RecoveryCode';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { BackupForm } from './components/BackupForm';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { data: premium } = recordsApi.usePremiumQuery();
  return (
    <Screen title="Backup">
      <Card>
        <Text>
          A backup holds all your jobs, photos and settings, locked with your passphrase before it leaves this phone.
        </Text>
        <LastBackup />
      </Card>
      {premium?.active && <BackupForm />}
      {premium?.active === false && (
        <Notice text="New backups need Premium.">
          <Button label="See plans" look="plain" onPress={() => navigation.navigate('Premium')} />
        </Notice>
      )}
      {premium?.grant && premium.code && <RecoveryCode code={premium.code} />}
      <Button label="Restore a backup" icon="backup-restore" onPress={() => navigation.navigate('Restore')} />
    </Screen>
  );
}
