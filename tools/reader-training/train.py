"""Trains the network on rendered shards and writes a checkpoint."""

import argparse
from pathlib import Path

import torch
from torch import nn
from torch.optim.lr_scheduler import LambdaLR

from dataset import Dataset
from loss import calculate_loss
from model import create_network

SEED = 0
BATCH_SIZE = 128
LEARNING_RATE = 0.004
WEIGHT_DECAY = 0.03
MAX_GRADIENT_NORM = 5.0
WARMUP_STEP_COUNT = 100
LOG_INTERVAL_STEP_COUNT = 250


def create_optimizers(network: nn.Sequential) -> list[torch.optim.Optimizer]:
    """Use Muon for the weights of the inner layers and AdamW for all other parameters."""
    inner_weights = [parameter for parameter in network[1:-1].parameters() if parameter.ndim > 1]
    other_parameters = [
        parameter for parameter in network.parameters() if parameter not in set(inner_weights)
    ]
    return [
        torch.optim.Muon(
            inner_weights, LEARNING_RATE, WEIGHT_DECAY, adjust_lr_fn="match_rms_adamw"
        ),
        torch.optim.AdamW(other_parameters, LEARNING_RATE, weight_decay=0, fused=True),
    ]


def train_network(dataset: Dataset, step_count: int, checkpoint_path: Path) -> None:
    """Train from scratch, overwriting checkpoint_path at every log interval and at the end."""

    def calculate_rate_factor(step_index: int) -> float:
        return min((step_index + 1) / WARMUP_STEP_COUNT, 1 - step_index / step_count)

    torch.manual_seed(SEED)
    network = create_network(dataset.input_channel_count, dataset.class_count)
    optimizers = create_optimizers(network)
    schedulers = [LambdaLR(optimizer, calculate_rate_factor) for optimizer in optimizers]
    batches = dataset.iterate_batches(BATCH_SIZE, SEED)
    ctc_losses: list[float] = []

    for step_index in range(step_count):
        batch = next(batches)
        loss, ctc_loss = calculate_loss(network(batch.inputs), batch, step_index)
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        for scheduler in schedulers:
            scheduler.optimizer.step()
            scheduler.step()

        ctc_losses.append(ctc_loss.item())
        if len(ctc_losses) == LOG_INTERVAL_STEP_COUNT or step_index == step_count - 1:
            mean_loss = sum(ctc_losses) / len(ctc_losses)
            print(f"step {step_index + 1}/{step_count}: CTC loss {mean_loss:.4f}", flush=True)
            torch.save(network.state_dict(), checkpoint_path)
            ctc_losses.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    arguments = parser.parse_args()
    # Arithmetic on denormal gradients is slow on a CPU.
    torch.set_flush_denormal(True)
    train_network(
        Dataset(arguments.dataset_directory), arguments.step_count, arguments.checkpoint_path
    )


if __name__ == "__main__":
    main()
