import type { Reply } from '../client/request';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface TransferWatch {
  signal: AbortSignal;
  onBytes(soFar: number): void;
}

/**
 * A scratch file that holds one encrypted backup on its way to or from the server, so that it is never in memory.
 * A write that finds no room rejects with the `phone_full` BackendError.
 */
export interface Spool {
  append(bytes: Bytes): Promise<void>;
  /** Ends a run of appends. */
  finish(): Promise<void>;
  size(): Promise<number>;
  read(offset: number, length: number): Promise<Bytes>;
  upload(url: string, headers: Record<string, string>, watch: TransferWatch): Promise<Reply>;
  /** Rejects unless the server sends the file. */
  download(url: string, watch: TransferWatch): Promise<void>;
  discard(): Promise<void>;
}
