import { AndroidConfig, XML } from 'expo/config-plugins';

import { findPackageFiles, generateNativeProject, type NativeProject } from './nativeProject';
import packageJson from '../../package.json';

const {
  getMainActivityOrThrow,
  getMainApplicationMetaDataValue,
  getMainApplicationOrThrow,
  readAndroidManifestAsync,
} = AndroidConfig.Manifest;

type Manifest = AndroidConfig.Manifest.AndroidManifest;

let project: NativeProject;

beforeAll(() => {
  project = generateNativeProject('android');
});

afterAll(() => project.deleteFiles());

function readAppManifest(sourceSet: 'main' | 'debug' | 'release'): Promise<Manifest> {
  return readAndroidManifestAsync(project.resolvePath(`app/src/${sourceSet}/AndroidManifest.xml`));
}

function readLibraryReleaseManifests(): Promise<Manifest[]> {
  const manifestPaths = findPackageFiles(/\/src\/(main|release)\/AndroidManifest\.xml$/);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

function readResource(relativePath: string): string {
  return project.readText(`app/src/main/res/${relativePath}`);
}

/** Models Gradle's manifest merge: every declared permission, less those marked for removal. */
function mergePermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
  }
  return [...permissions].sort();
}

describe('identity', () => {
  test('the application id is com.drawrate.app', () => {
    expect(project.readText('app/build.gradle')).toContain("applicationId 'com.drawrate.app'");
  });

  test('the version name equals the version in package.json', () => {
    expect(project.readText('app/build.gradle')).toContain(`versionName "${packageJson.version}"`);
  });

  test.each(['background', 'foreground', 'monochrome'])(
    'the launcher icon has a %s layer',
    (layer) => {
      expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(
        `<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`,
      );
    },
  );
});

describe('appearance', () => {
  test('the activity is locked to portrait', async () => {
    const activity = getMainActivityOrThrow(await readAppManifest('main'));

    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  test.each(['splashscreen_background', 'activityBackground'])(
    '%s is the screen color',
    (colorName) => {
      expect(readResource('values/colors.xml')).toContain(
        `<color name="${colorName}">#121A2A</color>`,
      );
    },
  );

  test('system dialogs use the dark style', () => {
    expect(readResource('values/strings.xml')).toContain(
      '<string name="expo_system_ui_user_interface_style" translatable="false">dark</string>',
    );
  });

  test('the status bar has light icons before JavaScript loads', () => {
    expect(readResource('values/styles.xml')).toContain(
      '<item name="android:windowLightStatusBar">false</item>',
    );
  });
});

describe('permissions', () => {
  test('installed libraries declare only the known permissions', async () => {
    expect(mergePermissions(await readLibraryReleaseManifests())).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the release build has only CAMERA and VIBRATE', async () => {
    const manifests = [
      await readAppManifest('release'),
      await readAppManifest('main'),
      ...(await readLibraryReleaseManifests()),
    ];

    expect(mergePermissions(manifests)).toEqual([
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
    ]);
  });

  test('the release build removes ACCESS_NETWORK_STATE, which a Maven dependency adds', async () => {
    const { manifest } = await readAppManifest('release');

    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.ACCESS_NETWORK_STATE', 'tools:node': 'remove' },
    });
  });

  test('the debug build keeps INTERNET for Metro', async () => {
    const manifests = [await readAppManifest('debug'), await readAppManifest('main')];

    expect(mergePermissions(manifests)).toContain('android.permission.INTERNET');
  });
});

describe('ML Kit', () => {
  test('the barcode scanner is disabled', () => {
    expect(project.readText('gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
  });

  test('expo-camera builds from source, because its prebuilt library depends on ML Kit', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test('the release build does not ask Play services to download the scanner', async () => {
    const { manifest } = await readAppManifest('release');

    expect(manifest.application?.[0]?.['meta-data']).toEqual([
      { $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' } },
    ]);
  });
});

describe('backup', () => {
  test('allowBackup is false', async () => {
    const application = getMainApplicationOrThrow(await readAppManifest('main'));

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('the manifest references the data extraction rules', async () => {
    const application = getMainApplicationOrThrow(await readAppManifest('main'));

    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the app storage domains',
    async (section) => {
      const rules = await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'));

      expect(rules).toHaveProperty(
        ['data-extraction-rules', section],
        [
          {
            exclude: [
              { $: { domain: 'root', path: '.' } },
              { $: { domain: 'file', path: '.' } },
              { $: { domain: 'database', path: '.' } },
              { $: { domain: 'sharedpref', path: '.' } },
              { $: { domain: 'external', path: '.' } },
            ],
          },
        ],
      );
    },
  );
});

test('over-the-air updates are disabled', async () => {
  const manifest = await readAppManifest('main');

  expect(getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED')).toBe('false');
});
