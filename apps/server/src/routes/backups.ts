import type { IncomingMessage } from 'node:http';

import { Router } from '@koa/router';

import { ApiError } from '../apiError';
import { limitRate } from '../middleware/limitRate';
import { limitUploads } from '../middleware/limitUploads';
import type { Services } from '../services';
import { accountOf } from '../validation/account';
import { valid } from '../validation/requests';
import { backupIdSchema, parseDeclaredPhotos, parseRecordsPiece, parseWantedPhotos } from '../validation/uploads';

const BLOCK_BYTES = 256 * 1024;

/** A refusal in mid-body must leave the connection open for its answer. */
const bodyOf = (request: IncomingMessage): AsyncIterable<Buffer> => request.iterator({ destroyOnReturn: false });

export function backupRoutes({ backups, photos }: Services) {
  const uploads = limitUploads();
  return new Router()
    .get('/accounts/:recoveryCode', limitRate(600), (ctx) => {
      ctx.body = backups.describe(accountOf(ctx.params.recoveryCode));
    })
    .put('/backup/:recoveryCode', uploads, async (ctx) => {
      const stored = await backups.store(accountOf(ctx.params.recoveryCode), parseRecordsPiece(ctx), bodyOf(ctx.req));
      [ctx.status, ctx.body] = typeof stored === 'number' ? [202, { receivedBytes: stored }] : [201, stored];
    })
    .get('/backup/:recoveryCode', async (ctx) => {
      const id = valid(backupIdSchema, ctx.query.id || undefined);
      const { handle, sizeBytes } = await backups.open(accountOf(ctx.params.recoveryCode), id);
      const [range, from = '0', to] = /^bytes=(\d+)-(\d+)?$/.exec(ctx.get('Range')) ?? [];
      const [start, end] = [Number(from), Math.min(Number(to ?? Infinity), sizeBytes - 1)];
      if (start > end) {
        await handle.close();
        throw new ApiError('damaged', 'The backup has no such bytes.');
      }
      ctx.body = handle.createReadStream({ start, end, highWaterMark: BLOCK_BYTES });
      ctx.length = end - start + 1;
      if (!range) return;
      ctx.status = 206;
      ctx.set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
    })
    .get('/backup/:recoveryCode/photos', limitRate(600), (ctx) => {
      ctx.body = { photos: photos.list(accountOf(ctx.params.recoveryCode)) };
    })
    .put('/backup/:recoveryCode/photos', uploads, async (ctx) => {
      await photos.store(accountOf(ctx.params.recoveryCode), parseDeclaredPhotos(ctx), bodyOf(ctx.req));
      [ctx.status, ctx.body] = [201, { receivedBytes: ctx.request.length }];
    })
    .get('/backup/:recoveryCode/photos/:names', async (ctx) => {
      const names = parseWantedPhotos(ctx.params.names);
      const { body, release } = await photos.gather(accountOf(ctx.params.recoveryCode), names);
      ctx.body = body;
      ctx.res.once('finish', release);
    });
}
