import { useEffect } from 'react';

import { formatSize } from '@parchi/backend';
import { t } from '@parchi/rules';
import { Notice, Text } from '@parchi/widgets';

import { roomWarning } from '../../../components/backup/BackupNotice';
import { useMutation } from '../../../hooks/useMutation';
import { backupApi, type BackupState, roomOf } from '../../../store/backup/backupApi';
import { logError } from '../../../store/errorLog';

/** How large the last backup is, and what it lacks. */
export function BackupContents({ last }: { last: NonNullable<BackupState['last']> }) {
  const { sizeBytes, limitBytes, missing } = last;
  const markSeen = useMutation(backupApi.endpoints.markRoomSeen);
  const room = roomOf(last);
  const warning = roomWarning(last);
  useEffect(() => void markSeen(room).catch(logError), [markSeen, room]);

  return (
    <>
      {limitBytes !== null && (
        <Text tone="secondary" kind="caption">
          {t('{used} of {limit} used', { used: formatSize(sizeBytes), limit: formatSize(limitBytes) })}
        </Text>
      )}
      {warning && <Notice tone="warning" text={warning} />}
      {missing > 0 && (
        <Notice
          tone="warning"
          text={t(
            '{missing, plural, one {# photo is} other {# photos are}} missing from this phone, and so not in the backup.',
            { missing },
          )}
        />
      )}
    </>
  );
}
