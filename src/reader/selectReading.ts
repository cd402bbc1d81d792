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
  const truncatedText = truncateToTenths(best.text);
  if (truncatedText === null) return null;
  const agreeing = candidates.filter(({ text }) => truncateToTenths(text) === truncatedText);
  const changing = agreeing.filter(({ text }) => text.includes(CHANGING_DIGIT));
  if (sumConfidences(changing) < MIN_RUNNING_PROBABILITY) return null;
  return { text: truncatedText, confidence: sumConfidences(agreeing), isTruncated: true };
}

/** Converts "4.71~" to "4.700". Returns null unless `text` has three decimals. */
function truncateToTenths(text: string): string | null {
  const match = THOUSANDTHS_PATTERN.exec(text);
  return match && `${match[1]}00`;
}

function sumConfidences(readings: Reading[]): number {
  return calculateSum(readings.map(({ confidence }) => confidence));
}
