import type { Migration } from '../database';

import { BACKUPS } from './backups';
import { PAYMENTS } from './payments';

/** One file for each part of the server, in the order in which they run. */
export const SCHEMA_2: Migration[] = [PAYMENTS, BACKUPS];
