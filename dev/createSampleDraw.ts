import { createDraw, type Draw, type DrawDetails } from '@/domain/draw';
import { calculateMeasurement, type MeterValues, type Mode } from '@/domain/measurement';
import { sumGallons, type OffsetGal } from '@/domain/volume';

export type SampleDrawOptions = Partial<DrawDetails> & {
  id: string;
  wallTimeMs: number;
  gpm: number;
  mode?: Mode;
  offsetGal?: OffsetGal;
  elapsedMs?: number;
};

/** Builds a consistent draw whose reading is chosen to give `gpm`. */
export function createSampleDraw({
  id,
  wallTimeMs,
  gpm,
  mode = 'manual',
  offsetGal = 0.5,
  elapsedMs = 30_000,
  ...details
}: SampleDrawOptions): Draw {
  const gallons = sumGallons([offsetGal, (gpm * elapsedMs) / 60_000]);
  const meterValues: MeterValues =
    mode === 'manual'
      ? { mode, readingGal: gallons, startTotal: null, stopTotal: null }
      : { mode, readingGal: null, startTotal: 0, stopTotal: gallons };
  const measurement = calculateMeasurement(meterValues, offsetGal, elapsedMs);
  if (!measurement.isValid) throw new Error(`Invalid sample draw "${id}": ${measurement.message}`);

  return createDraw(id, wallTimeMs, measurement.value, {
    siteId: null,
    pumpNumber: '1',
    grade: 'Regular',
    gradeOther: null,
    note: null,
    ...details,
  });
}
