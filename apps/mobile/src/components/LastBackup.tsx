import { formatDateTime } from '@parchi/rules';
import { Text } from '@parchi/widgets';

import { recordsApi } from '../store/recordsApi';

export function LastBackup() {
  const { data: backup } = recordsApi.useLastBackupQuery();
  if (backup === undefined) return null;
  return (
    <Text tone="secondary" kind="caption">
      {backup ? `Last backup: ${formatDateTime(backup.createdAt)}` : 'No backup yet'}
    </Text>
  );
}
