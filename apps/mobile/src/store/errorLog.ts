import { errorLogWith } from '@parchi/rules';

import { loadErrorLog, saveErrorLog } from '../device/storage/errorLogFile';

/** Keeps an unexpected error for the operator to share. It is a file of its own, since the database may be the fault. */
export function logError(error: unknown) {
  try {
    saveErrorLog(errorLogWith(loadErrorLog(), error, Date.now()));
  } catch {
    // With no room even for the log, the error on screen is all that can be said.
  }
}
