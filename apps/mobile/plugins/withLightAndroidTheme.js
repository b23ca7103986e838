const { withAndroidStyles } = require('expo/config-plugins');

/** `userInterfaceStyle` reaches Android only through expo-system-ui. Without this, native dialogs follow dark mode. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    const theme = mod.modResults.resources.style.find((style) => style.$.name === 'AppTheme');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return mod;
  });
