import { LICENSES, type LicenseNotice } from '@/screens/help/licenses';

import { findCopyrights } from './findCopyrights';
import type { ShippedPackage } from './readPackages';

/** A public domain dedication, which requires no notice. */
const EXEMPT_LICENSE_ID = 'CC0-1.0';

/** Phrases that identify code which a package embeds under a license other than its own. */
const EMBEDDED_LICENSE_PATTERNS = {
  'Apache-2.0': /Apache License,\s+Version 2\.0|The Android Open Source Project/,
  'BSD-2-Clause': /BSD 2-Clause/,
  'BSD-3-Clause': /Neither the name of/,
  MIT: /\bMIT License/i,
};

function findLicenseIds({ manifest, texts }: ShippedPackage): string[] {
  if (!manifest.license) throw new Error(`Package "${manifest.name}" has no "license" field`);
  const declaredIds = manifest.license.replace(/[()]/g, '').split(' AND ');
  const embeddedIds = Object.entries(EMBEDDED_LICENSE_PATTERNS)
    .filter(([, pattern]) => texts.some((text) => pattern.test(text)))
    .map(([licenseId]) => licenseId);

  const licenseIds = [...declaredIds, ...embeddedIds];
  const unknownId = licenseIds.find((licenseId) => !(licenseId in LICENSES));
  if (unknownId) {
    throw new Error(
      `Package "${manifest.name}" has license "${unknownId}". Review its terms, then add it to LICENSES in src/screens/help/licenses.ts.`,
    );
  }
  return licenseIds;
}

function getAuthorCopyright({ manifest: { name, author } }: ShippedPackage): string {
  if (!author) throw new Error(`Package "${name}" has no copyright line and no "author" field`);
  return `Copyright (c) ${typeof author === 'string' ? author : author.name}`;
}

function buildNotice(name: string, versions: ShippedPackage[]): LicenseNotice {
  const copyrights = findCopyrights(versions.flatMap(({ texts }) => texts));
  const noticeFileTexts = new Set(versions.flatMap((version) => version.noticeFileTexts));
  return {
    name,
    licenseIds: [...new Set(versions.flatMap(findLicenseIds))],
    copyrights: copyrights.length > 0 ? copyrights : [...new Set(versions.map(getAuthorCopyright))],
    ...(noticeFileTexts.size > 0 && { noticeFileText: [...noticeFileTexts].join('\n').trim() }),
  };
}

/** Returns one notice per package name, sorted by name. */
export function buildNotices(shippedPackages: ShippedPackage[]): LicenseNotice[] {
  const packages = shippedPackages.filter(({ manifest }) => manifest.license !== EXEMPT_LICENSE_ID);
  const names = [...new Set(packages.map(({ manifest }) => manifest.name))].sort();
  return names.map((name) => {
    const versions = packages.filter(({ manifest }) => manifest.name === name);
    return buildNotice(name, versions);
  });
}
