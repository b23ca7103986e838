import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { formatDate, reworded, t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { backupApi, type BackupState, isBackupOld, roomOf } from '../../store/backup/backupApi';
import { recordsApi } from '../../store/recordsApi';
import { useAppSelector } from '../../store/store';

export const failureText = ({ message }: NonNullable<BackupState['failed']>) =>
  message
    ? t('The last backup failed. {message}', { message: reworded(message) })
    : t('The last backup did not finish.');

export function roomWarning(last: BackupState['last']) {
  if (!last || roomOf(last) === 'plenty') return null;
  return last.leftOut > 0
    ? t(
        'The backup is full. It holds every job, but {count, plural, one {# photo was} other {# photos were}} left out.',
        {
          count: last.leftOut,
        },
      )
    : t('The backup is nearly full. Once it is, the oldest photos are left out. Jobs are always backed up.');
}

/** A shop that has backed up before has no key after an upgrade from 1.0, or once the system's keychain was cleared. */
function useLacksKey(state?: BackupState) {
  const isPremium = recordsApi.usePremiumQuery().data?.active;
  const code = isPremium && state?.last && state.daily && state.code;
  return backupApi.useHasBackupKeyQuery(code || skipToken).currentData === false;
}

function warningOf(state: BackupState, lacksKey: boolean, phase?: string) {
  if (phase === 'working') return null;
  if (lacksKey && phase !== 'offline') return t('Daily backups are not running. They need your passphrase once more.');
  if (state.failed && phase !== 'offline') return failureText(state.failed);
  if (state.last && isBackupOld(state)) return t('No backup since {date}.', { date: formatDate(state.last.createdAt) });
  if (phase === 'offline') return t('The backup is waiting for the internet.');
  return state.roomIsNews ? roomWarning(state.last) : null;
}

/** Says when backups need the operator, and is otherwise not there. */
export function BackupNotice() {
  const navigation = useNavigation();
  const { data: state } = backupApi.useBackupStateQuery();
  const phase = useAppSelector(({ serverTasks }) => serverTasks.backup?.phase);
  const lacksKey = useLacksKey(state);
  const warning = state && warningOf(state, lacksKey, phase);
  if (!warning) return null;
  return (
    <Notice tone="warning" icon="cloud-alert-outline" text={warning}>
      <Button look="plain" label={t('Open Backup')} onPress={() => navigation.navigate('Backup')} />
    </Notice>
  );
}
