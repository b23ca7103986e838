import { formatDateTime, t } from '@parchi/rules';
import { Text } from '@parchi/widgets';

import { backupApi } from '../../store/backup/backupApi';

export function LastBackup() {
  const backup = backupApi.useBackupStateQuery().data?.last;
  if (backup === undefined) return null;
  return (
    <Text tone="secondary" kind="caption">
      {backup ? t('Last backup: {date}', { date: formatDateTime(backup.createdAt) }) : t('No backup yet')}
    </Text>
  );
}
