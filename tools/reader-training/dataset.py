"""Reads the shards that renderDataset.ts writes."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor


@dataclass(frozen=True)
class Batch:
    inputs: Tensor  # (batch, channels, height, width)
    column_classes: Tensor  # (batch, columns), 0 where no symbol is centered
    column_geometry: Tensor  # (batch, columns, 2): row center and log digit height


class Dataset:
    """Memory-maps every shard in a directory."""

    def __init__(self, directory: Path) -> None:
        shard_paths = sorted(directory.glob("shard-*.bin"))
        if not shard_paths:
            raise FileNotFoundError(f"directory contains no shard-*.bin file: {directory}")
        dataset_format = json.loads((directory / "format.json").read_text())
        self.class_count: int = dataset_format["classCount"]
        self.input_channel_count: int = dataset_format["inputShape"][-1]
        self.input_scale: float = dataset_format["inputScale"]
        record_type = np.dtype(
            [
                ("input", np.int8, dataset_format["inputShape"]),
                ("target", np.float32, dataset_format["targetShape"]),
            ]
        )
        self.shards = [np.asarray(np.memmap(path, record_type, mode="r")) for path in shard_paths]

    def iterate_batches(self, batch_size: int, seed: int) -> Iterator[Batch]:
        """Yield batches indefinitely, reshuffling after each epoch."""
        generator = np.random.default_rng(seed)
        locations = np.array(
            [
                (shard_index, record_index)
                for shard_index, shard in enumerate(self.shards)
                for record_index in range(len(shard))
            ]
        )
        while True:
            locations = generator.permutation(locations)
            for end in range(batch_size, len(locations) + 1, batch_size):
                yield self.load_batch(locations[end - batch_size : end].tolist())

    def load_batch(self, locations: list[tuple[int, int]]) -> Batch:
        """Load the records at the given (shard index, record index) pairs."""
        records = [self.shards[shard_index][index] for shard_index, index in locations]
        inputs = torch.from_numpy(np.stack([record["input"] for record in records]))
        targets = torch.from_numpy(np.stack([record["target"] for record in records]))
        return Batch(
            inputs=inputs.float().div_(self.input_scale).permute(0, 3, 1, 2),
            column_classes=targets[:, :, 0].long(),
            column_geometry=targets[:, :, 1:],
        )
