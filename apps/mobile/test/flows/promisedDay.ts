import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { beginIntake, goBack, launchShop, rows, saveIntake, tap } from '../support/phone';

// Both pickers keep the time of day that they were opened at.
const AFTERNOON = new Date(2027, 0, 20, 15, 45).getTime();

async function pick(timestamp) {
  DateDialog.open.mockResolvedValue(timestamp ? { action: 'dateSetAction', timestamp } : { action: 'dismissedAction' });
  await tap('Pick a date');
  if (Platform.OS === 'android') return;
  if (!timestamp) return goBack();
  const calendar = screen.getAllByLabelText('Promised day').at(-1);
  act(() => calendar.props.onChange({ nativeEvent: { timestamp } }));
  await tap('Done');
}

test('the picker gives a whole day, and dismissing it afterwards changes nothing', async () => {
  await launchShop();
  await beginIntake();
  await tap('Device', 'tab');

  await pick(AFTERNOON);
  await pick(null);
  await saveIntake();

  expect(rows('SELECT promisedDay FROM jobs')).toEqual([{ promisedDay: new Date(2027, 0, 20).getTime() }]);
});
