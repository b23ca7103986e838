import { createSpool } from '@parchi/backend';

import type { Database } from '../database/database';
import { writing } from '../database/operation';
import { insertRows } from '../database/session';

import type { ShopTools } from './backUpShop';

const reserveFile = writing(async (session) => {
  const filePath = `${session.newId()}.spool`;
  await insertRows(session, 'loose_files', [{ filePath }]);
  return filePath;
});

/** Its files are loose, so hold the sweep for as long as it is read. */
export const openSpool = (database: Database, { crypto, readFile, writeFile }: ShopTools) =>
  createSpool(crypto, async (bytes) => {
    const filePath = await reserveFile(database);
    await writeFile(filePath, bytes);
    return () => readFile(filePath);
  });
