import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { type ClientRequest, get, type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

import type { Spool } from '@parchi/backend';

const BLOCK_BYTES = 1024 * 1024;

/** Node's twin of the app's spool, for tests and benchmarks against a real server. */
export async function createFileSpool(path: string): Promise<Spool> {
  const file = await open(path, 'w+');
  const size = async () => (await file.stat()).size;

  // Like a phone's native upload, this reuses one buffer and leaves no garbage to collect.
  async function send(put: ClientRequest, onBytes: (soFar: number) => void) {
    const block = Buffer.alloc(BLOCK_BYTES);
    for (let sent = 0; !put.destroyed; onBytes(sent)) {
      const { bytesRead } = await file.read(block, 0, BLOCK_BYTES, sent);
      if (bytesRead === 0) return void put.end();
      await new Promise((written) => put.write(block.subarray(0, bytesRead), written));
      sent += bytesRead;
    }
  }

  return {
    size,
    append: async (bytes) => void (await file.write(bytes)),
    finish: async () => {},
    async read(offset, length) {
      const { buffer, bytesRead } = await file.read(
        new Uint8Array(Buffer.allocUnsafeSlow(length).buffer),
        0,
        length,
        offset,
      );
      return buffer.subarray(0, bytesRead);
    },
    async upload(url, headers, { signal, onBytes }) {
      const put = request(url, { method: 'PUT', signal, headers: { ...headers, 'Content-Length': await size() } });
      void send(put, onBytes).catch(() => {});
      const [response] = (await once(put, 'response')) as [IncomingMessage];
      return { status: response.statusCode ?? 0, body: await text(response) };
    },
    async download(url, { signal, onBytes }) {
      const [response] = (await once(get(url, { signal }), 'response')) as [IncomingMessage];
      if (response.statusCode !== 200) throw new Error(await text(response));
      let received = 0;
      await finished(response.on('data', (bytes: Buffer) => onBytes((received += writeSync(file.fd, bytes)))));
    },
    async discard() {
      await file.close();
      await rm(path);
    },
  };
}
