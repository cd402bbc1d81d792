import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

export type NativeProject = {
  resolvePath: (relativePath: string) => string;
  readText: (relativePath: string) => string;
  deleteFiles: () => void;
};

/**
 * Runs `expo prebuild` on a temporary copy of its inputs, because it writes to the project root.
 * Relative paths start at the generated `android` or `ios` directory.
 */
export function generateNativeProject(platform: 'android' | 'ios'): NativeProject {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'drawrate-prebuild-'));
  const resolvePath = (relativePath: string) => path.join(projectRoot, platform, relativePath);
  const readText = (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8');
  const deleteFiles = () => rmSync(projectRoot, { recursive: true });

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(projectRoot, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: projectRoot,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );

  return { resolvePath, readText, deleteFiles };
}

/** Returns the absolute path of each installed file whose POSIX-style path matches `pathPattern`. */
export function findPackageFiles(pathPattern: RegExp): string[] {
  return readdirSync(NODE_MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pathPattern.test(relativePath.replaceAll(path.sep, '/')))
    .map((relativePath) => path.join(NODE_MODULES_DIRECTORY, relativePath));
}
