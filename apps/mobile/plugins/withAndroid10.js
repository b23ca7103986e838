const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Below Android 10, expo-image-picker opens the camera only with the storage permission, which the app never asks for. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.minSdkVersion',
      '29',
    );
    return mod;
  });
