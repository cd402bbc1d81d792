/** The input and output layout of the network, shared by the reader and the training data. */

export const INPUT_WIDTH = 144;
export const INPUT_HEIGHT = 40;
export const INPUT_CHANNEL_COUNT = 2;

/** The network makes one prediction for each of this many vertical strips of its input. */
export const COLUMN_COUNT = 36;

/** No symbol is centered in the column. */
export const BLANK = '_';
/** A decimal point or a decimal comma. */
export const DECIMAL_MARK = '.';
/** A digit that the edge of the frame cuts through. */
export const CUT_DIGIT = '#';
/** A digit that changed during the exposure, so that it is blurred or superimposed on another. */
export const CHANGING_DIGIT = '~';

/** The symbol of each output class, by class index. */
export const SYMBOLS = [BLANK, ...'0123456789', DECIMAL_MARK, CUT_DIGIT, CHANGING_DIGIT];

/** `values` is indexed by row, then column, then channel. */
export type Tensor = { width: number; height: number; channelCount: number; values: Float32Array };
