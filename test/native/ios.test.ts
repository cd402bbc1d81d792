import { readFileSync } from 'node:fs';

import plist from '@expo/plist';

import { findPackageFiles, generateNativeProject, type NativeProject } from './nativeProject';
import packageJson from '../../package.json';

type AccessedApi = { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] };

let project: NativeProject;

beforeAll(() => {
  project = generateNativeProject('ios');
});

afterAll(() => project.deleteFiles());

function readAppPlist(fileName: string): Record<string, unknown> {
  return plist.parse(project.readText(`DrawRate/${fileName}`));
}

/** Returns one "category reason" string for each reason in a privacy manifest. */
function readApiReasons(manifestPath: string): string[] {
  const manifest = plist.parse(readFileSync(manifestPath, 'utf8'));
  const accessedApis: AccessedApi[] = manifest.NSPrivacyAccessedAPITypes ?? [];
  return accessedApis.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

describe('identity', () => {
  test('the bundle identifier is com.drawrate.app', () => {
    expect(project.readText('DrawRate.xcodeproj/project.pbxproj')).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "com.drawrate.app";',
    );
  });

  test('the version equals the version in package.json', () => {
    expect(readAppPlist('Info.plist').CFBundleShortVersionString).toBe(packageJson.version);
  });

  test('the app declares no non-exempt encryption', () => {
    expect(readAppPlist('Info.plist').ITSAppUsesNonExemptEncryption).toBe(false);
  });
});

describe('appearance', () => {
  test('only portrait orientations are supported', () => {
    expect(readAppPlist('Info.plist').UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('the splash background is the screen color', () => {
    const colorSet = JSON.parse(
      project.readText('DrawRate/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    const { red, green, blue } = colorSet.colors[0].color.components;

    expect([red, green, blue].map((channel) => Math.round(Number(channel) * 255))).toEqual([
      0x12, 0x1a, 0x2a,
    ]);
  });

  test('the root view background is the screen color', () => {
    expect(readAppPlist('Info.plist').RCTRootViewBackgroundColor).toBe(0xff121a2a);
  });

  test('system dialogs and keyboards use the dark style', () => {
    expect(readAppPlist('Info.plist').UIUserInterfaceStyle).toBe('Dark');
  });

  test('the status bar has light icons before JavaScript loads', () => {
    expect(readAppPlist('Info.plist').UIStatusBarStyle).toBe('UIStatusBarStyleLightContent');
  });
});

describe('permissions', () => {
  test('only the camera and the local network have a purpose text', () => {
    const keys = Object.keys(readAppPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('the camera purpose text says what the camera reads', () => {
    expect(readAppPlist('Info.plist').NSCameraUsageDescription).toBe(
      "DrawRate uses the camera to read the gallons on the dispenser's display. Pictures are not kept and never leave your phone.",
    );
  });

  test('a build phase strips the local network keys from release builds', () => {
    expect(project.readText('DrawRate.xcodeproj/project.pbxproj')).toContain(
      '[Expo Dev Launcher] Strip Local Network Keys for Release',
    );
  });

  test('cleartext HTTP is allowed only on the local network, for Metro', () => {
    expect(readAppPlist('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('the app has no entitlements', () => {
    expect(readAppPlist('DrawRate.entitlements')).toEqual({});
  });
});

describe('privacy manifest', () => {
  test('declares no tracking and no collected data', () => {
    expect(readAppPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('repeats every reason of the installed packages, except the one reserved for SDKs', () => {
    const packageReasons = new Set(
      findPackageFiles(/\/PrivacyInfo\.xcprivacy$/).flatMap(readApiReasons),
    );
    packageReasons.delete('NSPrivacyAccessedAPICategoryFileTimestamp 0A2A.1');

    const appReasons = readApiReasons(project.resolvePath('DrawRate/PrivacyInfo.xcprivacy'));

    expect(new Set(appReasons)).toEqual(packageReasons);
  });
});

describe('backup', () => {
  test('the exclusion targets Documents/SQLite', () => {
    expect(project.readText('DrawRate/AppDelegate.swift')).toContain(
      'URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)',
    );
  });

  test('the exclusion is set at launch, before React Native starts', () => {
    expect(project.readText('DrawRate/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*reactNativeFactory = factory/s,
    );
  });
});

test('the app adopts the scene life cycle, without which an Xcode 27 build cannot launch', () => {
  expect(readAppPlist('Info.plist').UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

test('the barcode scanner is disabled', () => {
  const podfileProperties = JSON.parse(project.readText('Podfile.properties.json'));

  expect(podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
});

test('over-the-air updates are disabled', () => {
  expect(readAppPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
});
