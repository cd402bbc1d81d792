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
