import { countToTell, type Database, getDashboard, getTakenToday, listJobs } from '@parchi/records';

import { recordsApi } from './recordsApi';

const ALL_JOBS = { filter: 'all', search: '' } as const;

/**
 * Gives the action that caches all that the dashboard shows, so that it is drawn once and not first with spinners.
 * One action costs a start far less than running each query through the store.
 */
export async function readDashboardAhead(database: Database) {
  const [tiles, toTell, taken, jobs] = await Promise.all([
    getDashboard(database),
    countToTell(database),
    getTakenToday(database),
    listJobs(database, { ...ALL_JOBS, before: null }),
  ]);
  return recordsApi.util.upsertQueryEntries([
    { endpointName: 'dashboard', arg: undefined, value: tiles },
    { endpointName: 'toTellCount', arg: undefined, value: toTell },
    { endpointName: 'takenToday', arg: undefined, value: taken },
    { endpointName: 'jobs', arg: ALL_JOBS, value: { pages: [jobs], pageParams: [null] } },
  ]);
}
