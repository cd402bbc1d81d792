import type { RecognizedTotal } from '@/services/types';

import { calculateSum } from './arithmetic';
import { sumByText, type TextProbabilities } from './decodeTexts';
import { CHANGING_DIGIT, DECIMAL_MARK } from './networkFormat';

/** Three or more digits, or two around a decimal mark. Anything shorter is usually print. */
const STEADY_TOTAL_PATTERN = /^(\d{3,}|\d+\.\d+)$/;
/** A total with two digits after its tenths, either of which may be changing. */
const THOUSANDTHS_TOTAL_PATTERN = new RegExp(`^(\\d+\\.\\d)[\\d${CHANGING_DIGIT}]{2}$`);

/**
 * Returns the text with the highest mean probability over `passes` as a total, or null if that
 * text is not a complete number.
 */
export function selectTotal(passes: TextProbabilities[]): RecognizedTotal | null {
  const candidates = [...sumByText(passes.flatMap((pass) => [...pass]))]
    .map(([text, probabilitySum]) => ({ text, probability: probabilitySum / passes.length }))
    .sort((first, second) => second.probability - first.probability);
  const [best] = candidates;
  if (!best) return null;
  if (STEADY_TOTAL_PATTERN.test(best.text)) return createTotal(best.text, best.probability);

  // A running dispenser is read to the tenth, so every text that agrees up to there supports it.
  const truncatedText = truncateToTenths(best.text);
  if (truncatedText === null) return null;
  const supportingProbabilities = candidates
    .filter(({ text }) => truncateToTenths(text) === truncatedText)
    .map(({ probability }) => probability);
  return createTotal(truncatedText, calculateSum(supportingProbabilities));
}

/** Converts "4.71~" to "4.700". Returns null unless `text` has three decimals. */
function truncateToTenths(text: string): string | null {
  const match = THOUSANDTHS_TOTAL_PATTERN.exec(text);
  return match && `${match[1]}00`;
}

function createTotal(text: string, probability: number): RecognizedTotal {
  const [, decimals = ''] = text.split(DECIMAL_MARK);
  return {
    value: Number(text),
    decimalCount: decimals.length,
    confidence: Math.min(probability, 1),
  };
}
