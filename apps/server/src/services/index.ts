import { createLog } from '../log';
import type { ServerSettings } from '../settings';

import { createBackups } from './backups';
import { openDatabase } from './database';
import { createLedger } from './ledger';
import { createPhotoFolder } from './photoFolder';
import { createPhotos } from './photos';
import { createRecordsFolder } from './recordsFolder';
import { createSales } from './sales';

export function createServices(settings: ServerSettings) {
  const db = openDatabase(settings.dataDir);
  const ledger = createLedger(db);
  const records = createRecordsFolder(settings.dataDir, () => db.open);
  const photos = createPhotos(db, ledger, createPhotoFolder(settings.dataDir), settings.backupLimitBytes);
  return {
    settings,
    db,
    ledger,
    log: createLog(settings.logLevel),
    sales: createSales(db, settings.merchant),
    photos,
    backups: createBackups(db, ledger, records, photos, settings.backupLimitBytes),
  };
}

export type Services = ReturnType<typeof createServices>;
