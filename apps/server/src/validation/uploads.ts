import { randomUUID } from 'node:crypto';

import type { Context } from 'koa';
import { number, object, string } from 'yup';

import { BACKUP_HEADERS, LARGEST_PHOTO_BYTES, MOST_PHOTOS_A_CALL } from '@parchi/backend';

import { ApiError } from '../apiError';

import { valid } from './requests';

const NAME = /^[\da-f]{24}$/;
const MOST_NAMES_BYTES = 8_000_000;
const ID = /^[\w-]{1,64}$/;

type Request = Pick<Context, 'get'>;

const invalid = (what: string) => new ApiError('bad_request', `Missing or invalid: ${what}.`);

export const backupIdSchema = string().label('backup id').matches(ID);

const headersSchema = object({
  id: backupIdSchema.default(() => randomUUID()),
  replaces: backupIdSchema,
  phone: string().label(BACKUP_HEADERS.phone).matches(ID, { excludeEmptyString: true }).default(''),
  summary: string()
    .label(BACKUP_HEADERS.summary)
    .matches(/^([\da-f]{2}){1,128}$/),
  namesBytes: number().label(BACKUP_HEADERS.namesBytes).integer().min(0).max(MOST_NAMES_BYTES).default(0),
});

function lengthOf(request: Request) {
  const length = Number(request.get('Content-Length'));
  if (!length) throw new ApiError('length_needed', 'An upload needs a body and its Content-Length.');
  return length;
}

/** With no Content-Range, the body is the whole upload. */
export function parseRecordsPiece(request: Request) {
  const length = lengthOf(request);
  const range = request.get('Content-Range');
  const [, offset = NaN, last = NaN, totalBytes = NaN] = range
    ? (/^bytes (\d{1,15})-(\d{1,15})\/(\d{1,15})$/.exec(range) ?? []).map(Number)
    : [0, 0, length - 1, length];
  if (!(last - offset + 1 === length && last < totalBytes)) throw invalid('Content-Range');
  const given = Object.entries(BACKUP_HEADERS).map(([field, header]) => [field, request.get(header) || undefined]);
  const headers = valid(headersSchema, Object.fromEntries(given));
  if (headers.namesBytes >= totalBytes) throw invalid(BACKUP_HEADERS.namesBytes);
  return { ...headers, offset, totalBytes, resumable: range !== '' };
}

export type RecordsPiece = ReturnType<typeof parseRecordsPiece>;

function namesIn(list: unknown, most: number): string[] {
  const isName = (name: unknown) => typeof name === 'string' && NAME.test(name);
  if (!Array.isArray(list) || list.length > most || !list.every(isName)) throw invalid('photo names');
  return list;
}

export function parsePhotoNames(json: Buffer) {
  try {
    return [...new Set(namesIn(JSON.parse(json.toString()), Infinity))];
  } catch {
    throw invalid('photo names');
  }
}

export const parseWantedPhotos = (names = '') => namesIn(names.split(','), MOST_PHOTOS_A_CALL);

export interface DeclaredPhoto {
  name: string;
  sizeBytes: number;
}

export function parseDeclaredPhotos(request: Request): DeclaredPhoto[] {
  const pairs = request
    .get(BACKUP_HEADERS.photos)
    .split(',')
    .map((pair) => pair.split('='));
  const names = namesIn(
    pairs.map(([name]) => name),
    MOST_PHOTOS_A_CALL,
  );
  const sizes = pairs.map(([, size]) => Number(size));
  const fits = (size: number) => Number.isInteger(size) && size > 0 && size <= LARGEST_PHOTO_BYTES;
  if (!sizes.every(fits) || sizes.reduce((sum, size) => sum + size) !== lengthOf(request)) {
    throw invalid(BACKUP_HEADERS.photos);
  }
  return names.map((name, nth) => ({ name, sizeBytes: sizes[nth] ?? 0 }));
}
