"""Runs the trained networks that judge each mention by its context.

training/network.py defines the same computation in PyTorch and names the weights. Every weight
here has a leading axis with one entry for each network of the ensemble.
"""

from pathlib import Path

import numpy as np
from threadpoolctl import ThreadpoolController

from doran.voice.keywords.features import Features, encode_names
from doran.voice.keywords.tokens import FloatArray
from doran.voice.keywords.vocabulary import DATA_DIRECTORY


def get_model_path(language: str) -> Path:
    return DATA_DIRECTORY / language / "context_model.npz"


class ContextModel:
    def __init__(self, path: Path) -> None:
        with np.load(path) as archive:
            self._rows_by_name = {str(name): row for row, name in enumerate(archive["names"])}
            self._weights: dict[str, FloatArray] = {
                key: archive[key].astype(np.float32) for key in archive.files if key != "names"
            }
        input_weight, state_weight, input_bias, state_bias = (
            np.stack([self._weights[f"lstm.{name}_l0"], self._weights[f"lstm.{name}_l0_reverse"]])
            for name in ("weight_ih", "weight_hh", "bias_ih", "bias_hh")
        )
        self._input_weight = input_weight.mT
        self._state_weight = np.ascontiguousarray(state_weight.mT)
        self._gate_bias = (input_bias + state_bias)[:, :, None]
        self._thread_pools = ThreadpoolController()

    def predict_logits(self, features: Features) -> FloatArray:
        """Return a row a mention: the logits that it counts at all, for self, and for ideal."""
        # On matrices this small, BLAS threads spend several times the work on waiting.
        with self._thread_pools.limit(limits=1, user_api="blas"):
            return self._run_networks(features)

    def _run_networks(self, features: Features) -> FloatArray:
        vectors = features.token_vectors - self._weights["vector_mean"][:, None]
        inputs = self._embed_names(features.token_names)
        inputs += self._apply_linear("vector_layer", vectors @ self._weights["vector_whitening"])
        states = self._run_lstm(inputs)
        span_states = np.concatenate(
            [states[:, features.first_token_indices], states[:, features.last_token_indices]], -1
        )
        hidden = self._apply_linear("hidden_layer", span_states)
        hidden += self._embed_names(features.mention_names)
        logits: FloatArray = self._apply_linear("output_layer", hidden.clip(min=0)).mean(axis=0)
        return logits

    def _embed_names(self, name_lists: list[list[str]]) -> FloatArray:
        """Sum the embeddings of each list of `name_lists`. Row 0 is zero."""
        rows = encode_names(name_lists, self._rows_by_name, width=max(map(len, name_lists)))
        sums: FloatArray = self._weights["embedding.weight"][:, rows].sum(axis=2)
        return sums

    def _apply_linear(self, layer: str, inputs: FloatArray) -> FloatArray:
        weight, bias = self._weights[f"{layer}.weight"], self._weights[f"{layer}.bias"]
        return inputs @ weight.mT + bias[:, None]

    def _run_lstm(self, inputs: FloatArray) -> FloatArray:
        """Run both directions of every network in one loop over the tokens."""
        input_gates = np.stack([inputs, inputs[:, ::-1]]) @ self._input_weight + self._gate_bias
        # Axes: direction, network, unit.
        state = cell = np.zeros(self._state_weight.shape[:3], dtype=np.float32)
        states = []
        for token_gates in np.moveaxis(input_gates, 2, 0):
            gates = token_gates + (state[:, :, None] @ self._state_weight)[:, :, 0]
            gates = gates.reshape(*state.shape[:2], 4, -1).transpose(2, 0, 1, 3)
            input_gate, forget_gate, _, output_gate = _compute_sigmoid(gates)
            cell = forget_gate * cell + input_gate * np.tanh(gates[2])
            state = output_gate * np.tanh(cell)
            states.append(state)
        forward_states, backward_states = np.stack(states, axis=2)
        return np.concatenate([forward_states, backward_states[:, ::-1]], axis=-1)


def _compute_sigmoid(values: FloatArray) -> FloatArray:
    """Use the tanh form, which cannot overflow."""
    sigmoid: FloatArray = 0.5 + 0.5 * np.tanh(0.5 * values)
    return sigmoid
