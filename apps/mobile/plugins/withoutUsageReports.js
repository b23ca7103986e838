const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** The scanner's ML Kit has no switch for its usage reports. Without this service they have nowhere to go. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== BACKEND_DISCOVERY);
    application.service = [...others, { $: { 'android:name': BACKEND_DISCOVERY, 'tools:node': 'remove' } }];
    return mod;
  });
