"""Audio for the voice tests: one spoken clip, and generated signals without speech."""

from functools import cache
from io import BytesIO
from pathlib import Path

import av
import numpy as np

from doran.uploads.audio import decode_audio
from doran.voice.speech.samples import SAMPLE_RATE

# "I love hiking ... cooking ... the guitar ... someone who is kind and honest ... to travel."
INTRODUCTION_PATH = Path(__file__).parents[2] / "dev/assets/voices/introduction-en.ogg"


@cache
def load_speech():
    with INTRODUCTION_PATH.open("rb") as file:
        return decode_audio(file, sample_rate=SAMPLE_RATE)


def make_silence(seconds=20):
    return np.zeros(seconds * SAMPLE_RATE, np.float32)


def make_noise(seconds=20):
    return np.random.default_rng(0).normal(0, 0.05, seconds * SAMPLE_RATE).astype(np.float32)


def make_melody(seconds=20):
    """Return two plucked notes a second, each with six harmonics."""
    times = np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE
    pitches = np.random.default_rng(0).choice([220, 247, 262, 294, 330, 392, 440], seconds * 2)
    notes = [
        sum(np.sin(2 * np.pi * pitch * harmonic * times) / harmonic for harmonic in range(1, 7))
        * np.exp(-4 * times)
        for pitch in pitches
    ]
    return (0.1 * np.concatenate(notes)).astype(np.float32)


def encode_samples(samples, *, container="wav", codec="pcm_s16le", rate=16_000, layout="mono"):
    """Return 16 kHz mono `samples` as the bytes of a file in another format."""
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", format=container) as file:
        stream = file.add_stream(codec, rate=rate, layout=layout)
        file.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
