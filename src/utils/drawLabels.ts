import type { Draw, DrawTags } from '@/domain/draw';
import { MAX_IN_RANGE_GPM, MIN_IN_RANGE_GPM, type FlowStatus } from '@/domain/flowRate';
import { getFuelName } from '@/domain/grade';
import type { Mode } from '@/domain/measurement';

import { formatDateTime } from './formatDates';
import { formatGpm } from './formatNumbers';

export const MODE_LABELS: Record<Mode, string> = { manual: 'Manual', camera: 'Camera' };

export const FLOW_STATUS_LABELS: Record<FlowStatus, string> = {
  inRange: 'In range',
  slow: 'Slow',
  overLimit: 'Over limit',
};

export const FLOW_STATUS_DESCRIPTIONS: Record<FlowStatus, string> = {
  inRange: `From ${MIN_IN_RANGE_GPM} GPM up to the federal ${MAX_IN_RANGE_GPM} GPM limit for gasoline.`,
  slow: `Below ${MIN_IN_RANGE_GPM} GPM. This is advisory, not a legal minimum.`,
  overLimit: `Above the federal ${MAX_IN_RANGE_GPM} GPM limit for gasoline. Retest to confirm.`,
};

/** Formats as "Maple St · Pump 4 · Regular". */
export function formatDrawTags(tags: DrawTags, siteName: string): string {
  return `${siteName} · Pump ${tags.pumpNumber} · ${getFuelName(tags)}`;
}

/** Formats as "8.42 GPM on Jan 8, 2027, 9:41 AM". */
export function formatDrawResult(draw: Draw): string {
  return `${formatGpm(draw.gpm)} GPM on ${formatDateTime(draw.createdAt)}`;
}

/** Formats as "Maple St · Pump 4 · Regular, 8.42 GPM on Jan 8, 2027, 9:41 AM". */
export function formatDrawSummary(draw: Draw, siteName: string): string {
  return `${formatDrawTags(draw, siteName)}, ${formatDrawResult(draw)}`;
}
