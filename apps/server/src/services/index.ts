import { createLog } from '../log';
import type { Settings } from '../settings';

import { createBackups } from './backups';
import { createBlobFolder } from './blobFolder';
import { openDatabase } from './database';
import { createLedger } from './ledger';
import { createSales } from './sales';

export function createServices(settings: Settings) {
  const db = openDatabase(settings.dataDir);
  const ledger = createLedger(db);
  return {
    settings,
    db,
    ledger,
    log: createLog(settings.logLevel),
    sales: createSales(db, settings.merchant),
    backups: createBackups(db, ledger, createBlobFolder(settings.dataDir), settings.backupLimitBytes),
  };
}

export type Services = ReturnType<typeof createServices>;
