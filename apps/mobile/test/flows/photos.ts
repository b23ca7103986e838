import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { bitmaps, camera, imagePicker, readPicture } from '../support/nativeCamera';
import {
  beginIntake,
  chooseFromMenu,
  expectHeading,
  expectText,
  field,
  filesIn,
  launchShop,
  onAndroid,
  restart,
  rows,
  saveIntake,
  tap,
} from '../support/phone';

const shown = (label) => field(label).props.source.uri;
const allFiles = () =>
  [...filesIn(Paths.document), ...filesIn(Paths.cache)].filter((uri) => !/\/(errors\.log|language)$/.test(uri));

beforeEach(async () => {
  await launchShop();
  await beginIntake();
});

test('a photo is shrunk, loses its location, and leaves no copy in the cache or in memory', async () => {
  const sizes = { front: [3000, 4000, 1200, 1600], back: [4000, 2000, 1600, 800], screen: [640, 480, 640, 480] };
  for (const [slot, [width, height, keptWidth, keptHeight]] of Object.entries(sizes)) {
    camera.shoot = async () => ({ width, height });
    await tap(`Take ${slot} photo`);
    const kept = readPicture(shown(new RegExp(`^${slot} photo`, 'i')));
    expect(kept).toEqual({ width: keptWidth, height: keptHeight, format: 'jpeg' });
  }
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(bitmaps.held).toBe(0);
});

test('a photo is found after an update has moved the document directory', async () => {
  await tap('Take front photo');
  await saveIntake();
  const [{ filePath }] = rows('SELECT filePath FROM photos');
  expect(filePath).toMatch(/^photos\/\w{20}\.jpg$/);

  const moved = new Directory('file:///mock/updated');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(moved);
  const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  await restart();
  await tap(/JOB-00001/);
  await tap('View front photo');
  documents.mockRestore();

  const { uri } = screen.getAllByLabelText('Front photo').at(-1).props.source;
  expect(uri).toBe(`file:///mock/updated/${filePath}`);
  expect(readPicture(uri).height).toBe(1600);
});

test('backing out of the camera, retaking, removing and discarding leave no file behind', async () => {
  await tap('Take front photo');
  const first = shown('Front photo');
  await tap('Retake front photo');
  expect(allFiles()).toEqual([shown('Front photo')]);
  expect(allFiles()).not.toContain(first);

  await tap('Take damage photo');
  await tap('Remove damage photo');
  camera.shoot = async () => null;
  await tap('Retake front photo');
  expect(allFiles()).toEqual([shown('Front photo')]);

  await tap('Discard draft');
  await tap('Discard');
  expect(allFiles()).toEqual([]);
});

test('Delete job deletes its photos', async () => {
  await tap('Take front photo');
  await saveIntake();
  expect(allFiles()).toHaveLength(1);

  await chooseFromMenu('Delete job');
  await tap('Delete job');

  expectText('No jobs yet — create your first job card.');
  expect(allFiles()).toEqual([]);
});

test('a refused camera links to the settings, and works once it is allowed', async () => {
  camera.allowed = false;
  await tap('Take front photo');
  expectText(/Allow the camera for Parchi/);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.allowed = true;
  await tap('Take front photo');
  expect(allFiles()).toEqual([shown('Front photo')]);
});

onAndroid('only Android 8 and 9 are asked for storage, and a refusal is explained', async () => {
  const askForStorage = imagePicker.requestMediaLibraryPermissionsAsync;
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  camera.storageAllowed = false;
  await tap('Take front photo');
  expect(askForStorage).not.toHaveBeenCalled();

  version.mockReturnValue(28);
  await tap('Take back photo');
  expectText(/opens the camera only if Parchi may use storage/);
  expect(field('Open settings')).toBeOnTheScreen();

  camera.storageAllowed = true;
  await tap('Take back photo');
  version.mockRestore();
  expect(askForStorage).toHaveBeenLastCalledWith(true);
  expect(allFiles()).toEqual([shown('Front photo'), shown('Back photo')]);
});

test('on a full disk the job is saved without the photo, and says so', async () => {
  await tap('Take front photo');
  camera.diskFull = true;
  await tap('Take back photo');
  expectHeading('This photo was not kept. The job can be saved without it.');
  expectText(/^Storage is full/);

  await tap('OK');
  await saveIntake();
  expect(rows('SELECT slot FROM photos')).toEqual([{ slot: 'front' }]);
  expect(allFiles()).toEqual([shown('Front photo')]);
});

/** Gives the draft as it was stored when the camera opened. */
async function killBehindCamera(picture) {
  let stored;
  camera.shoot = async () => {
    stored = JSON.parse(rows('SELECT draft FROM drafts')[0].draft);
    return { ...picture, killsApp: true };
  };
  await tap('Take screen photo');
  await restart();
  return stored;
}

onAndroid('killed behind the camera, the app comes back with the picture in its slot', async () => {
  const stored = await killBehindCamera({ width: 4000, height: 3000 });

  expect(stored).toMatchObject({ name: 'Asha Verma', step: 'photos', atCamera: { slot: 'screen' } });
  expect(readPicture(shown('Screen photo'))).toMatchObject({ width: 1600, height: 1200 });
  expect(allFiles()).toEqual([shown('Screen photo')]);
});

test('killed behind the camera with no whole picture, the app comes back with the slot empty', async () => {
  // An earlier picture that was left in the cache must not be taken for this one.
  await imagePicker.launchCameraAsync();

  for (const picture of [null, { width: 4000, height: 3000, cutShort: true }]) {
    await killBehindCamera(picture);
    expect(field('Take screen photo')).toBeOnTheScreen();
    expect(allFiles()).toEqual([]);
  }
  await saveIntake();
  expectText('Asha Verma');
});
