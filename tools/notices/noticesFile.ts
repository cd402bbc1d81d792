import { readFileSync, writeFileSync } from 'node:fs';

import type { LicenseNotice } from '@/screens/help/licenses';

export const NOTICES_PATH = 'src/screens/help/packageNotices.json';

function serializeNotice(notice: LicenseNotice): string {
  return JSON.stringify(notice);
}

function findUnmatchedNames(notices: LicenseNotice[], otherNotices: LicenseNotice[]): string[] {
  const otherLines = new Set(otherNotices.map(serializeNotice));
  return notices
    .filter((notice) => !otherLines.has(serializeNotice(notice)))
    .map(({ name }) => name);
}

/** Writes one package per line, so that a diff shows which packages changed. */
export function writeNoticesFile(filePath: string, notices: LicenseNotice[]): void {
  writeFileSync(filePath, `[\n${notices.map(serializeNotice).join(',\n')}\n]\n`);
}

export function checkNoticesFile(filePath: string, expectedNotices: LicenseNotice[]): void {
  const storedNotices = JSON.parse(readFileSync(filePath, 'utf8')) as LicenseNotice[];
  const changedNames = new Set([
    ...findUnmatchedNames(expectedNotices, storedNotices),
    ...findUnmatchedNames(storedNotices, expectedNotices),
  ]);
  if (changedNames.size > 0) {
    throw new Error(
      `${filePath} is out of date for ${[...changedNames].join(', ')}. Run "npm run notices" and commit the result.`,
    );
  }
}
