import { applyConvolution } from './convolution';
import type { Layer } from './loadLayers';
import type { Tensor } from './networkFormat';
import { yieldToEventLoop } from './yieldToEventLoop';

/** A whole pass in one task would block the JavaScript thread for about 100 ms on Hermes. */
const LAYERS_PER_TASK = 3;

/** Runs `input` through `layers`, the exported form of tools/reader-training/model.py. */
export async function runNetwork(layers: Layer[], input: Tensor): Promise<Tensor> {
  let tensor = input;
  for (const [layerIndex, layer] of layers.entries()) {
    if (layerIndex % LAYERS_PER_TASK === 0) await yieldToEventLoop();
    tensor = applyLayer(tensor, layer);
  }
  return tensor;
}

function applyLayer(input: Tensor, layer: Layer): Tensor {
  const { isResidual, hasRelu } = layer;
  const output = applyConvolution(input, layer);
  const { values } = output;
  const valueCount = values.length;
  for (let index = 0; index < valueCount; index++) {
    const value = isResidual ? values[index]! + input.values[index]! : values[index]!;
    values[index] = hasRelu && value < 0 ? 0 : value;
  }
  return output;
}
