import assert from 'node:assert/strict';

import { readPlatformExports, type PlatformExport } from './nativeExport';
import { collectReleaseNotices } from './notices/collectReleaseNotices';
import { checkNoticesFile, NOTICES_PATH } from './notices/noticesFile';

const MAX_BUNDLE_BYTES = 5_500_000;
const MAX_ASSET_BYTES = 1_500_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|bench|tools)\//;

function checkPlatformExport({ platform, bundleBytes, assetBytes, sources }: PlatformExport): void {
  console.log(`${platform}: ${bundleBytes} bytes of bytecode, ${assetBytes} bytes of assets`);

  assert(bundleBytes <= MAX_BUNDLE_BYTES, `bundleBytes exceeds ${MAX_BUNDLE_BYTES}`);
  assert(assetBytes <= MAX_ASSET_BYTES, `assetBytes exceeds ${MAX_ASSET_BYTES}`);
  assert(sources.includes('/App.tsx'), 'sources lacks "/App.tsx": the path format has changed');
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
}

const platformExports = readPlatformExports();
platformExports.forEach(checkPlatformExport);
checkNoticesFile(NOTICES_PATH, collectReleaseNotices(platformExports));
