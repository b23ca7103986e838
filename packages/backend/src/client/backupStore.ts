import { object } from 'yup';

import {
  BACKUP_HEADERS,
  heldPhotosSchema,
  NO_BACKUP,
  receivedSchema,
  type StoredBackup,
  storedBackupSchema,
} from '../backupContract';
import { accountSchema, type AccountStatus } from '../contract';
import { BackendError } from '../errors';
import { type Bytes, joinBytes, splitByLength, totalLength } from '../format/bytes';
import type { ByteSource } from '../format/source';
import { createSpareBuffers } from '../format/spareBuffers';

import { bodyOf } from './body';
import { createPace } from './pace';
import { parseReply, request, type ServerAddress, urlOf, withStallTimeout } from './request';

export interface Upload {
  id: string;
  replaces?: string;
  phone: string;
  summary: string;
  /** The records' file, then `namesBytes` of photo names. */
  bytes: ByteSource;
  namesBytes: number;
}

export interface SealedPhoto {
  name: string;
  parts: Bytes[];
}

/** Every call carries a bounded piece, so nothing needs a scratch file and a cut costs one piece. */
export interface BackupStore {
  account(code: string, signal?: AbortSignal): Promise<AccountStatus>;
  /** How much one call should carry on the present link. */
  pieceBytes(): number;
  /** Sends the piece that starts at `offset`. Gives where the next must start, or the backup once it is whole. */
  put(code: string, upload: Upload, offset: number, signal: AbortSignal): Promise<StoredBackup | number>;
  get(code: string, id: string, range: { offset: number; length: number }, signal: AbortSignal): Promise<Bytes>;
  /** The size of each stored photo, by name. */
  listPhotos(code: string, signal: AbortSignal): Promise<Map<string, number>>;
  putPhotos(code: string, photos: SealedPhoto[], signal: AbortSignal): Promise<void>;
  /** In the order asked. A photo that the server does not have comes empty. */
  getPhotos(code: string, photos: { name: string; sizeBytes: number }[], signal: AbortSignal): Promise<Bytes[]>;
}

const BINARY = 'application/octet-stream';
const SILENCE_MS = 60_000;
const LONGEST_LIST_MS = 240_000;

export function createBackupStore(server: ServerAddress): BackupStore {
  const pace = createPace();
  const buffers = createSpareBuffers();

  function exchange(path: string, init: RequestInit & { signal: AbortSignal }, sizeBytes: number) {
    const url = urlOf(server, path);
    async function call(signal: AbortSignal) {
      const response = await fetch(url, { ...init, signal, redirect: 'error' });
      const isFile = response.ok && response.headers.get('Content-Type') === BINARY;
      return isFile
        ? { file: new Uint8Array(await response.arrayBuffer()), status: response.status, body: '' }
        : { status: response.status, body: await response.text() };
    }
    return pace.timed(sizeBytes, (allowedMs) =>
      withStallTimeout(server.stallTimeoutMs ?? SILENCE_MS + allowedMs, call, init.signal),
    );
  }

  async function download(path: string, init: RequestInit & { signal: AbortSignal }, sizeBytes: number) {
    const reply = await exchange(path, init, sizeBytes);
    if (reply.file) return reply.file;
    // This names a refusal, or a page that came in the file's place.
    parseReply(reply, object());
    throw new BackendError('unreachable');
  }

  const upload = (path: string, headers: Record<string, string>, body: Bytes, signal: AbortSignal) =>
    exchange(
      path,
      { method: 'PUT', headers: { 'Content-Type': BINARY, ...headers }, body: bodyOf(body), signal },
      body.length,
    );

  return {
    account: (code, signal) => request(server, `/accounts/${code}`, accountSchema, { signal }),
    pieceBytes: pace.pieceBytes,
    async put(code, { id, replaces = NO_BACKUP, phone, summary, bytes, namesBytes }, offset, signal) {
      const piece = await bytes.read(offset, Math.min(pace.pieceBytes(), bytes.length - offset));
      const headers = {
        'Content-Range': `bytes ${offset}-${offset + piece.length - 1}/${bytes.length}`,
        [BACKUP_HEADERS.id]: id,
        [BACKUP_HEADERS.replaces]: replaces,
        [BACKUP_HEADERS.phone]: phone,
        [BACKUP_HEADERS.summary]: summary,
        [BACKUP_HEADERS.namesBytes]: String(namesBytes),
      };
      const reply = await upload(`/backup/${code}`, headers, piece, signal);
      return reply.status === 202
        ? parseReply(reply, receivedSchema).receivedBytes
        : parseReply(reply, storedBackupSchema);
    },
    async get(code, id, { offset, length }, signal) {
      const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
      const piece = await download(`/backup/${code}?id=${encodeURIComponent(id)}`, { headers, signal }, length);
      if (piece.length !== length) throw new BackendError('damaged');
      return piece;
    },
    async listPhotos(code, signal) {
      const withLongWait = { stallTimeoutMs: LONGEST_LIST_MS, ...server };
      return new Map((await request(withLongWait, `/backup/${code}/photos`, heldPhotosSchema, { signal })).photos);
    },
    async putPhotos(code, photos, signal) {
      const headers = {
        [BACKUP_HEADERS.photos]: photos.map(({ name, parts }) => `${name}=${totalLength(parts)}`).join(),
      };
      const files = photos.flatMap(({ parts }) => parts);
      const body = joinBytes(files, buffers.take(totalLength(files)));
      parseReply(await upload(`/backup/${code}/photos`, headers, body, signal), receivedSchema);
      // Not after a failure, since the call may still be reading it.
      buffers.giveBack(body);
    },
    async getPhotos(code, photos, signal) {
      const path = `/backup/${code}/photos/${photos.map(({ name }) => name).join()}`;
      const sizeBytes = photos.reduce((total, photo) => total + photo.sizeBytes, 0);
      const files = splitByLength(await download(path, { signal }, sizeBytes));
      if (files.length !== photos.length) throw new BackendError('unreachable');
      return files;
    },
  };
}
