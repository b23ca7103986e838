import {
  getLocale,
  type MessageKind,
  parseStoredChecklists,
  parseStoredTemplates,
  type Shop,
  type ShopDetails,
} from '@parchi/rules';

import { reading, writing } from './database/operation';
import { type Columns, firstRow, insertRows, type Session, updateRow } from './database/session';

type ShopRow = Omit<Shop, 'checklists' | 'templates'> & { checklists: string; templates: string };
type ShopChanges = Partial<ShopDetails & Pick<Shop, 'checklists' | 'language' | 'warrantyDays'>>;

export const SHOP_KEY = 1;

const SETTINGS = [
  'name',
  'phone',
  'upiId',
  'address',
  'terms',
  'jobPrefix',
  'language',
  'checklists',
  'warrantyDays',
] as const;

/** Takes only the settings, since a form may hand back a whole shop whose next job number is out of date. */
function settingsIn(changes: ShopChanges) {
  const columns: Columns = {};
  for (const name of SETTINGS) {
    const value = changes[name];
    if (value !== undefined) columns[name] = typeof value === 'object' ? JSON.stringify(value) : value;
  }
  return columns;
}

async function findShop(session: Session): Promise<Shop | null> {
  const row = await firstRow<ShopRow>(
    session,
    'SELECT id, name, phone, upiId, address, terms, jobPrefix, nextJobSeq, checklists, language, templates, warrantyDays FROM shop',
  );
  return row
    ? {
        ...row,
        checklists: parseStoredChecklists(JSON.parse(row.checklists)),
        templates: parseStoredTemplates(JSON.parse(row.templates)),
      }
    : null;
}

async function requireShop(session: Session) {
  const shop = await findShop(session);
  if (!shop) throw new Error('The shop is not set up');
  return shop;
}

export const getShop = reading(findShop);

export const setUpShop = writing(async (session, details: ShopDetails) => {
  if (await findShop(session)) return;
  await insertRows(session, 'shop', [
    {
      key: SHOP_KEY,
      id: session.newId(),
      ...settingsIn(details),
      nextJobSeq: 1,
      checklists: '{}',
      language: getLocale() === 'hi' ? 'hindi' : 'english',
      templates: '{}',
    },
  ]);
});

export const updateShop = writing(async (session, changes: ShopChanges) => {
  const settings = settingsIn(changes);
  if (Object.keys(settings).length > 0) await updateRow(session, 'shop', SHOP_KEY, settings);
});

/** A null template goes back to the language's default. */
export const setTemplate = writing(async (session, change: { kind: MessageKind; template: string | null }) => {
  const templates = { ...(await requireShop(session)).templates, [change.kind]: change.template ?? undefined };
  await updateRow(session, 'shop', SHOP_KEY, { templates: JSON.stringify(templates) });
});
