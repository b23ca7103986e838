// The native halves of expo-image-picker, expo-image-manipulator and expo-camera.
// A picture is a JPEG's two markers around a description in JSON, so that a test can read what became of it.
const { File, Paths } = require('expo-file-system');
const { createElement } = require('react');
const { Platform } = require('react-native');

const START = [0xff, 0xd8];
const END = [0xff, 0xd9];

const camera = {};
const resetCamera = () =>
  Object.assign(camera, {
    allowed: true,
    diskFull: false,
    viewfinderCrashes: false,
    pending: null,
    /** What the operator does in the camera: gives the picture's size, or null to back out. */
    shoot: async () => ({ width: 3000, height: 4000 }),
  });

const readPicture = (uri) => JSON.parse(Buffer.from(new File(uri).bytesSync().slice(START.length, -END.length)));

let written = 0;
function writeInCache(folder, picture, length) {
  const file = new File(Paths.cache, folder, `${++written}.jpg`);
  file.create({ intermediates: true });
  file.write(Uint8Array.from([...START, ...Buffer.from(JSON.stringify(picture)), ...END].slice(0, length)));
  return file;
}

const permission = async () => ({ granted: camera.allowed, status: camera.allowed ? 'granted' : 'denied' });
const permissions = { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: jest.fn(permission) };

function pickerResult(size) {
  if (!size) return { canceled: true, assets: null };
  const { uri } = writeInCache('ImagePicker', { ...size, location: '28.65,77.19' });
  return { canceled: false, assets: [{ uri, ...size }] };
}

const imagePicker = {
  ...permissions,
  async launchCameraAsync() {
    // Android's camera writes to a file of its own, which the picker deletes only if the app lives.
    const original = Platform.OS === 'android' ? writeInCache('ImagePicker', {}) : null;
    const size = await camera.shoot();
    original?.delete();
    return pickerResult(size);
  },
  ...(Platform.OS === 'android' && {
    async getPendingResultAsync() {
      const size = camera.pending;
      camera.pending = null;
      return size && pickerResult(size);
    },
  }),
};

const imageManipulator = {
  manipulate(uri) {
    let { width, height } = readPicture(uri);
    async function saveAsync({ format }) {
      if (camera.diskFull && Platform.OS === 'ios') throw new Error('The volume “User” is out of space.');
      // On a full disk Android reports success, and leaves the part that fitted.
      return { uri: writeInCache('ImageManipulator', { width, height, format }, camera.diskFull ? 8 : undefined).uri };
    }
    return {
      resize(to) {
        const scale = to.width ? to.width / width : to.height / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    };
  },
};

function Viewfinder(props) {
  if (camera.viewfinderCrashes) throw new Error('The viewfinder crashed');
  return createElement('Viewfinder', { ...props, testID: 'viewfinder' });
}

resetCamera();
module.exports = { camera, resetCamera, readPicture, imagePicker, imageManipulator, permissions, Viewfinder };
