import { isSameDay } from 'date-fns/isSameDay';

import type { Draw } from '@/domain/draw';

/** Excludes the day of `dayMs`. Unassigned draws may mix stations, so they have no other visits. */
export function listOtherVisitDraws(draws: Draw[], siteId: string | null, dayMs: number): Draw[] {
  if (siteId === null) return [];
  return draws.filter((draw) => draw.siteId === siteId && !isSameDay(draw.createdAt, dayMs));
}
