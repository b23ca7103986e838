import { formatDateTime, t } from '@parchi/rules';
import { Text } from '@parchi/widgets';

import { recordsApi } from '../store/recordsApi';

export function LastBackup() {
  const { data: backup } = recordsApi.useLastBackupQuery();
  if (backup === undefined) return null;
  return (
    <Text tone="secondary" kind="caption">
      {backup ? t('Last backup: {date}', { date: formatDateTime(backup.createdAt) }) : t('No backup yet')}
    </Text>
  );
}
