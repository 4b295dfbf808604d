const { mkdir } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Only the release loses these, because a debug build needs them to reach Metro and to show its overlay. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Declared by AndroidX Media3, a dependency of expo-audio's player, which the app never creates.
  'android.permission.ACCESS_NETWORK_STATE',
];

/**
 * Writes the manifest of Android's release build type. It outranks the main manifest and those of all
 * libraries when Gradle merges them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(releaseDirectory, 'AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      );
      return modConfig;
    },
  ]);
};
