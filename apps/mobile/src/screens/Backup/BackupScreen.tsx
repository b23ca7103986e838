import { t } from '@parchi/rules';
import { Button, Card, Notice, Text } from '@parchi/widgets';

import { LastBackup } from '../../components/backup/LastBackup';
import { PhotosToCome } from '../../components/backup/PhotosToCome';
import { PlanEnding } from '../../components/premium/PlanEnding';
import { RecoveryCode } from '../../components/premium/RecoveryCode';
import { Screen } from '../../components/Screen';
import { usePremiumSync } from '../../hooks/usePremiumSync';
import type { ScreenProps } from '../../navigation/routes';
import { backupApi } from '../../store/backup/backupApi';
import { recordsApi } from '../../store/recordsApi';

import { BackupContents } from './components/BackupContents';
import { BackupForm } from './components/BackupForm';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { data: premium } = recordsApi.usePremiumQuery();
  const { data: state } = backupApi.useBackupStateQuery();
  usePremiumSync();
  return (
    <Screen title={t('Backup')}>
      <Card>
        <Text>
          {t(
            'A backup holds all your jobs, photos and settings, locked with your passphrase before it leaves this phone.',
          )}
        </Text>
        <LastBackup />
        {state?.last && <BackupContents last={state.last} />}
        <PhotosToCome />
      </Card>
      <PlanEnding linked />
      {premium?.active && state?.code && <BackupForm key={state.code} code={state.code} state={state} />}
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
