import { createLog } from '../log';
import type { Settings } from '../settings';

import { createBackups } from './backups';
import { createBlobFolder } from './blobFolder';
import { openDatabase } from './database';
import { createLedger } from './ledger';
import { createPhotos } from './photos';
import { createSales } from './sales';

export function createServices(settings: Settings) {
  const db = openDatabase(settings.dataDir);
  const ledger = createLedger(db);
  const blobs = createBlobFolder(settings.dataDir, () => db.open);
  const photos = createPhotos(db, ledger, blobs, settings.backupLimitBytes);
  return {
    settings,
    db,
    ledger,
    log: createLog(settings.logLevel),
    sales: createSales(db, settings.merchant),
    photos,
    backups: createBackups(db, ledger, blobs, photos, settings.backupLimitBytes),
  };
}

export type Services = ReturnType<typeof createServices>;
