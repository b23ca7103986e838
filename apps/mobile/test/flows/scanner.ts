import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { camera, permissions } from '../support/nativeCamera';
import {
  beginIntake,
  expectHeading,
  expectText,
  field,
  fill,
  launchShop,
  returnToApp,
  settle,
  tap,
} from '../support/phone';

const viewfinder = () => screen.queryByTestId('viewfinder');

async function holdUp(data) {
  act(() => void viewfinder().props.onBarcodeScanned({ nativeEvent: { type: 'code128', data } }));
  await settle();
}

test('the IMEI scanner passes over the other codes on a box, and takes both IMEIs one frame at a time', async () => {
  await launchShop();
  await beginIntake();
  await tap('Device', 'tab');
  await tap('Scan IMEI');

  for (const code of ['8806090412345', 'R58N12ABCDE', '490154203237518', '356938035643809']) await holdUp(code);

  expect(viewfinder()).toBeNull();
  expect(field('IMEI')).toHaveDisplayValue('490154203237518');
  expect(field('Second IMEI')).toHaveDisplayValue('356938035643809');
});

test('the scanner soon stops waiting for a second IMEI', async () => {
  await launchShop();
  await beginIntake();
  await tap('Device', 'tab');
  await tap('Scan IMEI');

  await holdUp('490154203237518');
  expectText(/Looking for a second IMEI/);
  await settle();
  await settle();

  expect(viewfinder()).toBeNull();
  expect(field('IMEI')).toHaveDisplayValue('490154203237518');
});

test('the torch goes on and off, and a card’s code opens its job and frees the camera', async () => {
  await launchShop({ jobs: [{}] });
  await tap('Scan');
  await tap('Torch');
  expect(viewfinder()).toHaveProp('enableTorch', true);
  await tap('Torch off');
  expect(viewfinder()).toHaveProp('enableTorch', false);

  await holdUp('JOB-00001');

  expectHeading('JOB-00001');
  expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
});

test('a camera that stops is not blamed on the permission, and starts again with its torch', async () => {
  await launchShop();
  await tap('Scan');
  await tap('Torch');
  act(() => void viewfinder().props.onMountError({ nativeEvent: { message: 'Camera session was reset' } }));
  expectText(/Another app may be using it/);

  await tap('Try again');
  expect(viewfinder()).toHaveProp('enableTorch', true);
});

test('with the camera refused, the number can be typed', async () => {
  camera.allowed = false;
  await launchShop({ jobs: [{}] });
  await tap('Scan');
  expectText(/Allow the camera for Parchi/);
  expect(viewfinder()).toBeNull();

  await fill({ 'Job number': '1' });
  await tap('Open job');

  expectHeading('JOB-00001');
});

test('the scanner starts on return from allowing the camera in the settings, without asking again', async () => {
  camera.allowed = false;
  await launchShop();
  await tap('Scan');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.allowed = true;
  await returnToApp();

  expect(viewfinder()).toBeOnTheScreen();
  expect(permissions.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});
