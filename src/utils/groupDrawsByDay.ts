import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Draw } from '@/domain/draw';

export type DrawDay = { dayStartMs: number; draws: Draw[] };

/** Groups by local calendar day, preserving the order of `draws`. */
export function groupDrawsByDay(draws: Draw[]): DrawDay[] {
  const days = new Map<number, DrawDay>();
  for (const draw of draws) {
    const dayStartMs = startOfDay(draw.createdAt).getTime();
    const day = days.get(dayStartMs) ?? { dayStartMs, draws: [] };
    day.draws.push(draw);
    days.set(dayStartMs, day);
  }
  return [...days.values()];
}

/** Excludes the visit on the day of `dayMs`. Unassigned draws may mix stations, so they have none. */
export function listOtherVisits(draws: Draw[], siteId: string | null, dayMs: number): Draw[][] {
  if (siteId === null) return [];
  return groupDrawsByDay(draws.filter((draw) => draw.siteId === siteId))
    .filter((visit) => !isSameDay(visit.dayStartMs, dayMs))
    .map((visit) => visit.draws);
}
