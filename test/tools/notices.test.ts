import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildNotices } from '../../tools/notices/buildNotices';
import { checkNoticesFile, writeNoticesFile } from '../../tools/notices/noticesFile';
import { readPackages } from '../../tools/notices/readPackages';

const LICENSE = 'Copyright 2020 Alpha';
const ALPHA_SOURCE = '/node_modules/alpha/index.js';
const ALPHA_NOTICE = { name: 'alpha', licenseIds: ['MIT'], copyrights: [LICENSE] };

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'notices-'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function installPackage(packagePath, files = { LICENSE }, manifestOverrides = {}) {
  const directory = path.join(rootDirectory, 'node_modules', packagePath);
  const manifest = { name: packagePath, license: 'MIT', ...manifestOverrides };
  const allFiles = { 'package.json': JSON.stringify(manifest), 'index.js': '', ...files };
  for (const [relativePath, text] of Object.entries(allFiles)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  }
  return directory;
}

function generateNotices(sources = [ALPHA_SOURCE], nativeDirectories = []) {
  return buildNotices(readPackages(rootDirectory, sources, nativeDirectories));
}

describe('package selection', () => {
  test('lists the bundled and the autolinked packages by name, and no other', () => {
    ['alpha', '@scope/beta', 'unused'].forEach((name) => installPackage(name));
    const sources = ['/App.tsx', ALPHA_SOURCE, '/node_modules/@scope/beta/index.js'];

    const notices = generateNotices(sources, [installPackage('native')]);

    expect(notices.map(({ name }) => name)).toEqual(['@scope/beta', 'alpha', 'native']);
  });

  test('merges a nested version of a package into one notice', () => {
    installPackage('alpha');
    const nestedManifest = { name: 'alpha', license: 'ISC' };
    installPackage('beta/node_modules/alpha', { LICENSE: 'Copyright 2015 Gamma' }, nestedManifest);

    const notices = generateNotices([
      '/node_modules/beta/node_modules/alpha/index.js',
      ALPHA_SOURCE,
    ]);

    expect(notices).toEqual([
      { name: 'alpha', licenseIds: ['MIT', 'ISC'], copyrights: [LICENSE, 'Copyright 2015 Gamma'] },
    ]);
  });

  test('omits a public domain package', () => {
    installPackage('alpha', {}, { license: 'CC0-1.0' });

    expect(generateNotices()).toEqual([]);
  });
});

describe('notice content', () => {
  const apacheHeader = '// Copyright 2011 Beta\n// Licensed under the Apache License, Version 2.0';

  test.each(['index.js', 'index.js.flow', 'android/src/Main.kt'])('credits %s', (filePath) => {
    installPackage('alpha', { LICENSE, [filePath]: apacheHeader });

    expect(generateNotices()).toMatchObject([
      { licenseIds: ['MIT', 'Apache-2.0'], copyrights: [LICENSE, 'Copyright 2011 Beta'] },
    ]);
  });

  test.each(['unbundled.js', 'android/build/Main.kt', 'android/.cxx/a.h', 'node_modules/b/a.h'])(
    'ignores %s',
    (filePath) => {
      installPackage('alpha', { LICENSE, [filePath]: apacheHeader });

      expect(generateNotices()).toEqual([ALPHA_NOTICE]);
    },
  );

  test('has both licenses of an AND expression', () => {
    installPackage('alpha', { LICENSE }, { license: '(MIT AND OFL-1.1)' });

    expect(generateNotices()).toMatchObject([{ licenseIds: ['MIT', 'OFL-1.1'] }]);
  });

  test('has the whole NOTICE file', () => {
    installPackage('alpha', { LICENSE, 'NOTICE.txt': 'Alpha\nIncludes Beta.\n' });

    expect(generateNotices()).toMatchObject([{ noticeFileText: 'Alpha\nIncludes Beta.' }]);
  });

  test.each(['Alpha Team', { name: 'Alpha Team' }])('falls back to the author %j', (author) => {
    installPackage('alpha', {}, { author });

    expect(generateNotices()).toMatchObject([{ copyrights: ['Copyright (c) Alpha Team'] }]);
  });

  test.each([
    [{ LICENSE }, 'GPL-3.0-only', 'Package "alpha" has license "GPL-3.0-only"'],
    [{ LICENSE }, undefined, 'Package "alpha" has no "license" field'],
    [{}, 'MIT', 'Package "alpha" has no copyright line and no "author" field'],
  ])('rejects files %j under license %s', (files, license, expectedMessage) => {
    installPackage('alpha', files, { license });

    expect(() => generateNotices()).toThrow(expectedMessage);
  });
});

describe('checkNoticesFile', () => {
  function checkStoredNotices(storedNotices) {
    const filePath = path.join(rootDirectory, 'notices.json');
    writeNoticesFile(filePath, storedNotices);
    checkNoticesFile(filePath, [ALPHA_NOTICE]);
  }

  test('accepts a current file', () => {
    expect(() => checkStoredNotices([ALPHA_NOTICE])).not.toThrow();
  });

  test.each([
    ['missing', [], 'alpha'],
    ['changed', [{ ...ALPHA_NOTICE, licenseIds: ['ISC'] }], 'alpha'],
    ['removed', [ALPHA_NOTICE, { ...ALPHA_NOTICE, name: 'beta' }], 'beta'],
  ])('names a %s package and the command to run', (_, storedNotices, expectedName) => {
    expect(() => checkStoredNotices(storedNotices)).toThrow(
      `notices.json is out of date for ${expectedName}. Run "npm run notices"`,
    );
  });
});
