import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const MAX_ASSET_BYTES = 1_500_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|bench|tools)\//;

type PlatformExport = { bundle: string; assets: { path: string }[] };

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function getByteCount(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size;
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const bundleBytes = getByteCount(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  console.log(`${platform}: ${bundleBytes} bytes of bytecode, ${assetBytes} bytes of assets`);

  assert(bundleBytes <= MAX_BUNDLE_BYTES, `bundleBytes exceeds ${MAX_BUNDLE_BYTES}`);
  assert(assetBytes <= MAX_ASSET_BYTES, `assetBytes exceeds ${MAX_ASSET_BYTES}`);
  assert(sources.includes('/App.tsx'), 'sources lacks "/App.tsx": the path format has changed');
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkPlatformExport(platform, platformExport);
}
