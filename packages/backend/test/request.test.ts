import { parseUpiLink } from '@parchi/backend';

import { parseReply, withStallTimeout } from '../src/client/request';
import { statusSchema } from '../src/contract';

test.each([
  [200, '\n<!DOCTYPE html><title>Hotel Wi-Fi</title>', 'sign_in_page'],
  [302, '<a href="/login">Moved</a>', 'sign_in_page'],
  [511, '', 'sign_in_page'],
  [502, '<html>Bad Gateway</html>', 'unreachable'],
  [413, '<html>Too large</html>', 'too_large'],
  [429, '{"error":"too_many_orders"}', 'too_many_orders'],
])('a reply of %i %j is named %s', (status, body, reason) => {
  expect(() => parseReply({ status, body }, statusSchema)).toThrow(expect.objectContaining({ reason }));
});

test('a failed call keeps its cause', async () => {
  const cause = new TypeError('fetch failed');
  await expect(withStallTimeout(60_000, () => Promise.reject(cause))).rejects.toMatchObject({ cause });
});

test('a call that ignores its signal is still cancelled', async () => {
  const cancel = new AbortController();
  const call = withStallTimeout(60_000, () => new Promise(() => {}), cancel.signal);
  cancel.abort();
  await expect(call).rejects.toMatchObject({ reason: 'unreachable' });
});

test('a link’s amount is read as a UPI app reads it', () => {
  expect(parseUpiLink('upi://mandate?fam=1.00&am=799.50&amrule=EXACT')).toEqual({ amount: 79950, autoPay: true });
  expect(parseUpiLink('upi://pay?am=99.00')).toEqual({ amount: 9900, autoPay: false });
});
