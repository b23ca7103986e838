import { createHmac, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';

import { createRecoveryCode } from '@parchi/backend';
import { startBackendServer } from '@parchi/server';

export const SHOP_ENV = {
  MERCHANT_UPI_ID: 'owner@invalid',
  MERCHANT_NAME: 'Sharma & Sons',
  MERCHANT_CODE: '5734',
  PRICE_MONTHLY: '99',
  PRICE_YEARLY: '799.50',
  PRICE_LIFETIME: '1,999',
  BANK_SECRET: 'a-test-secret-of-thirty-two-letters',
};
const PRICES = { monthly: 9900, yearly: 79950, lifetime: 199900 };

export const newCode = () => createRecoveryCode((bytes) => crypto.getRandomValues(bytes));

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});
export const afterTest = (cleanUp) => cleanUps.push(cleanUp);

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'parchi-server-'));
  afterTest(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A real server on a free port, closed after the test, with the calls that most tests need. */
export async function serve(settings = SHOP_ENV, start = startBackendServer) {
  const env = { PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: scratchFolder(), ...settings };
  const server = await start(env);
  afterTest(server.close);
  const http = supertest(server.url);

  function bank(event, secret = env.BANK_SECRET) {
    const body = JSON.stringify(event);
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    return http.post('/bank/callback').type('json').set('Bank-Signature', signature).send(body);
  }

  async function order(recoveryCode, plan = 'monthly') {
    const { txnId, link } = (await http.post('/payments').send({ plan, recoveryCode }).expect(201)).body;
    const paid = (paidAt = new Date()) => {
      return { txnId, event: 'paid', amount: PRICES[plan], bankReference: randomUUID(), paidAt };
    };
    return { txnId, link, paid, status: async () => (await http.get(`/payments/${txnId}`)).body.status };
  }

  async function premiumCode() {
    const code = newCode();
    await bank((await order(code)).paid()).expect(200);
    return code;
  }

  const account = async (code) => (await http.get(`/accounts/${code}`).expect(200)).body;
  return { ...server, env, http, bank, order, premiumCode, account };
}
