import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import { BackendError, type Spool } from '@parchi/backend';

const spoolFile = () => new File(Paths.cache, 'backup.spool');

export const freeBytes = async () => Paths.availableDiskSpace;

/** Also clears what a killed backup or restore left behind. */
export async function discardSpool() {
  const file = spoolFile();
  if (file.exists) file.delete();
}

export async function createSpool(): Promise<Spool> {
  await discardSpool();
  const file = spoolFile();

  async function withHandle<Result>(mode: FileMode, work: (handle: FileHandle) => Result) {
    // File and cipher calls are synchronous on a phone. This lets the progress bar draw between them.
    await new Promise((resume) => setTimeout(resume));
    const handle = file.open(mode);
    try {
      return work(handle);
    } finally {
      handle.close();
    }
  }

  return {
    async append(bytes) {
      try {
        if (!file.exists) file.create();
        await withHandle(FileMode.Append, (handle) => handle.writeBytes(bytes));
      } catch {
        throw new BackendError('phone_full');
      }
    },
    finish: async () => {},
    size: async () => file.size,
    read: (offset, length) =>
      withHandle(FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    upload: (url, headers, { signal, onBytes }) =>
      file.upload(url, {
        httpMethod: 'PUT',
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onBytes(bytesSent),
      }),
    async download(url, { signal, onBytes }) {
      // A task waits out a minute's stall on Android, where downloadFileAsync gives up after ten seconds.
      await File.createDownloadTask(url, file, {
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
      }).downloadAsync();
    },
    discard: discardSpool,
  };
}
