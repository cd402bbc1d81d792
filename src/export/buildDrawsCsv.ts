import { unparse } from 'papaparse';

import type { Draw } from '@/domain/draw';
import { getFlowStatus } from '@/domain/flowRate';
import { calculateDispensedGal } from '@/domain/visitReport';
import { FLOW_STATUS_LABELS, MODE_LABELS } from '@/utils/drawLabels';
import { formatIsoDate, formatIsoTime } from '@/utils/formatDates';
import { formatGallons, formatGpm, formatSeconds } from '@/utils/formatNumbers';

import { preventAutoConversion } from './preventAutoConversion';

/** Without it, Excel decodes the file in the system code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatOptionalGallons(gallons: number | null): string | null {
  return gallons === null ? null : formatGallons(gallons);
}

function createRecord(draw: Draw, siteName: string): Record<string, string | null> {
  const status = getFlowStatus(draw);
  return {
    Date: formatIsoDate(draw.createdAt),
    Time: formatIsoTime(draw.createdAt),
    Site: preventAutoConversion(siteName),
    Pump: preventAutoConversion(draw.pumpNumber),
    Grade: draw.grade,
    'Other grade name': draw.gradeOther && preventAutoConversion(draw.gradeOther),
    'Flow rate (GPM)': formatGpm(draw.gpm),
    Status: status && FLOW_STATUS_LABELS[status],
    Mode: MODE_LABELS[draw.mode],
    'Pump reading (gal)': formatOptionalGallons(draw.readingGal),
    'Start total (gal)': formatOptionalGallons(draw.startTotal),
    'Stop total (gal)': formatOptionalGallons(draw.stopTotal),
    'Start offset (gal)': formatGallons(draw.offsetGal),
    'Net volume (gal)': formatGallons(draw.netGal),
    'Elapsed (s)': formatSeconds(draw.elapsedMs),
    'Dispensed (gal)': formatGallons(calculateDispensedGal([draw])),
    Note: draw.note && preventAutoConversion(draw.note),
    'Saved at (UTC)': draw.createdAt,
    'Draw ID': draw.id,
    'Site ID': draw.siteId,
  };
}

/** `draws` is ordered newest first. The file lists them oldest first. */
export function buildDrawsCsv(
  draws: Draw[],
  getSiteName: (siteId: string | null) => string,
): string {
  const records = draws.map((draw) => createRecord(draw, getSiteName(draw.siteId))).reverse();
  return BYTE_ORDER_MARK + unparse(records, { escapeFormulae: FORMULA_PATTERN });
}
