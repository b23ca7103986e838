import type * as Excel from '@cj-tech-master/excelts/browser';

import { download } from './download.web';

export const loadExcel = (): Promise<typeof Excel> => import('@cj-tech-master/excelts/browser');

/** The pieces are blobs, which a browser keeps outside the page's memory. */
export function createExportFile(name: string, mimeType: string) {
  const pieces: Blob[] = [];
  return {
    append: (bytes: Uint8Array<ArrayBuffer>): void => void pieces.push(new Blob([bytes])),
    discard: (): void => void pieces.splice(0),
    handOver: async (): Promise<void> => download(new Blob(pieces, { type: mimeType }), name),
  };
}
