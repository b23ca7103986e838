import type * as Excel from '@cj-tech-master/excelts/browser';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function loadExcel(): Promise<typeof Excel> {
  /* eslint-disable @typescript-eslint/no-require-imports -- an import would run at start-up */
  require('./compressionStreams');
  return require('@cj-tech-master/excelts/browser');
  /* eslint-enable @typescript-eslint/no-require-imports */
}

/** The file stays until the next is made, because the app that it goes to reads it after our call has returned. */
export function createExportFile(name: string, mimeType: string) {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();

  return {
    append(bytes: Uint8Array<ArrayBuffer>): void {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    discard: (): void => folder.delete(),
    handOver: (): Promise<void> => shareAsync(file.uri, { mimeType, UTI: 'org.openxmlformats.spreadsheetml.sheet' }),
  };
}
