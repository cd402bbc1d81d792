import type { Tensor } from './networkFormat';

type Pair = { x: number; y: number };

export type Convolution = {
  kernel: Pair;
  stride: Pair;
  padding: Pair;
  dilation: Pair;
  /** One for each output channel. The count must be a multiple of BLOCK_SIZE. */
  biases: number[];
  weightBlocks: WeightBlock[];
};

type ChannelIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12 | 13 | 14 | 15;
/** The weights from one input to BLOCK_SIZE output channels. */
type WeightRow = Record<`channel${ChannelIndex}`, number>;
/** One row for each element of a patch, ordered by kernel y, kernel x and input channel. */
type WeightBlock = WeightRow[];

/** The first `length` entries are the nonzero inputs under the kernel and their patch indexes. */
type SparsePatch = { length: number; indexes: number[]; values: number[] };

const BLOCK_SIZE = 16;

/** Regroups weights that are indexed by output channel and then by patch element. */
export function createWeightBlocks(channelWeights: number[][]): WeightBlock[] {
  if (channelWeights.length % BLOCK_SIZE !== 0) {
    throw new RangeError(
      `channelWeights.length must be a multiple of ${BLOCK_SIZE}, got ${channelWeights.length}`,
    );
  }
  return Array.from({ length: channelWeights.length / BLOCK_SIZE }, (_, blockIndex) => {
    const channels = channelWeights.slice(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE);
    return channels[0]!.map((_, patchIndex) => {
      const entries = channels.map((weights, index) => [`channel${index}`, weights[patchIndex]]);
      return Object.fromEntries(entries) as WeightRow;
    });
  });
}

/**
 * A zero-padded 2D convolution, as PyTorch's `conv2d` defines it.
 *
 * Hermes interprets bytecode, so this file minimises instructions. The network takes 100 ms on
 * Hermes 0.12. It takes 197 ms without skipping the zeros that ReLU leaves, 118 ms with arrays for
 * weight rows, and 281 ms with arrays and a loop over channels in place of local sums.
 */
export function applyConvolution(input: Tensor, convolution: Convolution): Tensor {
  const { biases, weightBlocks } = convolution;
  const width = calculateOutputLength(input.width, convolution, 'x');
  const height = calculateOutputLength(input.height, convolution, 'y');
  const channelCount = biases.length;
  const values = new Float32Array(width * height * channelCount);
  const patch: SparsePatch = { length: 0, indexes: [], values: [] };

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * channelCount;
      values.set(biases, offset);
      gatherPatch(input, convolution, { x, y }, patch);
      weightBlocks.forEach((weightBlock, blockIndex) =>
        accumulateBlock(patch, weightBlock, values, offset + blockIndex * BLOCK_SIZE),
      );
    }
  }
  return { width, height, channelCount, values };
}

function calculateOutputLength(
  inputLength: number,
  convolution: Convolution,
  axis: keyof Pair,
): number {
  const { kernel, stride, padding, dilation } = convolution;
  const kernelSpan = (kernel[axis] - 1) * dilation[axis] + 1;
  return Math.floor((inputLength + 2 * padding[axis] - kernelSpan) / stride[axis]) + 1;
}

/** Overwrites `patch` with the nonzero inputs of the output at `position`. */
function gatherPatch(
  input: Tensor,
  convolution: Convolution,
  position: Pair,
  patch: SparsePatch,
): void {
  const { width, height, channelCount, values: inputValues } = input;
  const { kernel, stride, padding, dilation } = convolution;
  const { indexes, values } = patch;
  let length = 0;
  for (let kernelY = 0; kernelY < kernel.y; kernelY++) {
    const y = position.y * stride.y - padding.y + kernelY * dilation.y;
    for (let kernelX = 0; kernelX < kernel.x; kernelX++) {
      const x = position.x * stride.x - padding.x + kernelX * dilation.x;
      if (y < 0 || y >= height || x < 0 || x >= width) continue;
      const inputOffset = (y * width + x) * channelCount;
      const patchOffset = (kernelY * kernel.x + kernelX) * channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        const value = inputValues[inputOffset + channel]!;
        if (value === 0) continue;
        indexes[length] = patchOffset + channel;
        values[length++] = value;
      }
    }
  }
  patch.length = length;
}

/** Adds the product of `patch` and `block` to BLOCK_SIZE elements of `output` from `offset`. */
// prettier-ignore
function accumulateBlock(patch: SparsePatch, block: WeightBlock, output: Float32Array, offset: number): void {
  const { length, indexes, values } = patch;
  let sum0 = 0, sum1 = 0, sum2 = 0, sum3 = 0, sum4 = 0, sum5 = 0, sum6 = 0, sum7 = 0;
  let sum8 = 0, sum9 = 0, sum10 = 0, sum11 = 0, sum12 = 0, sum13 = 0, sum14 = 0, sum15 = 0;
  for (let entryIndex = 0; entryIndex < length; entryIndex++) {
    const value = values[entryIndex]!;
    const weights = block[indexes[entryIndex]!]!;
    sum0 += value * weights.channel0;
    sum1 += value * weights.channel1;
    sum2 += value * weights.channel2;
    sum3 += value * weights.channel3;
    sum4 += value * weights.channel4;
    sum5 += value * weights.channel5;
    sum6 += value * weights.channel6;
    sum7 += value * weights.channel7;
    sum8 += value * weights.channel8;
    sum9 += value * weights.channel9;
    sum10 += value * weights.channel10;
    sum11 += value * weights.channel11;
    sum12 += value * weights.channel12;
    sum13 += value * weights.channel13;
    sum14 += value * weights.channel14;
    sum15 += value * weights.channel15;
  }
  output[offset + 0]! += sum0;
  output[offset + 1]! += sum1;
  output[offset + 2]! += sum2;
  output[offset + 3]! += sum3;
  output[offset + 4]! += sum4;
  output[offset + 5]! += sum5;
  output[offset + 6]! += sum6;
  output[offset + 7]! += sum7;
  output[offset + 8]! += sum8;
  output[offset + 9]! += sum9;
  output[offset + 10]! += sum10;
  output[offset + 11]! += sum11;
  output[offset + 12]! += sum12;
  output[offset + 13]! += sum13;
  output[offset + 14]! += sum14;
  output[offset + 15]! += sum15;
}
