import { calculateGpm } from '@/domain/flowRate';
import type { Measurement } from '@/domain/measurement';
import { calculateNetGal } from '@/domain/volume';
import { formatGallons } from '@/utils/formatNumbers';

export const TEST_CAN_CAPACITY_GAL = 5;

const OFFSET_GAL = 0.5;
const READING_GAL = 4.68;
const ELAPSED_MS = 30_000;
const NET_GAL = calculateNetGal(0, READING_GAL, OFFSET_GAL);

/** The draw that every step of the guide uses. Its reading fits in the test can. */
export const EXAMPLE_MEASUREMENT: Measurement = {
  mode: 'manual',
  readingGal: READING_GAL,
  startTotal: null,
  stopTotal: null,
  offsetGal: OFFSET_GAL,
  netGal: NET_GAL,
  elapsedMs: ELAPSED_MS,
  gpm: calculateGpm(NET_GAL, ELAPSED_MS),
};

export const EXAMPLE_OFFSET_TEXT = formatGallons(OFFSET_GAL);
export const EXAMPLE_READING_TEXT = formatGallons(READING_GAL);
export const EXAMPLE_SALE_TEXT = '15.44';
