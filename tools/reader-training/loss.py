"""The training objective."""

import torch
from torch import Tensor
from torch.nn import functional

from dataset import Batch
from model import GEOMETRY_CHANNEL_COUNT

GEOMETRY_WEIGHT = 4.0
GEOMETRY_SMOOTH_L1_BETA = 0.05

# CTC accepts a symbol in any column. Cross-entropy at the rendered centers anchors the alignment
# at first, then stays weak so that it does not compete with CTC.
INITIAL_ALIGNMENT_WEIGHT = 0.7
FINAL_ALIGNMENT_WEIGHT = 0.03
ALIGNMENT_DECAY_STEP_COUNT = 700


def calculate_loss(outputs: Tensor, batch: Batch, step_index: int) -> tuple[Tensor, Tensor]:
    """Return the total loss and its CTC term, both per sample."""
    columns = outputs.squeeze(2).transpose(1, 2)
    log_probabilities = columns[:, :, :-GEOMETRY_CHANNEL_COUNT].log_softmax(dim=2)
    batch_size, column_count, _ = columns.shape
    has_symbol = batch.column_classes > 0

    ctc_loss = functional.ctc_loss(
        log_probabilities.transpose(0, 1),
        targets=batch.column_classes[has_symbol],
        input_lengths=batch.column_classes.new_full((batch_size,), column_count),
        target_lengths=has_symbol.sum(dim=1),
        reduction="sum",
    )
    alignment_loss = functional.nll_loss(
        log_probabilities.flatten(0, 1), batch.column_classes.flatten(), reduction="sum"
    )
    geometry_loss = calculate_geometry_loss(columns[:, :, -GEOMETRY_CHANNEL_COUNT:], batch)

    decayed_weight = INITIAL_ALIGNMENT_WEIGHT * (1 - step_index / ALIGNMENT_DECAY_STEP_COUNT)
    symbol_loss = ctc_loss + max(decayed_weight, FINAL_ALIGNMENT_WEIGHT) * alignment_loss
    return symbol_loss / batch_size + GEOMETRY_WEIGHT * geometry_loss, ctc_loss / batch_size


def calculate_geometry_loss(predicted_geometry: Tensor, batch: Batch) -> Tensor:
    """Score the column of each symbol and its two neighbors, where CTC may also emit it."""
    sample_indexes, column_indexes = torch.split(batch.column_classes.nonzero(), 1, dim=1)
    last_column_index = predicted_geometry.shape[1] - 1
    neighbor_indexes = (column_indexes + torch.tensor([-1, 0, 1])).clamp(0, last_column_index)
    predicted = predicted_geometry[sample_indexes, neighbor_indexes]
    expected = batch.column_geometry[sample_indexes, column_indexes].expand_as(predicted)
    return functional.smooth_l1_loss(predicted, expected, beta=GEOMETRY_SMOOTH_L1_BETA)
