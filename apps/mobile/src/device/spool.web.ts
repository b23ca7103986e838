import { BackendError, type Bytes, type Spool } from '@parchi/backend';

const NAME = 'backup.spool';

export async function freeBytes() {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

export async function discardSpool() {
  await (await navigator.storage.getDirectory()).removeEntry(NAME).catch(() => undefined);
}

const full = () => Promise.reject(new BackendError('phone_full'));

/** Unlike fetch, XMLHttpRequest reports an upload's progress. It sends a file straight from the disk. */
const upload = (file: File, ...[url, headers, { signal, onBytes }]: Parameters<Spool['upload']>) =>
  new Promise<{ status: number; body: string }>((resolve) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onBytes(loaded);
    request.onloadend = () => resolve({ status: request.status, body: request.responseText });
    signal.onabort = () => request.abort();
    request.send(file);
  });

export async function createSpool(): Promise<Spool> {
  await discardSpool();
  const handle = await (await navigator.storage.getDirectory()).getFileHandle(NAME, { create: true }).catch(full);
  const writer = await handle.createWritable().catch(full);
  const append = (bytes: Bytes) => writer.write(bytes).catch(full);
  const finish = () => writer.close().catch(full);

  return {
    append,
    finish,
    size: async () => (await handle.getFile()).size,
    read: async (offset, length) =>
      new Uint8Array(await (await handle.getFile()).slice(offset, offset + length).arrayBuffer()),
    upload: async (...call) => upload(await handle.getFile(), ...call),
    async download(url, { signal, onBytes }) {
      const { ok, body } = await fetch(url, { signal, redirect: 'error' });
      if (!ok || !body) throw new BackendError('unreachable');
      let received = 0;
      const write = (bytes: Bytes) => append(bytes).then(() => onBytes((received += bytes.length)));
      await body.pipeTo(new WritableStream({ write, close: finish }));
    },
    async discard() {
      await writer.abort().catch(() => undefined);
      await discardSpool();
    },
  };
}
