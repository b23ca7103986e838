import { BackendError, OPENING_BYTES, storedBackupSchema } from '@parchi/backend';

import { parseReply, withStallTimeout } from '../../src/client/request';

/** The backup store's stand-in: blobs in a map. Set `fault` to 'timeout' or 500. */
export function createBlobMap() {
  const listing = ({ bytes, ...backup }) => ({
    photoBytes: 0,
    summary: null,
    ...backup,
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
    photos: new Map(),
    fault: null,
    grant: { plan: 'lifetime', validUntil: null, renews: false },
    backupLimitBytes: 8e9,
    pieceBytes: () => 100_000,
    /** Stores a file as it is, and gives its listing. */
    add(code, bytes, facts = {}) {
      const blob = { id: 'given', createdAt: Date.now(), ...facts, bytes: Buffer.from(bytes) };
      store.blobs.set(code, [blob, ...held(code)]);
      return listing(blob);
    },
    async account(code) {
      await reach();
      const { grant, backupLimitBytes } = store;
      const premium = grant !== null && (grant.validUntil ?? Infinity) > Date.now();
      return { grant, premium, pending: false, receipts: [], backupLimitBytes, backups: held(code).map(listing) };
    },
    async put(code, { id, replaces, summary, bytes: source, namesBytes }) {
      const bytes = await source.read(0, source.length);
      await reach();
      if (held(code)[0]?.id === id) return listing(held(code)[0]);
      if (replaces !== held(code)[0]?.id) throw new BackendError('other_backup');
      const names = JSON.parse(Buffer.from(bytes.subarray(-namesBytes)).toString());
      const photoBytes = names.reduce((sum, name) => sum + store.photos.get(name).length, 0);
      return store.add(code, bytes.subarray(0, -namesBytes), { id, summary, photoBytes });
    },
    async get(code, id, { offset, length }) {
      await reach();
      const { bytes } = held(code).find((blob) => blob.id === id);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async listPhotos() {
      await reach();
      return new Map([...store.photos].map(([name, bytes]) => [name, bytes.length]));
    },
    async putPhotos(_code, photos) {
      await reach();
      for (const { name, parts } of photos) store.photos.set(name, Buffer.concat(parts));
    },
    async getPhotos(_code, photos) {
      await reach();
      return photos.map(({ name }) => new Uint8Array(store.photos.get(name) ?? []));
    },
  };
  return store;
}

/** Tools that give up at the first outage. */
export const toolsOn = (store, changes = {}) => ({
  store,
  crypto,
  signal: new AbortController().signal,
  retrying: (work) => work(),
  onProgress() {},
  ...changes,
});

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
