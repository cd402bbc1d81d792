import { type Convolution, createWeightBlocks } from './convolution';
import encodedLayers from './weights.json';
import { yieldToEventLoop } from './yieldToEventLoop';

export type Layer = Convolution & { isResidual: boolean; hasRelu: boolean };

type EncodedLayer = (typeof encodedLayers)[number];

/** Decodes weights.json, which tools/reader-training/export.py writes, one layer a task. */
export async function loadLayers(): Promise<Layer[]> {
  const layers = [];
  for (const encodedLayer of encodedLayers) {
    await yieldToEventLoop();
    layers.push(decodeLayer(encodedLayer));
  }
  return layers;
}

/** The weights are stored as int8, with one scale for each output channel. */
function decodeLayer({ weightsBase64, scales, ...layer }: EncodedLayer): Layer {
  const quantizedWeights = decodeInt8(weightsBase64);
  const patchSize = quantizedWeights.length / scales.length;
  const channelWeights = scales.map((scale, channel) =>
    Array.from(
      quantizedWeights.subarray(channel * patchSize, (channel + 1) * patchSize),
      (quantizedWeight) => quantizedWeight * scale,
    ),
  );
  return { ...layer, weightBlocks: createWeightBlocks(channelWeights) };
}

export function decodeInt8(base64: string): Int8Array {
  const byteString = atob(base64);
  return new Int8Array(byteString.length).map((_, index) => byteString.charCodeAt(index));
}
