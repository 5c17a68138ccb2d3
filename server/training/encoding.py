"""Turns features into the tensors of a batch."""

from collections import Counter

import numpy as np
import torch
from torch import Tensor
from torch.nn.utils.rnn import pad_sequence

from doran.voice.keywords.features import Features, encode_names
from training.network import Batch

MIN_NAME_COUNT = 2
MAX_NAMES_PER_TOKEN = 16


class Encoder:
    """Holds what is fitted to the corpus before training: the names and the vector scaling."""

    def __init__(self, corpus: list[Features]) -> None:
        counts = Counter(
            name for f in corpus for names in f.token_names + f.mention_names for name in names
        )
        self.names = ["", *sorted(name for name in counts if counts[name] >= MIN_NAME_COUNT)]
        self._rows_by_name = {name: row for row, name in enumerate(self.names)}
        vectors = np.unique(np.concatenate([f.token_vectors for f in corpus]), axis=0)
        self.vector_mean = vectors.mean(axis=0)
        centered = vectors - self.vector_mean
        variances, directions = np.linalg.eigh(centered.T @ centered / len(vectors))
        self.vector_whitening = 0.5 * directions / np.sqrt(variances)

    def encode_features(self, features: Features) -> Batch:
        """Return a batch of one example, without the batch axis."""
        vectors = (features.token_vectors - self.vector_mean) @ self.vector_whitening
        return Batch(
            token_rows=self._encode_names(features.token_names),
            token_vectors=torch.from_numpy(vectors),
            mention_rows=self._encode_names(features.mention_names),
            example_indices=torch.zeros(len(features.mention_names), dtype=torch.long),
            first_token_indices=torch.tensor(features.first_token_indices),
            last_token_indices=torch.tensor(features.last_token_indices),
        )

    def _encode_names(self, name_lists: list[list[str]]) -> Tensor:
        rows = encode_names(name_lists, self._rows_by_name, width=MAX_NAMES_PER_TOKEN)
        return torch.from_numpy(rows)


def join_examples(examples: list[Batch]) -> Batch:
    """Return one batch of the results of `encode_features`."""
    return Batch(
        token_rows=pad_sequence([e.token_rows for e in examples], batch_first=True),
        token_vectors=pad_sequence([e.token_vectors for e in examples], batch_first=True),
        mention_rows=torch.cat([e.mention_rows for e in examples]),
        example_indices=torch.cat([e.example_indices + i for i, e in enumerate(examples)]),
        first_token_indices=torch.cat([e.first_token_indices for e in examples]),
        last_token_indices=torch.cat([e.last_token_indices for e in examples]),
    )
