import { calculateSum } from './arithmetic';
import { sumByText, type TextProbabilities } from './decodeTexts';
import { CHANGING_DIGIT } from './networkFormat';

/** What the display most probably shows. `text` is not necessarily a number. */
export type Reading = { text: string; confidence: number; isTruncated?: boolean };

/** Three decimals, of which the last two may be changing. Captures the text up to the tenths. */
const THOUSANDTHS_PATTERN = new RegExp(`^(\\d+\\.\\d)[\\d${CHANGING_DIGIT}]{2}$`);
const MIN_RUNNING_PROBABILITY = 0.5;

/** Returns the text with the highest mean probability over `passes`. */
export function selectReading(passes: TextProbabilities[]): Reading {
  const candidates = [...sumByText(passes.flatMap((pass) => [...pass]))]
    .map(([text, probabilitySum]) => ({ text, confidence: probabilitySum / passes.length }))
    .sort((first, second) => second.confidence - first.confidence);
  const [best = { text: '', confidence: 0 }] = candidates;
  return selectRunningReading(best, candidates) ?? best;
}

/**
 * Reads a running dispenser to the tenth: every candidate that agrees with `best` up to there
 * supports the result. Returns null unless a later digit is probably changing.
 */
function selectRunningReading(best: Reading, candidates: Reading[]): Reading | null {
  const leadingText = THOUSANDTHS_PATTERN.exec(best.text)?.[1];
  if (leadingText === undefined) return null;
  const agreeingReadings = candidates.filter(({ text }) => text.startsWith(leadingText));
  const changingReadings = agreeingReadings.filter(({ text }) => text.includes(CHANGING_DIGIT));
  if (sumConfidences(changingReadings) < MIN_RUNNING_PROBABILITY) return null;
  return {
    text: `${leadingText}00`,
    confidence: sumConfidences(agreeingReadings),
    isTruncated: true,
  };
}

function sumConfidences(readings: Reading[]): number {
  return calculateSum(readings.map(({ confidence }) => confidence));
}
