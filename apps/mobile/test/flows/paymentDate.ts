import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act } from '@testing-library/react-native';

import { expectText, field, fill, launchOnJob, onAndroid, onIos, rows, tap } from '../support/phone';

const at = (day, hour, minute) => new Date(2027, 0, day, hour, minute).getTime();
const paidAt = () => rows('SELECT paidAt FROM payments').map((payment) => payment.paidAt);
const dateButton = /Jan 2027/;

beforeEach(async () => {
  await launchOnJob();
  await tap('Add payment');
  await fill({ Amount: '700' });
});

onAndroid('one dialog asks for the day, and the next for the time', async () => {
  DateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: at(4, 12, 0) });
  TimeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp: at(4, 18, 30) });

  await tap(dateButton);
  expectText('4 Jan 2027, 6:30 pm');
  await tap('Save payment');

  expect(DateDialog.open.mock.lastCall[0].maximumDate).toBeLessThanOrEqual(Date.now());
  expect(TimeDialog.open.mock.lastCall[0].value).toBe(at(4, 12, 0));
  expect(paidAt()).toEqual([at(4, 18, 30)]);
});

onAndroid('a dismissed dialog changes nothing, and a time still to come is refused', async () => {
  DateDialog.open.mockResolvedValue({ action: 'dismissedAction' });
  await tap(dateButton);
  expect(TimeDialog.open).not.toHaveBeenCalled();
  expectText('6 Jan 2027, 12:00 pm');

  DateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: at(6, 12, 0) });
  TimeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp: at(6, 23, 0) });
  await tap(dateButton);
  await tap('Save payment');

  expectText('A payment cannot be dated in the future.');
  expect(paidAt()).toEqual([]);
});

onIos('one picker sets the day and time, in whole milliseconds', async () => {
  act(() => field('Date').props.onChange({ nativeEvent: { timestamp: at(4, 18, 30) + 0.25 } }));
  await tap('Save payment');

  expect(paidAt()).toEqual([at(4, 18, 30)]);
});
