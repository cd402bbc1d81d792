"""Writes a checkpoint as the reader's weights, and the fixture that tests its forward pass."""

import argparse
import base64
import json
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn.utils.fusion import fuse_linear_bn_weights

from dataset import Dataset
from model import Layer, create_network

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
WEIGHTS_PATH = Path("src/reader/weights.json")
FIXTURE_PATH = Path("test/fixtures/readerForwardPass.json")
MAX_INT8 = 127


def fold_batch_norm(layer: Layer) -> None:
    """Replace the layer's batch normalization with an equivalent weight and bias."""
    norm = layer.batch_norm
    if norm is None:
        return
    assert norm.running_mean is not None and norm.running_var is not None
    layer.weight, layer.bias = fuse_linear_bn_weights(
        layer.weight, None, norm.running_mean, norm.running_var, norm.eps, norm.weight, norm.bias
    )
    layer.batch_norm = None


def quantize_layer(layer: Layer) -> dict[str, object]:
    """Round the weights to int8 in place, and return the layer in the format of weights.json."""
    fold_batch_norm(layer)
    assert layer.bias is not None
    scales = layer.weight.abs().amax(dim=1, keepdim=True) / MAX_INT8
    quantized_weights = (layer.weight / scales).round()
    layer.weight.copy_(quantized_weights * scales)
    return {
        "kernel": encode_pair(layer.spec.kernel),
        "stride": encode_pair(layer.spec.stride),
        "padding": encode_pair(layer.spec.padding),
        "dilation": encode_pair(layer.spec.dilation),
        "isResidual": layer.spec.is_residual,
        "hasRelu": layer.spec.has_relu,
        "biases": encode_floats(layer.bias),
        "scales": encode_floats(scales),
        "weightsBase64": encode_int8(quantized_weights),
    }


def create_fixture(network: nn.Sequential, dataset: Dataset) -> dict[str, object]:
    """Return the first sample and the network's output for it, both with channels last."""
    inputs = dataset.load_batch([(0, 0)]).inputs
    return {
        "inputScale": dataset.input_scale,
        "inputBase64": encode_int8((inputs * dataset.input_scale).round().permute(0, 2, 3, 1)),
        "expectedOutput": encode_floats(network(inputs).permute(0, 2, 3, 1)),
    }


def encode_pair(pair: tuple[int, int]) -> dict[str, int]:
    return {"y": pair[0], "x": pair[1]}


def encode_floats(values: Tensor) -> list[float]:
    return [float(f"{value:.7g}") for value in values.flatten().tolist()]


def encode_int8(values: Tensor) -> str:
    return base64.b64encode(values.to(torch.int8).numpy().tobytes()).decode()


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--output-root", type=Path, default=REPOSITORY_ROOT)
    arguments = parser.parse_args()

    dataset = Dataset(arguments.dataset_directory)
    network = create_network(dataset.input_channel_count, dataset.class_count).eval()
    network.load_state_dict(torch.load(arguments.checkpoint_path))
    weights = [quantize_layer(layer) for layer in network if isinstance(layer, Layer)]
    fixture = create_fixture(network, dataset)
    for relative_path, content in ((WEIGHTS_PATH, weights), (FIXTURE_PATH, fixture)):
        output_path = arguments.output_root / relative_path
        output_path.parent.mkdir(parents=True, exist_ok=True)
        output_path.write_text(json.dumps(content, separators=(",", ":")) + "\n")


if __name__ == "__main__":
    main()
