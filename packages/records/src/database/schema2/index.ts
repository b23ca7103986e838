import type { Migration } from '../migrations';

import { BACKUP } from './backup';
import { CHECKLIST } from './checklist';
import { INTAKE } from './intake';
import { MESSAGES } from './messages';
import { MONEY } from './money';
import { PREMIUM } from './premium';
import { REGISTER } from './register';
import { SEARCH } from './search';

/** One file for each part of the product, in the order in which they run. */
export const SCHEMA_2: Migration[] = [MESSAGES, CHECKLIST, INTAKE, REGISTER, MONEY, SEARCH, PREMIUM, BACKUP];
