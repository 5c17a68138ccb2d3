"""Trains the context model of one language and replaces its context_model.npz."""

import argparse
import random
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import torch

from doran.voice.keywords.context_model import ContextModel, get_model_path
from doran.voice.keywords.features import Features
from doran.voice.keywords.mentions import LANGUAGES
from training.encoding import Encoder, join_examples
from training.examples import load_examples
from training.fitting import fit_network
from training.network import Network

NETWORK_COUNT = 3
# The saved weights have half precision.
LOGIT_TOLERANCE = 0.1


def train_networks(language: str) -> None:
    examples = load_examples(language)
    encoder = Encoder([variants[0].features for variants in examples])
    corpus = [[(e, encoder.encode_features(e.features)) for e in variants] for variants in examples]
    networks = []
    for seed in range(NETWORK_COUNT):
        print(f"Training network {seed + 1} of {NETWORK_COUNT} on {len(corpus)} texts", flush=True)
        random.seed(seed)
        torch.manual_seed(seed)
        networks.append(Network(len(encoder.names), len(encoder.vector_mean)))
        fit_network(networks[-1], corpus)
    with TemporaryDirectory() as directory:
        unchecked_path = Path(directory) / "model.npz"
        save_model(unchecked_path, encoder, networks)
        check_model(unchecked_path, encoder, networks, examples[0][0].features)
        path = shutil.copyfile(unchecked_path, get_model_path(language))
    print(f"Wrote {path}")


def save_model(path: Path, encoder: Encoder, networks: list[Network]) -> None:
    weights = {
        key: torch.stack([network.state_dict()[key] for network in networks]).half().numpy()
        for key in networks[0].state_dict()
    }
    np.savez_compressed(
        path,
        names=encoder.names,
        vector_mean=encoder.vector_mean[None],
        vector_whitening=encoder.vector_whitening[None],
        **weights,
    )


def check_model(path: Path, encoder: Encoder, networks: list[Network], features: Features) -> None:
    """Raise AssertionError if the server's reading of `path` disagrees with `networks`."""
    batch = join_examples([encoder.encode_features(features)])
    expected = torch.stack([network(batch) for network in networks]).mean(dim=0).detach().numpy()
    actual = ContextModel(path).predict_logits(features)
    np.testing.assert_allclose(actual, expected, atol=LOGIT_TOLERANCE)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("language", choices=LANGUAGES)
    # The networks are too small to gain from more threads.
    torch.set_num_threads(1)
    train_networks(parser.parse_args().language)
