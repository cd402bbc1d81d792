/** An 8-bit luma image in row-major order. */
export type GrayscaleFrame = { width: number; height: number; pixels: Uint8Array };

export type RecognizedTotal = {
  value: number;
  /** The number of digits after the display's decimal mark. */
  decimalCount: number;
  /** A probability from 0 to 1. */
  confidence: number;
};

export type TotalReader = {
  read: (frame: GrayscaleFrame) => Promise<RecognizedTotal | null>;
};
