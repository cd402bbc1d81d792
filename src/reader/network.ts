import { applyConvolution } from './convolution';
import type { Layer } from './loadLayers';
import type { Tensor } from './networkFormat';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Runs `input` through `layers`, the exported form of tools/reader-training/model.py. */
export async function runNetwork(layers: Layer[], input: Tensor): Promise<Tensor> {
  let tensor = input;
  for (const layer of layers) {
    // A layer over several rows is slow enough on Hermes to need its own task.
    if (tensor.height > 1) await yieldToEventLoop();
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
