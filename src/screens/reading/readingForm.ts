import { mixed, object, string, type ObjectSchema } from 'yup';

import { parseNote } from '@/domain/draw';
import { calculateMeasurement, type Measurement, type MeterValues } from '@/domain/measurement';
import {
  getFinalElapsedMs,
  isManualDraw,
  type ReadingDraft,
  type StoppedTimer,
} from '@/domain/timer';
import type { Validation } from '@/domain/validation';
import { OFFSETS_GAL, parseReading, parseTotal, type OffsetGal } from '@/domain/volume';
import { createTextSchema } from '@/utils/createTextSchema';
import { formatGallons } from '@/utils/formatNumbers';

const unusedFieldSchema = string().defined();

/** Validates each field alone. `measureDraft` applies the rules that span several fields. */
export function createReadingSchema(timer: StoppedTimer): ObjectSchema<ReadingDraft> {
  const isManual = isManualDraw(timer);
  const totalSchema = isManual ? unusedFieldSchema : createTextSchema(parseTotal);
  return object({
    readingText: isManual ? createTextSchema(parseReading) : unusedFieldSchema,
    startTotalText: totalSchema,
    stopTotalText: totalSchema,
    offsetGal: mixed<OffsetGal>().oneOf(OFFSETS_GAL).required(),
    noteText: createTextSchema(parseNote),
  });
}

export function createInitialDraft({
  startTotal,
  stopTotal,
  offsetGal,
}: StoppedTimer): ReadingDraft {
  return {
    readingText: '',
    startTotalText: startTotal === null ? '' : formatGallons(startTotal),
    stopTotalText: stopTotal === null ? '' : formatGallons(stopTotal),
    offsetGal,
    noteText: '',
  };
}

function parseMeterValues(draft: ReadingDraft, timer: StoppedTimer): MeterValues | null {
  if (isManualDraw(timer)) {
    const reading = parseReading(draft.readingText);
    if (!reading.isValid) return null;
    return { mode: 'manual', readingGal: reading.value, startTotal: null, stopTotal: null };
  }

  const startTotal = parseTotal(draft.startTotalText);
  const stopTotal = parseTotal(draft.stopTotalText);
  if (!startTotal.isValid || !stopTotal.isValid) return null;
  return {
    mode: 'camera',
    readingGal: null,
    startTotal: startTotal.value,
    stopTotal: stopTotal.value,
  };
}

/** Returns null while a gallons field does not hold a number. */
export function measureDraft(
  draft: ReadingDraft,
  timer: StoppedTimer,
): Validation<Measurement> | null {
  const meterValues = parseMeterValues(draft, timer);
  return (
    meterValues && calculateMeasurement(meterValues, draft.offsetGal, getFinalElapsedMs(timer))
  );
}
