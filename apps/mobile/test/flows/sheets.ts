import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { keyboard } from '../support/nativeKeyboard';
import { shopDatabase } from '../support/nativeSqlite';
import { expectHeading, expectText, field, fill, launchOnJob, rows, tap } from '../support/phone';

afterEach(() => void Object.assign(keyboard, { isVisible: false, height: 0 }));

test('a sheet stands on a keyboard that was open before it, and stays inside the window', async () => {
  await launchOnJob();
  Object.assign(keyboard, { isVisible: true, height: 300 });
  await tap('Add payment');

  let sheet = screen.getByRole('heading', { name: 'Add payment' });
  while (!StyleSheet.flatten(sheet.props.style)?.maxHeight) sheet = sheet.parent;
  const { paddingBottom, maxHeight } = StyleSheet.flatten(sheet.props.style);
  expect(paddingBottom).toBeGreaterThan(300);
  expect(maxHeight).toBeLessThan(Dimensions.get('window').height);
});

test('on a full disk a payment is not saved, stays in its sheet, and is stored once there is room', async () => {
  await launchOnJob();
  await tap('Add payment');
  await fill({ Amount: '700' });
  shopDatabase().exec(`
    CREATE TABLE filler (bytes);
    CREATE TRIGGER outgrow AFTER INSERT ON payments BEGIN INSERT INTO filler VALUES (zeroblob(100000)); END;
    PRAGMA max_page_count = 1`);

  await tap('Save payment');
  expectHeading('The payment was not saved');
  expectText(/^Storage is full/);
  await tap('OK');
  expect(field('Amount')).toHaveDisplayValue('700');

  shopDatabase().pragma('max_page_count = 100000');
  await tap('Save payment');
  expect(rows('SELECT amount FROM payments')).toEqual([{ amount: 70000 }]);
});
