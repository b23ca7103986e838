import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { getJobsLeft, getPremium } from '@parchi/records';
import { Presenter } from '@parchi/widgets';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { foreground, freshServer, openPhone, reconnect } from './standIns';
import { Checkout } from '../../src/screens/Premium/components/Checkout';
import { followPremium, loadPlanOffers, startPayment, syncPremium } from '../../src/store/premium';
import { dropServerTask } from '../../src/store/serverTasks';

let blobs, gateway, phone;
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
  const account = jest.spyOn(require('../../src/store/server').backupStore, 'account');
  await phone.dispatch(syncPremium('everything'));
  expect([account.mock.calls, gateway.asked]).toEqual([[], []]);
});

test('a payment stays pending through a restart and a timeout, and is asked after on launch and foreground', async () => {
  await phone.dispatch(startPayment('yearly', 'qr'));
  gateway.script = ['timeout', 'pending', 'success'];
  phone = await openPhone(phone.name);
  followPremium(phone.store);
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
