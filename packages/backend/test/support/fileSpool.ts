import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { get, request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { Spool } from '@parchi/backend';

const BLOCK = { highWaterMark: 1024 * 1024 };

/** Node's twin of the app's spool, for tests and benchmarks against a real server. */
export async function createFileSpool(path: string): Promise<Spool> {
  const file = await open(path, 'w+');
  const size = async () => (await file.stat()).size;
  return {
    size,
    append: async (bytes) => void (await file.write(bytes)),
    finish: async () => {},
    async read(offset, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    async upload(url, headers, { signal, onBytes }) {
      const put = request(url, { method: 'PUT', signal, headers: { ...headers, 'Content-Length': await size() } });
      const source = createReadStream(path, BLOCK);
      pipeline(source, put).catch(() => {});
      source.on('data', () => onBytes(source.bytesRead));
      const [response] = (await once(put, 'response')) as [IncomingMessage];
      return { status: response.statusCode ?? 0, body: await text(response) };
    },
    async download(url, { signal, onBytes }) {
      const [response] = (await once(get(url, { signal }), 'response')) as [IncomingMessage];
      if (response.statusCode !== 200) throw new Error(await text(response));
      const sink = createWriteStream(path, BLOCK);
      const written = pipeline(response, sink);
      response.on('data', () => onBytes(sink.bytesWritten));
      await written;
    },
    async discard() {
      await file.close();
      await rm(path);
    },
  };
}
