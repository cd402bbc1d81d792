import type { Random } from './random';

/** Repeated elements are sampled more often. */
const DECIMAL_COUNTS = [0, 0, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 4];
const INTEGER_DIGIT_COUNTS = [1, 1, 2, 2, 2, 2, 2, 3, 3, 3, 4, 4, 4, 5, 6];
const GALLONS_INTEGER_DIGIT_COUNTS = [1, 1, 1, 1, 2, 2, 3];
const GALLONS_DECIMAL_COUNT = 3;
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 8;

export function sampleDigits(random: Random, digitCount: number): string {
  return Array.from({ length: digitCount }, () => random.sampleInteger(0, 9)).join('');
}

/** Returns a volume as a US dispenser shows it, such as "4.710". */
export function sampleGallonsText(random: Random): string {
  const integerPart = sampleDigits(random, random.sampleElement(GALLONS_INTEGER_DIGIT_COUNTS));
  return `${Number(integerPart)}.${sampleDigits(random, GALLONS_DECIMAL_COUNT)}`;
}

export function sampleDisplayText(random: Random): string {
  const isReset = random.sampleBoolean(0.04);
  if (isReset) return random.sampleElement(['0.000', '0.000', '0.00']);
  const isGallons = random.sampleBoolean(0.18);
  if (isGallons) return sampleGallonsText(random);

  const decimalCount = random.sampleElement(DECIMAL_COUNTS);
  const integerDigitCount = random.sampleElement(
    INTEGER_DIGIT_COUNTS.filter(
      (count) => count + decimalCount >= MIN_DIGIT_COUNT && count + decimalCount <= MAX_DIGIT_COUNT,
    ),
  );
  const leadingZeroCount = random.sampleBoolean(0.15) ? Math.floor(integerDigitCount / 2) : 0;
  const integerPart =
    '0'.repeat(leadingZeroCount) + sampleDigits(random, integerDigitCount - leadingZeroCount);
  if (decimalCount === 0) return integerPart;

  const isRound = random.sampleBoolean(0.08);
  return `${integerPart}.${isRound ? '0'.repeat(decimalCount) : sampleDigits(random, decimalCount)}`;
}
