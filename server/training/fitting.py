"""Fits one network to encoded examples."""

import math
import random

import torch
from torch import Tensor, nn

from training.encoding import join_examples
from training.examples import Example
from training.network import OUTPUT_COUNT, Batch, Network

EPOCH_COUNT = 18
BATCH_SIZE = 32
LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.05
MAX_GRADIENT_NORM = 2.0
# Keeps the gradient of a typical batch below MAX_GRADIENT_NORM.
LOSS_SCALE = 0.01
# Examples whose token counts differ by less than this may share a batch.
LENGTH_JITTER = 4

EncodedExample = tuple[Example, Batch]


def fit_network(network: Network, corpus: list[list[EncodedExample]]) -> None:
    """Train `network` in place. Each epoch takes one variant of each entry of `corpus`."""
    optimizer = torch.optim.AdamW(
        network.parameters(), LEARNING_RATE, weight_decay=WEIGHT_DECAY, fused=True
    )
    step_count = EPOCH_COUNT * math.ceil(len(corpus) / BATCH_SIZE)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, step_count)
    for _ in range(EPOCH_COUNT):
        for batch in _sample_batches(corpus):
            logits = network(join_examples([inputs for _, inputs in batch]))
            optimizer.zero_grad()
            _compute_loss(logits, [example for example, _ in batch]).backward()
            nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
            optimizer.step()
            schedule.step()
    network.eval()


def _sample_batches(corpus: list[list[EncodedExample]]) -> list[list[EncodedExample]]:
    """Group examples of similar length, which keeps padding short."""
    examples = [random.choice(variants) for variants in corpus]
    examples.sort(key=lambda e: len(e[0].features.token_names) + random.uniform(0, LENGTH_JITTER))
    batches = [examples[i : i + BATCH_SIZE] for i in range(0, len(examples), BATCH_SIZE)]
    random.shuffle(batches)
    return batches


def _compute_loss(logits: Tensor, examples: list[Example]) -> Tensor:
    """Judge each keyword id by its highest mention, as one accepted mention yields the keyword."""
    target_indices: list[int] = []
    targets: list[list[bool]] = []
    weights: list[list[float]] = []
    for example in examples:
        target_indices += [len(targets) + index for index in example.target_indices]
        targets += example.targets
        weights += example.weights
    indices = torch.tensor(target_indices)[:, None].expand_as(logits)
    highest_logits = torch.zeros(len(targets), OUTPUT_COUNT).scatter_reduce(
        0, indices, logits, "amax", include_self=False
    )
    return LOSS_SCALE * nn.functional.binary_cross_entropy_with_logits(
        highest_logits, torch.tensor(targets).float(), torch.tensor(weights), reduction="sum"
    )
