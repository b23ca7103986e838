import { act, fireEvent, screen } from '@testing-library/react-native';
import NativeClipboard from 'expo-clipboard/build/ExpoClipboard';
import { Linking, Platform, Share } from 'react-native';

import typedInput from '../../../../packages/rules/test/typedInput.json';
import { shopDatabase } from '../support/nativeSqlite';
import { expectText, field, fill, launchOnJob, onIos, restart, rows, tap } from '../support/phone';

const openURL = jest.mocked(Linking.openURL);

function lastLink() {
  const [, phone, text] = /^whatsapp:\/\/send\?phone=(\d+)&text=([^&#+\s]*)$/.exec(openURL.mock.lastCall[0]);
  return { phone, text: decodeURIComponent(text) };
}

const contacts = () =>
  rows("SELECT kind, detail ->> 'channel' AS channel FROM job_events WHERE kind IN ('message', 'call')");

async function send() {
  await tap('Preview message');
  await tap('Send on WhatsApp');
}

test.each(typedInput.message)('$template arrives exactly', async (row) => {
  const { template, shopName = 'Shop', customerName = 'Asha', device = 'Nokia 105', balanceInPaise = 0 } = row;
  const [brand, ...model] = device.split(' ');
  const amounts = { estimatedCost: 100_000 + balanceInPaise, advance: 100_000 };
  await launchOnJob({ name: customerName, brand, model: model.join(' '), ...amounts }, { name: shopName });
  shopDatabase()
    .prepare('UPDATE shop SET templates = ?')
    .run(JSON.stringify({ received: template }));
  await restart();
  await tap(/JOB-00001/);

  await send();

  expect(lastLink()).toEqual({ phone: '919876543210', text: row.arrives });
  expect(Share.share).not.toHaveBeenCalled();
  expect(contacts()).toEqual([{ kind: 'message', channel: 'whatsapp' }]);
});

test('an edited text with half an emoji goes to the second number', async () => {
  await launchOnJob({ messagePhone: '971501234567' });
  await tap('Preview message');
  await fill({ Message: '50% off? a=b \ud83d' });
  await tap('Send on WhatsApp');

  expect(lastLink()).toEqual({ phone: '971501234567', text: '50% off? a=b \ufffd' });
});

test('the status is stored before WhatsApp opens, and outlasts an app that never comes back', async () => {
  let statusOnOpening;
  openURL.mockImplementation(() => new Promise(() => (statusOnOpening = rows('SELECT status FROM jobs')[0].status)));
  await launchOnJob();
  await tap('WhatsApp update');
  await tap('Ready for pickup');
  await tap('Send on WhatsApp');
  await restart();

  expect(statusOnOpening).toBe('ready');
  expect(field('Ready for pickup: 1')).toBeOnTheScreen();
});

test('without WhatsApp the share sheet gets the same text', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await launchOnJob();
  await send();

  expect(Share.share).toHaveBeenCalledWith({ message: lastLink().text });
  expect(contacts()).toEqual([{ kind: 'message', channel: 'shared' }]);
});

// Android does not say whether its share sheet was dismissed.
onIos('a dismissed share sheet logs nothing and keeps the text', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Share.share).mockResolvedValue({ action: Share.dismissedAction });
  await launchOnJob();
  await tap('Preview message');
  await fill({ Message: 'Come at 5' });
  await tap('Send on WhatsApp');

  expect(contacts()).toEqual([]);
  expect(field('Message')).toHaveDisplayValue('Come at 5');
});

test('Copy and Call reach a customer without WhatsApp', async () => {
  const clipboard = jest.spyOn(NativeClipboard, 'setStringAsync').mockResolvedValue(true);
  await launchOnJob();
  await tap('Preview message');
  await tap('Copy');
  await tap('Call');

  expect(clipboard.mock.lastCall[0]).toBe(field('Message').props.value);
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  expect(openURL.mock.calls).toEqual([['tel:+919876543210']]);
  expect(contacts()).toEqual([
    { kind: 'message', channel: 'copied' },
    { kind: 'call', channel: null },
  ]);
});

test('a call that does not start is explained, and not logged', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL: tel:+919876543210'));
  await launchOnJob();
  await tap('Preview message');
  await tap('Call');

  expectText('It was cancelled, or this device cannot make calls.');
  expect(contacts()).toEqual([]);
});

test('a customer with no WhatsApp gets the same text as an SMS', async () => {
  await launchOnJob();
  shopDatabase().exec('UPDATE customers SET noWhatsApp = 1');
  await restart();
  await tap(/JOB-00001/);
  await tap('Preview message');
  await fill({ Message: 'A & B?' });
  await tap('Send SMS');

  expect(openURL.mock.calls).toEqual([[`sms:+919876543210${Platform.OS === 'ios' ? '&' : '?'}body=A%20%26%20B%3F`]]);
  expect(contacts()).toEqual([{ kind: 'message', channel: 'sms' }]);
});

test('a log that fails after WhatsApp opened says so, and is saved without a second send', async () => {
  await launchOnJob();
  shopDatabase().exec("CREATE TRIGGER broken BEFORE INSERT ON job_events BEGIN SELECT raise(ABORT, 'broken'); END");
  await send();
  expectText('WhatsApp opened, but the log was not saved');

  shopDatabase().exec('DROP TRIGGER broken');
  await tap('Save the log');
  expect(openURL).toHaveBeenCalledTimes(1);
  expect(contacts()).toEqual([{ kind: 'message', channel: 'whatsapp' }]);
});

test('Call sets no status, whatever is ticked', async () => {
  await launchOnJob();
  await tap('WhatsApp update');
  await tap('Ready for pickup');
  await tap('Call');

  expect(contacts()).toEqual([{ kind: 'call', channel: null }]);
  expect(rows('SELECT status FROM jobs')).toEqual([{ status: 'received' }]);
});

test('WhatsApp update, tapped before a new status shows, opens on that status', async () => {
  await launchOnJob();
  await tap('Change status');
  fireEvent.press(screen.getByRole('button', { name: 'Ready for pickup' }));
  await act(() => undefined);
  expect(screen.queryByText('Tell the customer: Ready for pickup')).toBeNull();
  await tap('WhatsApp update');

  expect(field('Message').props.value).toMatch(/is ready/);
});
