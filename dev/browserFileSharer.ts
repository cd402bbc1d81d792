import type { FileSharer } from '@/services/types';
import { waitForTimeout } from '@/utils/waitForTimeout';

/** Stands in for the time that a phone's share sheet is open. */
const SHARE_DURATION_MS = 300;

function downloadFile(fileName: string, content: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return waitForTimeout(SHARE_DURATION_MS);
}

/** A page cannot create a PDF, so the report downloads as the HTML that a phone would print. */
export const browserFileSharer: FileSharer = {
  shareCsv: (fileName, csv) => downloadFile(fileName, csv, 'text/csv'),
  sharePdf: (fileName, html) =>
    downloadFile(fileName.replace(/\.pdf$/, '.html'), html, 'text/html'),
};
