"""One network of the context model. doran/voice/keywords/context_model.py runs it with NumPy."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

STATE_SIZE = 64
OUTPUT_COUNT = 3
DROPOUT_PROBABILITY = 0.3
# Hiding names teaches the network to cope with words and keywords that the corpus lacks.
NAME_DROPOUT_PROBABILITY = 0.15


class Batch(NamedTuple):
    """Padded examples. Rows index the embedding, and row 0 is padding."""

    token_rows: Tensor
    token_vectors: Tensor
    mention_rows: Tensor
    # One entry a mention.
    example_indices: Tensor
    first_token_indices: Tensor
    last_token_indices: Tensor


class Network(nn.Module):
    def __init__(self, name_count: int, vector_size: int) -> None:
        super().__init__()
        self.embedding = nn.Embedding(name_count, STATE_SIZE, padding_idx=0)
        nn.init.normal_(self.embedding.weight[1:], std=0.1)
        self.vector_layer = nn.Linear(vector_size, STATE_SIZE)
        self.lstm = nn.LSTM(STATE_SIZE, STATE_SIZE, bidirectional=True, batch_first=True)
        self.hidden_layer = nn.Linear(4 * STATE_SIZE, STATE_SIZE)
        self.output_layer = nn.Linear(STATE_SIZE, OUTPUT_COUNT)
        self.dropout = nn.Dropout(DROPOUT_PROBABILITY)

    def forward(self, batch: Batch) -> Tensor:
        inputs = self._embed_rows(batch.token_rows)
        inputs = inputs + self.vector_layer(self.dropout(batch.token_vectors))
        is_token = batch.token_rows.any(dim=-1, keepdim=True)
        states, _ = self.lstm(self.dropout(inputs) * is_token)
        first_states = states[batch.example_indices, batch.first_token_indices]
        last_states = states[batch.example_indices, batch.last_token_indices]
        hidden = self.hidden_layer(self.dropout(torch.cat([first_states, last_states], dim=-1)))
        hidden = hidden + self._embed_rows(batch.mention_rows)
        return self.output_layer(self.dropout(hidden.relu()))

    def _embed_rows(self, rows: Tensor) -> Tensor:
        if self.training:
            rows = rows * (torch.rand(rows.shape) >= NAME_DROPOUT_PROBABILITY)
        sums = nn.functional.embedding_bag(
            rows.flatten(end_dim=-2), self.embedding.weight, mode="sum", padding_idx=0
        )
        return sums.unflatten(0, rows.shape[:-1])
