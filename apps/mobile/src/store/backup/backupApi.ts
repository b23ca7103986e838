import * as records from '@parchi/records';

import { hasBackupKey } from '../../device/backup/backupKey';
import { reads, writes } from '../endpoints';
import { recordsApi } from '../recordsApi';

export type { BackupState, Manifest } from '@parchi/records';
export { isBackupOld, roomOf } from '@parchi/records';

const hasKey = (_database: records.Database, code: string) => hasBackupKey(code);

export const backupApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    backupState: build.query(reads(records.getBackupState, 'Backups', 'Entitlement', 'Clock')),
    hasBackupKey: build.query(reads(hasKey, 'Backups')),
    absentPhotos: build.query(reads(records.countAbsentPhotos, 'Backups')),
    photoAbsence: build.query(reads(records.getPhotoAbsence, 'Backups')),
    setDailyBackup: build.mutation(writes(records.setDailyBackup, 'Backups')),
    markRoomSeen: build.mutation(writes(records.markRoomSeen, 'Backups')),
  }),
});

export const backupsChanged = () => backupApi.util.invalidateTags(['Backups']);
