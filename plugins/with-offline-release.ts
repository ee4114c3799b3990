import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/** Permissions that the template, expo-file-system and ML Kit's metrics uploader merge in. */
const REMOVED_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

/**
 * Writes the manifest of Android's release build type, which overrides every other manifest.
 * `android.blockedPermissions` would also disconnect a development build from Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const androidDirectory = modConfig.modRequest.platformProjectRoot;
      await XML.writeXMLAsync({
        path: path.join(androidDirectory, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
              $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
