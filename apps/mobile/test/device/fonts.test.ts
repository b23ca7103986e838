import { loadAsync } from 'expo-font';

import { fonts } from '@parchi/widgets';

import { loadFonts } from '../../src/device/fonts';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined) }));

test('every family that the theme names is loaded, the icons’ too', async () => {
  await loadFonts();

  const [files] = loadAsync.mock.lastCall;
  expect(Object.keys(files).sort()).toEqual(Object.values(fonts).sort());
  expect(Object.values(files)).not.toContain(undefined);
});

test('a font that cannot load is not passed over', async () => {
  loadAsync.mockRejectedValueOnce(new Error('unreadable'));
  await expect(loadFonts()).rejects.toThrow('unreadable');
});
