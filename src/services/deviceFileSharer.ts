import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './types';

function createExportFile(fileName: string): File {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();
  return new File(exportDirectory, fileName);
}

export function createDeviceFileSharer(): FileSharer {
  return {
    async shareCsv(fileName, csv) {
      const file = createExportFile(fileName);
      file.write(csv);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },

    async sharePdf(fileName, html) {
      const file = createExportFile(fileName);
      const { uri } = await printToFileAsync({ html });
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
