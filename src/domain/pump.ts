import { compareNaturally, normalizeName, parseName } from './text';
import type { Validation } from './validation';

const MAX_PUMP_NUMBER_LENGTH = 10;

/** Converts to upper case and drops leading zeros, so that "02a" and "2A" are one pump. */
export function parsePumpNumber(text: string): Validation<string> {
  const pumpNumber = normalizeName(text)
    .toUpperCase()
    .replace(/^0+(?=\d)/, '');
  return parseName(pumpNumber, 'Pump number', MAX_PUMP_NUMBER_LENGTH);
}

/** Follows the sequence 4, 5 or the sequence 2A, 2B, 3A. Any other label has no successor. */
export function getNextPumpNumber(pumpNumber: string): string | null {
  const match = /^(\d{1,4})([AB]?)$/.exec(pumpNumber);
  if (!match) return null;

  const [, digits, side] = match;
  if (side === 'A') return `${digits}B`;
  return `${Number(digits) + 1}${side === 'B' ? 'A' : ''}`;
}

/** Returns each pump number once, in natural order. */
export function listPumpNumbers(draws: { pumpNumber: string }[]): string[] {
  return [...new Set(draws.map((draw) => draw.pumpNumber))].sort(compareNaturally);
}
