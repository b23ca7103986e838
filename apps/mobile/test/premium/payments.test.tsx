import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { foreground, freshServer, openPhone, reconnect } from './standIns';
import { BackendError } from '@parchi/backend';
import { getJobsLeft, getPremium } from '@parchi/records';
import { Presenter } from '@parchi/widgets';

import { Checkout } from '../../src/screens/Premium/components/Checkout';
import { followPremium } from '../../src/store/premium/followPremium';
import { checkBeforeSale, loadPlanOffers, startPayment } from '../../src/store/premium/premium';
import { syncPremium } from '../../src/store/premium/premiumSync';
import { lookUpCode, switchToCode } from '../../src/store/premium/recoveryCode';
import { backupStore } from '../../src/store/server/server';
import { dropServerTask } from '../../src/store/server/serverTasks';

// Only the tests' own events set off a try.
jest.mock('../../src/store/server/backOff', () => ({ backOff: () => 600_000 }));

let blobs, gateway, phone, stopFollowing;
afterEach(() => stopFollowing?.());
beforeEach(async () => {
  ({ blobs, gateway } = freshServer());
  blobs.grant = null;
  phone = await openPhone();
});

const YEAR = { plan: 'yearly', validUntil: Date.now() + 365 * 864e5, renews: false };
const statuses = async () => (await getPremium(phone.database)).purchases.map(({ status }) => status);
const until = (check) => waitFor(check, { timeout: 20_000 });

test('NetInfo is told never to probe a host', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('a phone that never began a payment tells the server nothing', async () => {
  const account = jest.spyOn(backupStore, 'account');
  await phone.dispatch(syncPremium('everything'));
  expect([account.mock.calls, gateway.asked]).toEqual([[], []]);
});

test('a payment stays pending through a restart and a timeout, and is asked after on launch and foreground', async () => {
  await phone.dispatch(startPayment('yearly', 'qr'));
  gateway.script = ['timeout', 'pending', 'success'];
  phone = await openPhone(phone.name);
  await phone.driver.exec('UPDATE purchases SET startedAt = 0');
  stopFollowing = followPremium(phone.store);
  await until(() => expect(gateway.asked).toEqual(['TXN1']));
  foreground();
  await until(() => expect(gateway.asked).toHaveLength(2));
  expect([await statuses(), await getJobsLeft(phone.database)]).toEqual([['pending'], 50]);

  blobs.grant = YEAR;
  foreground();
  await until(async () => expect([await statuses(), await getJobsLeft(phone.database)]).toEqual([['success'], null]));
});

test('a success is not recorded until what it bought is known too', async () => {
  await phone.dispatch(startPayment('yearly', 'qr'));
  Object.assign(blobs, { grant: YEAR, fault: 500 });
  gateway.script = ['success'];
  await phone.dispatch(syncPremium('payments'));
  expect(await statuses()).toEqual(['pending']);
  blobs.fault = null;
  await phone.dispatch(syncPremium('payments'));
  expect(await getPremium(phone.database)).toMatchObject({ active: true, grant: YEAR });
});

test('a failed payment that the bank later confirms brings Premium', async () => {
  await phone.dispatch(startPayment('yearly', 'qr'));
  gateway.script = ['failed', 'success'];
  await phone.dispatch(syncPremium('payments'));
  expect(await statuses()).toEqual(['failed']);
  blobs.grant = YEAR;
  await phone.dispatch(syncPremium('payments'));
  expect([await statuses(), await getJobsLeft(phone.database)]).toEqual([['success'], null]);
});

test('a payment begun offline starts once on reconnection, unless it was cancelled', async () => {
  for (const cancelled of [true, false]) {
    gateway.online = false;
    const started = phone.dispatch(startPayment('monthly', 'qr'));
    await until(() => expect(phone.task('payment')).toEqual({ phase: 'offline', message: 'Needs internet' }));
    await phone.dispatch(startPayment('monthly', 'qr'));
    if (cancelled) phone.dispatch(dropServerTask('payment'));
    gateway.online = true;
    reconnect();
    expect([await started, phone.task('payment')]).toEqual([cancelled ? undefined : 'TXN1', undefined]);
  }
  expect(gateway.started).toHaveLength(1);
});

test('a check says that the server is out of reach, but a failure on this phone is thrown', async () => {
  await phone.dispatch(startPayment('yearly', 'qr'));
  await phone.dispatch(switchToCode({ code: 'OLD', grant: YEAR }));
  blobs.grant = YEAR;
  jest.spyOn(backupStore, 'account').mockRejectedValueOnce(new BackendError('unreachable'));
  expect(await phone.dispatch(syncPremium('everything'))).toBe(false);
  expect(phone.getState().premiumCheck.unanswered).toBe(true);

  await phone.driver.exec("CREATE TRIGGER broken BEFORE UPDATE ON entitlement BEGIN SELECT RAISE(FAIL, 'disk'); END");
  jest.spyOn(backupStore, 'account').mockRejectedValueOnce(new BackendError('unreachable'));
  await expect(phone.dispatch(syncPremium('everything'))).rejects.toThrow('disk');
});

test('looking up a code changes nothing, and a payment that the server does not know holds up no change', async () => {
  await phone.dispatch(startPayment('yearly', 'qr'));
  const before = await getPremium(phone.database);
  blobs.grant = YEAR;
  const found = await phone.dispatch(lookUpCode('OLD'));
  expect([await getPremium(phone.database), gateway.started[0].code]).toEqual([before, before.code]);

  gateway.move = gateway.status = () => Promise.reject(new BackendError('not_found'));
  await phone.dispatch(switchToCode(found));
  expect(await phone.dispatch(syncPremium('everything'))).toBe(true);
  expect(await getPremium(phone.database)).toMatchObject({ code: 'OLD', active: true });
  expect(phone.getState().premiumCheck.unknown).toEqual(['TXN1']);
});

test('nothing is sold to a shop that has paid until the server has told of its renewal', async () => {
  await phone.dispatch(switchToCode({ code: 'OLD', grant: { ...YEAR, validUntil: 1, renews: true } }));
  Object.assign(blobs, { grant: { ...YEAR, renews: true }, fault: 500 });
  const checked = phone.dispatch(checkBeforeSale());
  await until(() => expect(phone.task('payment')?.phase).toBe('offline'));
  blobs.fault = null;
  reconnect();
  expect(await checked).toMatchObject({ active: true });
});

test('the paywall lists only the apps that can complete the chosen plan, and always the QR', async () => {
  const [phonePe, bank] = [
    { id: 'a', name: 'PhonePe', takesMandates: true },
    { id: 'b', name: 'Some Bank' },
  ];
  Object.assign(gateway, { autoPay: true, apps: [phonePe, bank] });
  const [planOffers, premium] = [await phone.dispatch(loadPlanOffers()), await getPremium(phone.database)];
  render(
    <Provider store={phone.store}>
      <Presenter>
        <Checkout planOffers={planOffers} premium={premium} />
      </Presenter>
    </Provider>,
  );
  const buttons = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttons()).toEqual(['Pay with PhonePe', 'Pay by QR']);
  fireEvent.press(screen.getByText('Lifetime'));
  expect(buttons()).toEqual(['Pay with PhonePe', 'Pay with Some Bank', 'Pay by QR']);
  fireEvent.press(screen.getByText('Pay with Some Bank'));
  await until(() => expect([gateway.started.length, phone.task('payment')]).toEqual([1, undefined]));
  expect(gateway.started).toMatchObject([{ plan: 'lifetime', method: bank }]);
});
