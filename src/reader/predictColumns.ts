import type { GrayscaleFrame } from '@/services/types';

import { calculateSum } from './arithmetic';
import type { Layer } from './loadLayers';
import { runNetwork } from './network';
import { BLANK, SYMBOLS, type Tensor } from './networkFormat';
import { normalizeInput } from './normalizeInput';
import type { Region, RowPoint } from './region';
import { resampleRegion } from './resampleRegion';

/** The network's prediction for one vertical strip of a region. */
export type Column = {
  /** The probability of each of SYMBOLS. */
  probabilities: number[];
  /** Meaningful only where the column holds a symbol. */
  rowPoint: RowPoint;
};

const MAX_BLANK_PROBABILITY_IN_ROW = 0.7;

/** Runs one pass over `region`. */
export async function predictColumns(
  layers: Layer[],
  frame: GrayscaleFrame,
  region: Region,
): Promise<Column[]> {
  const input = normalizeInput(resampleRegion(frame, region));
  return parseColumns(await runNetwork(layers, input), region);
}

/** Converts the network's `output` for `region` to probabilities and frame coordinates. */
function parseColumns(output: Tensor, region: Region): Column[] {
  const { width: columnCount, channelCount, values } = output;
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const channels = [
      ...values.subarray(columnIndex * channelCount, (columnIndex + 1) * channelCount),
    ];
    const [rowCenter, logDigitHeight] = channels.slice(SYMBOLS.length);
    const offsetX = ((columnIndex + 0.5) / columnCount) * region.width;
    return {
      probabilities: applySoftmax(channels.slice(0, SYMBOLS.length)),
      rowPoint: {
        x: region.left + offsetX,
        y: region.top + region.slope * offsetX + rowCenter! * region.height,
        digitHeight: Math.exp(logDigitHeight!) * region.height,
      },
    };
  });
}

/** Returns the row's position at each column that may hold a symbol. */
export function findRowPoints(columns: Column[]): RowPoint[] {
  const blankIndex = SYMBOLS.indexOf(BLANK);
  return columns
    .filter(({ probabilities }) => probabilities[blankIndex]! < MAX_BLANK_PROBABILITY_IN_ROW)
    .map(({ rowPoint }) => rowPoint);
}

function applySoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const sum = calculateSum(exponentials);
  return exponentials.map((exponential) => exponential / sum);
}
