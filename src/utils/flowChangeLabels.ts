import { isSameDay } from 'date-fns/isSameDay';

import type { FlowChange } from '@/domain/flowChange';

import { formatShortDate, formatTime } from './formatDates';
import { formatGpm } from './formatNumbers';

/** Formats as "Up 3.80 GPM", "Down 0.86 GPM" or "No change". */
export function formatFlowDelta({ deltaGpm }: FlowChange): string {
  if (deltaGpm === 0) return 'No change';
  return `${deltaGpm > 0 ? 'Up' : 'Down'} ${formatGpm(Math.abs(deltaGpm))} GPM`;
}

/** Formats as "from 4.62 at 9:02 AM" within one day, and as "from 5.48 on Jan 2" across days. */
export function formatFlowBaseline({ draw, previousDraw }: FlowChange): string {
  const { gpm, createdAt } = previousDraw;
  return isSameDay(createdAt, draw.createdAt)
    ? `from ${formatGpm(gpm)} at ${formatTime(createdAt)}`
    : `from ${formatGpm(gpm)} on ${formatShortDate(createdAt, Date.parse(draw.createdAt))}`;
}
