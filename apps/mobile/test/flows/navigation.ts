import { getStateFromPath } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { linking } from '../../src/navigation/linking';
import { shopDatabase } from '../support/nativeSqlite';
import {
  expectHeading,
  expectText,
  field,
  fill,
  launch,
  launchOnJob,
  launchShop,
  onAndroid,
  pressAndroidBack,
  restart,
  rows,
  settle,
  tap,
} from '../support/phone';

test('a new user sets up a shop, which is there after a restart', async () => {
  await launch();
  await tap('Save');
  expectText('Enter the shop’s name.');

  await fill({ 'Shop name': 'शर्मा Mobiles', 'Shop phone': '098100 12345' });
  await tap('Save');
  await restart();

  expectHeading('शर्मा Mobiles');
  expectText('No jobs yet — create your first job card.');
  expect(rows('SELECT phone, jobPrefix FROM shop')).toEqual([{ phone: '098100 12345', jobPrefix: 'JOB' }]);
});

test('every screen opens', async () => {
  const visit = async (button, heading = button) => {
    await tap(button);
    expectHeading(heading);
  };
  await launchOnJob();
  expectHeading('JOB-00001');
  await visit('Edit intake', 'Edit JOB-00001');
  await visit('Go back', 'JOB-00001');
  await visit('Go back', 'Asha Mobiles');
  await visit('Scan', 'Scan a job card');
  await tap('Close');
  for (const name of ['Jobs', 'Customers', 'Settings']) {
    await tap('Menu');
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await settle();
    expectHeading(name);
  }
  for (const name of ['Shop details', 'Checklist', 'Premium']) {
    await visit(name);
    await tap('Go back');
  }
  await visit('Backup and restore', 'Backup');
  await visit('Restore a backup');
  await visit('Go back', 'Backup');
  await visit('Go back', 'Settings');
  await visit('Messages');
  await visit('Ready for pickup');
});

test('search finds a name in Hindi, and digits from the middle of a number', async () => {
  await launchShop({ jobs: [{ name: 'राम 🙏 कुमार', phone: '919123456780' }, {}] });

  for (const Search of ['म 🙏 कु', '34567']) {
    await fill({ Search });
    expect(screen.getAllByText(/^JOB-/).map(({ children }) => children[0])).toEqual(['JOB-00001']);
  }
});

test('records from a newer release are refused and left as they are', async () => {
  await launchShop({ jobs: [{}] });
  shopDatabase().pragma('user_version = 99');
  const before = shopDatabase().serialize();

  await restart();
  await tap('Try again');

  expectText(/saved by a newer version of Parchi/);
  expect(shopDatabase().serialize().equals(before)).toBe(true);
});

test('a dashboard that cannot be read does not stop the start, and can be tried again', async () => {
  await launchShop({ jobs: [{}] });
  shopDatabase().exec('ALTER TABLE payments RENAME TO mislaid');
  await restart();
  expectHeading('Asha Mobiles');

  shopDatabase().exec('ALTER TABLE mislaid RENAME TO payments');
  for (const retry of screen.getAllByRole('button', { name: 'Try again' })) fireEvent.press(retry);
  await settle();

  expect(screen.getByRole('button', { name: 'Open jobs: 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /JOB-00001/ })).toBeOnTheScreen();
});

test('the root address leads where the table of screens says', () => {
  expect(linking.getStateFromPath('/', linking.config)).toEqual(getStateFromPath('/', linking.config));
});

async function askOverSheet() {
  await launchOnJob();
  await tap('WhatsApp update');
  await tap('Delivered');
  await tap('Send on WhatsApp');
}

test('a screen reader finds only the topmost sheet or question', async () => {
  await askOverSheet();

  expect(screen.getByRole('heading')).toHaveTextContent('Deliver JOB-00001');
});

onAndroid('the back button closes a question, then its sheet, then the screen, then the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await askOverSheet();

  for (const heading of ['WhatsApp update', 'JOB-00001', 'Asha Mobiles']) {
    await pressAndroidBack();
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(heading);
  }
  expect(exit).not.toHaveBeenCalled();
  await pressAndroidBack();
  expect(exit).toHaveBeenCalled();
  expect(rows('SELECT status FROM jobs')).toEqual([{ status: 'received' }]);
});

onAndroid('the back button asks before it drops a correction', async () => {
  await launchOnJob();
  await tap('Edit intake');
  await fill({ Name: 'Ravi K' });

  await pressAndroidBack();
  await tap('Keep editing');

  expect(field('Name')).toHaveDisplayValue('Ravi K');
});

test('the second half of a double tap presses nothing else, and a later tap does', async () => {
  const tapAt = async (name, timestamp) => {
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 200, pageY: 700, timestamp } });
    await settle();
  };
  await launchOnJob();
  await tapAt('Add payment', 1000);
  await tapAt('Close', 1200);
  expectHeading('Add payment');
  await tapAt('Close', 2000);
  expect(screen.queryByRole('button', { name: 'Save payment' })).toBeNull();
});
