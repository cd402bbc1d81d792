import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { MAX_DRAW_COUNT } from '@/domain/draw';
import { GASOLINE_GRADES, GRADES } from '@/domain/grade';
import { convertTagsToSettings, DEFAULT_SETTINGS } from '@/domain/settings';
import type { DrawStore } from '@/services/types';

import { createSampleDraw, type SampleDrawOptions } from './createSampleDraw';

type SampleResult = Omit<SampleDrawOptions, 'id' | 'wallTimeMs'>;

const DRAW_INTERVAL_MS = 210_000;
const TYPICAL_NET_GAL = 4.2;

function addSite(drawStore: DrawStore, name: string, nowMs: number): string {
  const id = crypto.randomUUID();
  drawStore.addSite({ id, name, createdAt: subDays(nowMs, 30).toISOString() });
  return id;
}

/** Saves `results` in order, within one day that ends at `endMs`, and selects the last one. */
function addVisit(
  drawStore: DrawStore,
  siteId: string | null,
  endMs: number,
  results: SampleResult[],
) {
  const intervalMs = Math.min(
    DRAW_INTERVAL_MS,
    (endMs - startOfDay(endMs).getTime()) / results.length,
  );
  results.forEach((result, index) => {
    const draw = createSampleDraw({
      id: crypto.randomUUID(),
      wallTimeMs: endMs - (results.length - 1 - index) * intervalMs,
      elapsedMs: Math.round((60 * TYPICAL_NET_GAL) / result.gpm) * 1000 + ((index * 137) % 500),
      siteId,
      ...result,
    });
    drawStore.saveDraw(draw);
    drawStore.saveSettings({
      ...DEFAULT_SETTINGS,
      ...convertTagsToSettings(draw),
      offsetGal: 0.5,
      helpSeen: true,
    });
  });
}

function getPastAfternoonMs(nowMs: number, dayCount: number): number {
  return setHours(startOfDay(subDays(nowMs, dayCount)), 15).getTime();
}

/** Each row holds one pump's Regular, Midgrade and Premium rates. */
function createGasolineResults(gpmRows: number[][]): SampleResult[] {
  return gpmRows.flatMap((gpmRow, pumpIndex) =>
    gpmRow.map((gpm, gradeIndex) => ({
      gpm,
      pumpNumber: String(pumpIndex + 1),
      grade: GASOLINE_GRADES[gradeIndex],
    })),
  );
}

/** Cycles through 24 pumps and all six grades, with rates in every status. */
function createFullLogResults(gradeOther: string): SampleResult[] {
  return Array.from({ length: MAX_DRAW_COUNT }, (_, index) => {
    const grade = GRADES[index % GRADES.length];
    return {
      pumpNumber: String(Math.floor((index * 24) / MAX_DRAW_COUNT) + 1),
      grade,
      gradeOther: grade === 'Other' ? gradeOther : null,
      gpm: 5.2 + ((index * 37) % 53) / 10,
    };
  });
}

export function seedSampleWeek(drawStore: DrawStore, nowMs: number): void {
  const mapleId = addSite(drawStore, 'Maple St', nowMs);
  const harborId = addSite(drawStore, 'Harbor Rd', nowMs);
  addSite(drawStore, 'Airport Fleet Yard', nowMs);

  addVisit(drawStore, mapleId, getPastAfternoonMs(nowMs, 6), [
    { pumpNumber: '4', gpm: 5.48, note: 'Slow flow reported. Filter on order.' },
    { pumpNumber: '3', gpm: 8.31 },
  ]);
  addVisit(drawStore, null, getPastAfternoonMs(nowMs, 4), [
    { pumpNumber: '2A', grade: 'E85', gpm: 7.77 },
  ]);
  addVisit(drawStore, harborId, getPastAfternoonMs(nowMs, 2), [
    ...createGasolineResults([
      [9.12, 8.84, 8.67],
      [8.95, 8.71, 8.58],
      [5.21, 5.08, 4.96],
      [9.31, 9.06, 8.9],
    ]),
    { pumpNumber: '12', grade: 'Diesel', gpm: 31.7, mode: 'camera', note: 'Truck lane' },
  ]);
  addVisit(drawStore, mapleId, nowMs, [
    ...createGasolineResults([
      [10.62, 7.1, 4.22],
      [8.8, 6.95, 4.1],
      [8.15, 6.71, 4.31],
      [4.62, 6.88, 4.05],
      [9.01],
    ]),
    { pumpNumber: '4', gpm: 8.42, elapsedMs: 30_000, note: 'After filter change' },
    { pumpNumber: '5', grade: 'Midgrade', gpm: 7.02, mode: 'camera' },
  ]);
}

/** Saves the first two `results` as last week's visit to Maple St, and the rest as today's. */
function addRepeatVisit(drawStore: DrawStore, nowMs: number, results: SampleResult[]) {
  const siteId = addSite(drawStore, 'Maple St', nowMs);
  addVisit(drawStore, siteId, getPastAfternoonMs(nowMs, 7), results.slice(0, 2));
  addVisit(drawStore, siteId, nowMs, results.slice(2));
}

export function seedShortLog(drawStore: DrawStore, nowMs: number): void {
  const results = createGasolineResults([
    [10.62, 7.1, 4.22],
    [8.8, 6.95],
  ]);
  addRepeatVisit(drawStore, nowMs, results);
}

/** Fills the log, with a site name, pump number, grade name and note of the maximum lengths. */
export function seedDrawLimit(drawStore: DrawStore, nowMs: number): void {
  const siteName = 'Interstate 95 Northbound Travel Plaza & Truck Stop, Exit 104';
  const gradeOther = 'Ethanol-Free Premium';
  const note = 'Replaced the filter, swivel and hose; ran two more draws. '.repeat(4).slice(0, 200);
  addVisit(drawStore, addSite(drawStore, siteName, nowMs), nowMs, [
    ...createFullLogResults(gradeOther).slice(1),
    { pumpNumber: 'TRUCK-12AB', grade: 'Other', gradeOther, gpm: 38.45, note },
  ]);
}

export function seedManySites(drawStore: DrawStore, nowMs: number): void {
  for (let storeNumber = 2; storeNumber <= 500; storeNumber++) {
    addSite(drawStore, `Store ${storeNumber}`, nowMs);
  }
  addRepeatVisit(drawStore, nowMs, createFullLogResults('Kerosene'));
  drawStore.saveSettings({ ...drawStore.getSettings(), limitNoticeSeen: true });
}
