"""Audio for the voice tests: one spoken clip, and generated signals without speech."""

from functools import cache
from pathlib import Path

import numpy as np

from dev.audio_files import read_samples
from doran.voice.speech.samples import SAMPLE_RATE

# "I love hiking ... cooking ... the guitar ... someone who is kind and honest ... to travel."
INTRODUCTION_PATH = Path(__file__).parents[2] / "dev/assets/voices/introduction-en.ogg"


@cache
def load_speech():
    return read_samples(INTRODUCTION_PATH)


def make_silence(seconds=20):
    return np.zeros(seconds * SAMPLE_RATE, np.float32)


def make_noise(seconds=20):
    return np.random.default_rng(0).normal(0, 0.05, seconds * SAMPLE_RATE).astype(np.float32)


def make_melody(seconds=20):
    """Returns two plucked notes a second, each with six harmonics."""
    times = np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE
    pitches = np.random.default_rng(0).choice([220, 247, 262, 294, 330, 392, 440], seconds * 2)
    notes = [
        sum(np.sin(2 * np.pi * pitch * harmonic * times) / harmonic for harmonic in range(1, 7))
        * np.exp(-4 * times)
        for pitch in pitches
    ]
    return (0.1 * np.concatenate(notes)).astype(np.float32)
