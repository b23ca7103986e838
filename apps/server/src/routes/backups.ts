import { randomUUID } from 'node:crypto';

import { Router } from '@koa/router';

import { BACKUP_ID_HEADER, REPLACES_HEADER } from '@parchi/backend';

import { ApiError } from '../apiError';
import { limitRate } from '../middleware/limitRate';
import type { Services } from '../services';
import { accountOf } from '../validation/account';
import { backupIdSchema, valid } from '../validation/requests';

const idFrom = (text: unknown) => valid(backupIdSchema, text || undefined);

export const backupRoutes = ({ backups }: Services) =>
  new Router()
    .get('/accounts/:recoveryCode', limitRate(600), (ctx) => {
      ctx.body = backups.describe(accountOf(ctx.params.recoveryCode));
    })
    .put('/backup/:recoveryCode', limitRate(60), async (ctx) => {
      const account = accountOf(ctx.params.recoveryCode);
      const sizeBytes = Number(ctx.get('Content-Length'));
      if (!sizeBytes) throw new ApiError('length_needed', 'A backup needs a body and its Content-Length.');
      const id = idFrom(ctx.get(BACKUP_ID_HEADER)) ?? randomUUID();
      ctx.body = await backups.store(account, { id, sizeBytes, replaces: idFrom(ctx.get(REPLACES_HEADER)) }, ctx.req);
      ctx.status = 201;
    })
    .get('/backup/:recoveryCode', limitRate(60), (ctx) => {
      const { stream, sizeBytes } = backups.open(accountOf(ctx.params.recoveryCode), idFrom(ctx.query.id));
      ctx.body = stream;
      ctx.length = sizeBytes;
    });
