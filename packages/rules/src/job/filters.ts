import type { Status } from '../model';

export type JobFilter = 'all' | 'open' | 'today' | 'dues' | 'late' | 'uncollected' | 'not_returned' | Status;
