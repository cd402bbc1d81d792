import { BLANK, SYMBOLS } from './networkFormat';

/** The probability of each text, such as "4.710". Improbable texts are left out. */
export type TextProbabilities = Map<string, number>;

const MIN_PATH_PROBABILITY = 1e-4;

/**
 * Decodes per-column probabilities by connectionist temporal classification (CTC). A path picks
 * one symbol in each column and spells the text that remains after merging adjacent repeats and
 * dropping blanks: "_44._7" spells "4.7". A text's probability is the sum over its paths.
 */
export function decodeTexts(columnProbabilities: number[][]): TextProbabilities {
  // A prefix is the text so far, followed by BLANK if the previous column was blank.
  let prefixes: TextProbabilities = new Map([[BLANK, 1]]);
  for (const probabilities of columnProbabilities) {
    const extendedPrefixes: [string, number][] = [];
    prefixes.forEach((prefixProbability, prefix) => {
      SYMBOLS.forEach((symbol, classIndex) => {
        const probability = prefixProbability * probabilities[classIndex]!;
        if (probability < MIN_PATH_PROBABILITY) return;
        const isRepeat = prefix.endsWith(symbol);
        extendedPrefixes.push([isRepeat ? prefix : removeBlank(prefix) + symbol, probability]);
      });
    });
    prefixes = sumByText(extendedPrefixes);
  }
  return sumByText(
    [...prefixes].map(([prefix, probability]) => [removeBlank(prefix), probability]),
  );
}

export function sumByText(entries: [text: string, probability: number][]): TextProbabilities {
  const sums: TextProbabilities = new Map();
  for (const [text, probability] of entries) sums.set(text, (sums.get(text) ?? 0) + probability);
  return sums;
}

function removeBlank(prefix: string): string {
  return prefix.replace(BLANK, '');
}
