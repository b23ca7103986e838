import { BackendError, OPENING_BYTES } from '@parchi/backend';

import { parseReply, withStallTimeout } from '../../src/client/request';
import { storedBackupSchema } from '../../src/contract';

export function createMemorySpool() {
  const spool = {
    bytes: Buffer.alloc(0),
    discarded: false,
    append: async (more) => void (spool.bytes = Buffer.concat([spool.bytes, more])),
    finish: async () => {},
    size: async () => spool.bytes.length,
    read: async (offset, length) => new Uint8Array(spool.bytes.subarray(offset, offset + length)),
    discard: async () => void (spool.discarded = true),
  };
  return spool;
}

/** The backup store's stand-in: blobs in a map. Set `fault` to 'timeout' or 500. */
export function createBlobMap() {
  const listing = ({ id, createdAt, bytes }) => ({
    id,
    createdAt,
    sizeBytes: bytes.length,
    opening: bytes.toString('hex', 0, OPENING_BYTES),
  });
  const held = (code) => store.blobs.get(code) ?? [];
  const hang = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  async function reach() {
    if (store.fault === 'timeout') await withStallTimeout(1, hang);
    if (store.fault === 500) parseReply({ status: 500, body: '{"error":"server_error"}' }, storedBackupSchema);
  }
  const store = {
    blobs: new Map(),
    fault: null,
    grant: { plan: 'lifetime', validUntil: null, renews: false },
    backupLimitBytes: 8e9,
    async account(code) {
      await reach();
      const { grant, backupLimitBytes } = store;
      const premium = grant !== null && (grant.validUntil ?? Infinity) > Date.now();
      return { grant, premium, backupLimitBytes, backups: held(code).map(listing) };
    },
    async put(code, { id, replaces }, spool, { onBytes }) {
      await reach();
      if (replaces !== held(code)[0]?.id) throw new BackendError('other_backup');
      const blob = { id, createdAt: Date.now(), bytes: Buffer.from(await spool.read(0, await spool.size())) };
      store.blobs.set(code, [blob, ...held(code)].slice(0, 3));
      onBytes(blob.bytes.length);
      return listing(blob);
    },
    async get(code, id, spool, { onBytes }) {
      await reach();
      const { bytes } = held(code).find((blob) => blob.id === id);
      await spool.append(bytes);
      await spool.finish();
      onBytes(bytes.length);
    },
  };
  return store;
}

/** The payment gateway's stand-in. `script` holds the coming answers of `status`; the last one repeats. */
export function createScriptedGateway() {
  const gateway = {
    payer: null,
    script: ['pending'],
    online: true,
    autoPay: false,
    apps: [],
    started: [],
    asked: [],
    async prices() {
      if (!gateway.online) throw new BackendError('unreachable');
      const prices = Object.entries({ monthly: 9900, yearly: 79900, lifetime: 199900 });
      const offers = prices.map(([plan, price]) => ({ plan, price, autoPay: gateway.autoPay && plan !== 'lifetime' }));
      return { offers, sandbox: false };
    },
    listUpiApps: async () => gateway.apps,
    async start(plan, method) {
      if (!gateway.online) throw new BackendError('unreachable');
      const txnId = `TXN${gateway.started.push({ plan, method, code: await gateway.payer.recoveryCode() })}`;
      await gateway.payer.remember({ txnId, link: `upi://pay?tr=${txnId}` }, plan);
      return txnId;
    },
    async move(txnId, { to }) {
      gateway.started[Number(txnId.slice('TXN'.length)) - 1].code = to;
    },
    async status(txnId) {
      gateway.asked.push(txnId);
      const answer = gateway.script.length > 1 ? gateway.script.shift() : gateway.script[0];
      if (answer === 'timeout' || !gateway.online) throw new BackendError('unreachable');
      return answer;
    },
  };
  return gateway;
}
