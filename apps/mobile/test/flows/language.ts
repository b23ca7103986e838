import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { expectHeading, expectText, field, fill, launch, launchShop, restart, tap } from '../support/phone';

const setPhoneLanguage = (languageCode) => jest.mocked(getLocales).mockReturnValue([{ languageCode }]);

afterEach(() => setPhoneLanguage('en'));

test('a new install starts in the phone’s language, and Setup changes it without losing what is typed', async () => {
  setPhoneLanguage('hi');
  await launch();
  await fill({ 'दुकान का नाम': 'शर्मा मोबाइल' });
  await tap('English');
  expect(field('Shop name')).toHaveDisplayValue('शर्मा मोबाइल');

  await restart();
  expectHeading('Set up your shop');
});

test('a shop stays in English on a Hindi phone until Settings says otherwise, and the picker follows', async () => {
  setPhoneLanguage('hi');
  await launchShop();
  for (const name of ['Settings', /App language/, 'हिन्दी']) await tap(name);
  expectHeading('सेटिंग');

  await restart();
  expectText('नया जॉब');
  DateDialog.open.mockResolvedValue({ action: 'dismissedAction' });
  await tap('नया जॉब');
  await fill({ फ़ोन: '9123456780', नाम: 'आशा' });
  for (const name of ['आगे', 'तारीख चुनें']) await tap(name);
  if (Platform.OS === 'ios') expect(screen.getAllByLabelText('देने की तारीख').at(-1).props.locale).toBe('hi-IN');
  else expect(DateDialog.open.mock.lastCall[0].dialogButtons.negative.label).toBe('रद्द करें');
});
