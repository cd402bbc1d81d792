import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

export type PlatformExport = {
  platform: string;
  bundleBytes: number;
  assetBytes: number;
  /** The bundled modules and assets. A path starts with "/", which is the repository root. */
  sources: string[];
};

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function getByteCount(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size;
}

/** Reads the output of `npm run export:bundles`. */
export function readPlatformExports(): PlatformExport[] {
  const { fileMetadata } = readJson<Metadata>('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundleBytes: getByteCount(bundle),
    assetBytes: assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0),
    sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
  }));
}
