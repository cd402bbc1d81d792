import { type Convolution, createWeightBlocks } from './convolution';
import encodedLayers from './weights.json';

export type Layer = Convolution & { isResidual: boolean; hasRelu: boolean };

/** Decodes weights.json, which tools/reader-training/export.py writes. */
export function loadLayers(): Layer[] {
  return encodedLayers.map(({ weightsBase64, scales, ...layer }) => {
    const quantizedWeights = decodeInt8(weightsBase64);
    const patchSize = quantizedWeights.length / scales.length;
    const channelWeights = scales.map((scale, channel) =>
      Array.from(
        quantizedWeights.subarray(channel * patchSize, (channel + 1) * patchSize),
        (quantizedWeight) => quantizedWeight * scale,
      ),
    );
    return { ...layer, weightBlocks: createWeightBlocks(channelWeights) };
  });
}

export function decodeInt8(base64: string): Int8Array {
  const byteString = atob(base64);
  return new Int8Array(byteString.length).map((_, index) => byteString.charCodeAt(index));
}
