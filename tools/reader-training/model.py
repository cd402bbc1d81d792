"""The network. src/reader/network.ts runs the exported form of the same layers."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

# Each column predicts the row center and the log digit height after its class logits.
GEOMETRY_CHANNEL_COUNT = 2


@dataclass(frozen=True)
class LayerSpec:
    """One convolution. Pairs are (vertical, horizontal)."""

    output_channel_count: int
    kernel: tuple[int, int]
    padding: tuple[int, int] = (0, 0)
    stride: tuple[int, int] = (1, 1)
    dilation: tuple[int, int] = (1, 1)
    is_residual: bool = False
    has_relu: bool = True


HIDDEN_LAYER_SPECS = (
    # Find strokes, then segments, while reducing 40x144 pixels to 5x36.
    LayerSpec(16, (4, 4), padding=(1, 1), stride=(2, 2)),
    LayerSpec(32, (3, 3), padding=(1, 1), stride=(2, 2)),
    LayerSpec(32, (3, 3), padding=(1, 1), is_residual=True),
    LayerSpec(48, (3, 3), padding=(1, 1), stride=(2, 1)),
    LayerSpec(48, (3, 3), padding=(1, 1), is_residual=True),
    # Collapse each column to one vector.
    LayerSpec(64, (5, 1)),
    # Compare each column with the digits on either side.
    *(
        LayerSpec(64, (1, 3), padding=(0, dilation), dilation=(1, dilation), is_residual=True)
        for dilation in (1, 2, 4, 8, 1)
    ),
)


class Layer(nn.Module):
    """A convolution. Batch normalization precedes a ReLU; the output layer has a bias instead."""

    def __init__(self, input_channel_count: int, spec: LayerSpec) -> None:
        super().__init__()
        self.spec = spec
        # A matrix because Muon requires one. Columns are ordered by kernel y, kernel x, channel.
        patch_size = spec.kernel[0] * spec.kernel[1] * input_channel_count
        self.weight = nn.Parameter(torch.empty(spec.output_channel_count, patch_size))
        nn.init.kaiming_uniform_(self.weight)
        self.batch_norm = nn.BatchNorm2d(spec.output_channel_count) if spec.has_relu else None
        self.bias = None if spec.has_relu else nn.Parameter(torch.zeros(spec.output_channel_count))

    def forward(self, inputs: Tensor) -> Tensor:
        spec = self.spec
        kernel = self.weight.view(spec.output_channel_count, *spec.kernel, -1).permute(0, 3, 1, 2)
        outputs = functional.conv2d(
            inputs, kernel, self.bias, spec.stride, spec.padding, spec.dilation
        )
        if self.batch_norm is not None:
            outputs = self.batch_norm(outputs)
        if spec.is_residual:
            outputs += inputs
        return outputs.relu_() if spec.has_relu else outputs


def create_network(input_channel_count: int, class_count: int) -> nn.Sequential:
    """Return a network whose output is (batch, class_count + geometry channels, 1, columns)."""
    output_spec = LayerSpec(class_count + GEOMETRY_CHANNEL_COUNT, (1, 1), has_relu=False)
    network = nn.Sequential()
    for spec in (*HIDDEN_LAYER_SPECS, output_spec):
        network.append(Layer(input_channel_count, spec))
        input_channel_count = spec.output_channel_count
    return network
