import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

const PACKAGE_DIRECTORY = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const SCRIPT_EXTENSION = /\.[cm]?[jt]sx?$/;
const NATIVE_SOURCE_GLOB = '**/*.{c,cpp,h,java,kt,m,mm,swift}';

/** Other packages, the output of native builds, and sources that this app does not compile. */
const IGNORED_GLOBS = [
  '**/{node_modules,build,prebuilds,*.xcframework}/**',
  '{windows,vendor/sqlcipher}/**',
];

type Manifest = { name: string; license?: string; author?: string | { name: string } };

export type ShippedPackage = {
  manifest: Manifest;
  /** The license files, then the shipped sources, whose comments credit embedded code. */
  texts: string[];
  noticeFileTexts: string[];
};

function findFiles(directory: string, glob: string): string[] {
  return globSync(glob, {
    cwd: directory,
    ignore: IGNORED_GLOBS,
    absolute: true,
    caseSensitiveMatch: false,
  });
}

function readFiles(filePaths: string[]): string[] {
  return filePaths.toSorted().map((filePath) => readFileSync(filePath, 'utf8'));
}

function readPackage(directory: string, bundledPaths: string[]): ShippedPackage {
  // Metro's packages keep their copyright headers only in the Flow source beside each script.
  const scriptPaths = bundledPaths
    .filter((filePath) => SCRIPT_EXTENSION.test(filePath))
    .flatMap((filePath) => [filePath, `${filePath}.flow`])
    .filter(existsSync);
  return {
    manifest: JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest,
    texts: [
      ...readFiles(findFiles(directory, '*{license,licence,copying}*')),
      ...readFiles(scriptPaths),
      ...readFiles(findFiles(directory, NATIVE_SOURCE_GLOB)),
    ],
    noticeFileTexts: readFiles(findFiles(directory, '{notice,notice.md,notice.txt}')),
  };
}

/** Reads each package that owns one of the source map's `sources` or is in `nativeDirectories`. */
export function readPackages(
  rootDirectory: string,
  sources: string[],
  nativeDirectories: string[],
): ShippedPackage[] {
  const pathsByDirectory = new Map<string, string[]>();
  for (const directory of nativeDirectories) pathsByDirectory.set(directory, []);
  for (const source of new Set(sources)) {
    const match = PACKAGE_DIRECTORY.exec(source);
    if (!match) continue;
    const directory = path.join(rootDirectory, match[0]);
    const bundledPaths = pathsByDirectory.get(directory) ?? [];
    pathsByDirectory.set(directory, [...bundledPaths, path.join(rootDirectory, source)]);
  }
  return [...pathsByDirectory.keys()]
    .sort()
    .map((directory) => readPackage(directory, pathsByDirectory.get(directory) ?? []));
}
