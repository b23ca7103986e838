import { MIGRATIONS } from '../../src/database/migrations';

/** What a later release might do: add a column, fill it, and rebuild a table. */
export const WITH_TRIAL_MIGRATION = [
  ...MIGRATIONS,
  `ALTER TABLE jobs ADD COLUMN shelf TEXT NOT NULL DEFAULT '';
   UPDATE jobs SET shelf = 'Shelf ' || (key % 7);
   CREATE TABLE new_entries (
     job INTEGER NOT NULL REFERENCES jobs ON DELETE CASCADE, position INTEGER NOT NULL, state TEXT NOT NULL,
     note TEXT NOT NULL, checkedBy TEXT, PRIMARY KEY (job, position)
   ) STRICT, WITHOUT ROWID;
   INSERT INTO new_entries SELECT *, NULL FROM checklist_entries;
   DROP TABLE checklist_entries;
   ALTER TABLE new_entries RENAME TO checklist_entries;`,
];
