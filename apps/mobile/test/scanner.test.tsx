import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { Scanner } from '../src/components/Scanner';

const mockPermission = { granted: false, asked: 0 };

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-camera', () => {
  const getMethod = async () => ({ granted: mockPermission.granted });
  const requestMethod = () => (mockPermission.asked++, getMethod());
  return {
    CameraView: () => null,
    useCameraPermissions: require('expo-modules-core').createPermissionHook({ getMethod, requestMethod }),
  };
});

test('a refused camera leads to the settings, and works on return without asking again', async () => {
  const onCode = jest.fn();
  render(<Scanner title="Scan" hint="Aim" barcodeTypes={['qr']} onCode={onCode} onClose={jest.fn()} footer={null} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  mockPermission.granted = true;
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => onAppState('active'));
  expect(mockPermission.asked).toBe(1);

  fireEvent.press(screen.getByRole('button', { name: 'Torch' }));
  const camera = screen.UNSAFE_getByType(CameraView);
  expect(camera.props.enableTorch).toBe(true);
  fireEvent(camera, 'barcodeScanned', { data: 'JOB-00042' });
  expect(onCode).toHaveBeenCalledWith('JOB-00042');
});
