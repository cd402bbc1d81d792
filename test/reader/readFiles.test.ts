import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encodeJpeg } from './encodeJpeg';
import { renderDisplay } from '../../tools/display-renderer/renderDisplay';

const directory = mkdtempSync(join(tmpdir(), 'reader-cli-'));
const displayPath = join(directory, 'display.jpg');
const blackPath = join(directory, 'black.jpg');

function runCommand(paths: string[]) {
  const scriptPath = require.resolve('../../tools/reader-cli/readFiles.ts');
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...paths],
    { encoding: 'utf8' },
  );
  return {
    status,
    lines: stdout
      .trim()
      .split('\n')
      .map((line): unknown => JSON.parse(line)),
  };
}

beforeAll(() => {
  const frame = renderDisplay('4.710');
  writeFileSync(displayPath, encodeJpeg(frame));
  writeFileSync(blackPath, encodeJpeg(frame, [0, 0, 0]));
});

afterAll(() => rmSync(directory, { recursive: true }));

test('prints one JSON line for each file', () => {
  expect(runCommand([displayPath, blackPath])).toEqual({
    status: 0,
    lines: [
      { path: displayPath, value: 4.71, confidence: expect.closeTo(1, 1) },
      { path: blackPath, value: null, confidence: 0 },
    ],
  });
});

test('continues after a missing file and exits with status 1', () => {
  expect(runCommand([join(directory, 'missing.jpg'), displayPath])).toMatchObject({
    status: 1,
    lines: [{ value: null }, { value: 4.71 }],
  });
});
