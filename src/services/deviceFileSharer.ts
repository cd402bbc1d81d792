import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here, and leaves its file behind when an export fails. */
const PRINT_DIRECTORY_NAME = 'Print';

/** A receiving app can read a file after the share sheet has closed, even after a relaunch. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** The page is US Letter by default on both platforms. */
const PRINT_OPTIONS = {
  // In points, for iOS. Android takes its margins from the document's `@page` rule.
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  // Android's web view otherwise applies the system font scale.
  textZoom: 100,
};

/** Each export has a directory named after its time, so that it never replaces a shared file. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function listCacheEntries(directoryName: string): (Directory | File)[] {
  const directory = new Directory(Paths.cache, directoryName);
  return directory.exists ? directory.list() : [];
}

function deleteOldExports(): void {
  const expiredEntries = listCacheEntries(EXPORT_DIRECTORY_NAME).filter(
    (entry) => Math.abs(Date.now() - Number(entry.name)) >= EXPORT_RETENTION_MS,
  );
  for (const entry of [...expiredEntries, ...listCacheEntries(PRINT_DIRECTORY_NAME)])
    entry.delete();
}

export function createDeviceFileSharer(): FileSharer {
  try {
    deleteOldExports();
  } catch {
    // A failed cleanup must not stop the launch. The next launch repeats it.
  }

  return {
    async shareCsv(fileName, csv) {
      const file = createExportFile(fileName);
      // Written as bytes, so that no native string conversion can drop the byte order mark.
      file.write(new TextEncoder().encode(csv));
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },

    async sharePdf(fileName, html) {
      const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
      const file = createExportFile(fileName);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
