import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/**
 * Gradle merges these entries in from libraries, so omitting them is not enough:
 * - INTERNET comes from expo-file-system.
 * - ACCESS_NETWORK_STATE comes from Media3, a dependency of CameraX.
 * - The metadata comes from expo-camera and makes Play services download a barcode scanner.
 */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
`;

/**
 * Removes network access from the release build only. `android.blockedPermissions` applies to
 * every build type, so it would also disconnect development builds from Metro.
 */
const withAndroidReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const releaseDirectory = path.join(platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withAndroidReleaseManifest;
