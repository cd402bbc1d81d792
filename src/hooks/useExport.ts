import { useRef, useState } from 'react';

import { useDrawLog } from '@/contexts/DrawLogContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Draw } from '@/domain/draw';
import { buildVisitReport } from '@/domain/visitReport';
import { buildDrawsCsv } from '@/export/buildDrawsCsv';
import { buildFileName } from '@/export/buildFileName';
import { buildReportHtml } from '@/export/buildReportHtml';
import { showToast } from '@/utils/showToast';
import { waitForTimeout } from '@/utils/waitForTimeout';

import { useHasEverEvictedDraw } from './useHasEverEvictedDraw';

type Exporter = {
  /** True from the request until the share sheet closes. */
  isExporting: boolean;
  /** `subject` and `dayMs` name the file. They default to "Draws" and today. */
  exportCsv: (draws: Draw[], subject?: string, dayMs?: number) => void;
  exportPdf: (visitDraws: Draw[], siteName: string, dayMs: number) => void;
};

/** Builds a file, opens the share sheet, and reports a failure with a toast. */
export function useExport(): Exporter {
  const { fileSharer, clock } = useServices();
  const { draws: allDraws, getSiteName } = useDrawLog();
  const hasEverEvictedDraw = useHasEverEvictedDraw();
  const [isExporting, setIsExporting] = useState(false);
  // Android rejects a second share while one is open, and a double tap can precede the next render.
  const isExportingRef = useRef(false);

  async function runExport(formatName: string, shareFile: () => Promise<void>) {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    // Building the file blocks the JS thread, so the busy state renders first.
    await waitForTimeout(0);
    try {
      await shareFile();
    } catch {
      showToast(
        'error',
        `Couldn't export the ${formatName}`,
        'Check that your phone has free space, then try again.',
      );
    }
    isExportingRef.current = false;
    setIsExporting(false);
  }

  return {
    isExporting,

    exportCsv(draws, subject = 'Draws', dayMs) {
      const fileName = buildFileName(subject, dayMs ?? clock.getWallTimeMs(), 'csv');
      void runExport('CSV', () => fileSharer.shareCsv(fileName, buildDrawsCsv(draws, getSiteName)));
    },

    exportPdf(visitDraws, siteName, dayMs) {
      const fileName = buildFileName(siteName, dayMs, 'pdf');
      void runExport('PDF', () => {
        const report = buildVisitReport(visitDraws, allDraws, hasEverEvictedDraw);
        return fileSharer.sharePdf(fileName, buildReportHtml(report, siteName, dayMs));
      });
    },
  };
}
