const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** Up to Android 9, expo-image-picker opens the camera only with the storage permission. Later ones never see it. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const others = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE);
    manifest['uses-permission'] = [
      ...others,
      { $: { 'android:name': STORAGE, 'android:maxSdkVersion': ANDROID_9, 'tools:replace': 'android:maxSdkVersion' } },
    ];
    return mod;
  });
