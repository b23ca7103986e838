// The native halves of expo-image-picker, expo-image-manipulator and expo-camera.
// A picture is a JPEG's markers around a description in JSON, so that a test can read what became of it.
const { File, Paths } = require('expo-file-system');
const { createElement } = require('react');
const { Platform } = require('react-native');

// The start, an EXIF block whose thumbnail has an end marker of its own, and the start of the scan.
const HEAD = Buffer.from('ffd8 ffe10006ffd8ffd9 ffda0002'.replaceAll(' ', ''), 'hex');
const END = Buffer.from('ffd9', 'hex');
const CUT_SHORT = HEAD.length + 4;

const camera = {};
const resetCamera = () =>
  Object.assign(camera, {
    allowed: true,
    storageAllowed: true,
    diskFull: false,
    viewfinderCrashes: false,
    /** What the operator does in the camera: gives the picture's size, or null to back out. */
    shoot: async () => ({ width: 3000, height: 4000 }),
  });

function readPicture(uri) {
  const bytes = Buffer.from(new File(uri).bytesSync());
  return JSON.parse(bytes.subarray(HEAD.length, bytes.lastIndexOf(END)));
}

const jpeg = (picture) => Buffer.concat([HEAD, Buffer.from(JSON.stringify(picture)), END]);
/** Samsung's camera, among others, writes notes of its own after the end marker. */
const original = (size) => Buffer.concat([jpeg({ ...size, location: '28.65,77.19' }), Buffer.from('SEFT')]);

let written = 0;
function writeInCache(folder, bytes) {
  const file = new File(Paths.cache, folder, `${++written}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

const answer = (granted) => ({ granted, status: granted ? 'granted' : 'denied' });
const permission = async () => answer(camera.allowed);
const permissions = { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: jest.fn(permission) };

const imagePicker = {
  ...permissions,
  requestMediaLibraryPermissionsAsync: jest.fn(async () => answer(camera.storageAllowed)),
  async launchCameraAsync() {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && Platform.Version < 29 && !camera.storageAllowed) throw new Error('User rejected permissions');
    // Android's camera app fills an empty file, which the picker copies and deletes only if the app lives.
    const target = isAndroid ? writeInCache('ImagePicker', '') : null;
    const { killsApp, cutShort, ...size } = (await camera.shoot()) ?? {};
    if (size.width) target?.write(original(size).subarray(0, cutShort ? CUT_SHORT : undefined));
    if (killsApp) return new Promise(() => undefined);
    target?.delete();
    if (!size.width) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ uri: writeInCache('ImagePicker', original(size)).uri, ...size }] };
  },
  // The result is kept only when the activity is destroyed in good order, which a kill for memory skips.
  ...(Platform.OS === 'android' && { getPendingResultAsync: async () => null }),
};

/** How many native bitmaps are held. */
const bitmaps = { held: 0 };
function holding(object) {
  bitmaps.held++;
  return { ...object, release: () => void bitmaps.held-- };
}

async function savePicture(picture) {
  if (camera.diskFull && Platform.OS === 'ios') throw new Error('The volume “User” is out of space.');
  // On a full disk Android reports success, and leaves the part that fitted.
  return {
    uri: writeInCache('ImageManipulator', jpeg(picture).subarray(0, camera.diskFull ? CUT_SHORT : undefined)).uri,
  };
}

const imageManipulator = {
  manipulate(uri) {
    let wanted = {};
    return holding({
      resize: (to) => void (wanted = to),
      async renderAsync() {
        const { width, height } = readPicture(uri);
        const scale = wanted.width / width || wanted.height / height || 1;
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return holding({ ...size, saveAsync: ({ format }) => savePicture({ ...size, format }) });
      },
    });
  },
};

function Viewfinder(props) {
  if (camera.viewfinderCrashes) throw new Error('The viewfinder crashed');
  return createElement('Viewfinder', { ...props, testID: 'viewfinder' });
}

resetCamera();
module.exports = { bitmaps, camera, resetCamera, readPicture, imagePicker, imageManipulator, permissions, Viewfinder };
