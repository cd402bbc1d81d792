import { execSync } from 'node:child_process';

import type { LicenseNotice } from '@/screens/help/licenses';

import { buildNotices } from './buildNotices';
import { readPackages } from './readPackages';
import type { PlatformExport } from '../nativeExport';

type ExpoModules = Record<string, { path: string }>;
type ReactNativeConfig = { dependencies: Record<string, { root: string }> };

function runAutolinking<Output>(command: string, platform: string): Output {
  const commandLine = `npx --no expo-modules-autolinking ${command} --platform ${platform} --json`;
  return JSON.parse(execSync(commandLine, { encoding: 'utf8' })) as Output;
}

/** An autolinked package is compiled into the app even if no JavaScript imports it. */
function findAutolinkedDirectories(): string[] {
  const expoModules = ['apple', 'android'].flatMap((platform) =>
    Object.values(runAutolinking<ExpoModules>('search', platform)),
  );
  const reactNativeModules = ['ios', 'android'].flatMap((platform) =>
    Object.values(runAutolinking<ReactNativeConfig>('react-native-config', platform).dependencies),
  );
  return [...expoModules.map(({ path }) => path), ...reactNativeModules.map(({ root }) => root)];
}

export function collectReleaseNotices(platformExports: PlatformExport[]): LicenseNotice[] {
  const sources = platformExports.flatMap((platformExport) => platformExport.sources);
  return buildNotices(readPackages(process.cwd(), sources, findAutolinkedDirectories()));
}
