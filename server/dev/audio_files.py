"""Converts between pipeline samples and audio files, for tests and benchmarks."""

from io import BytesIO
from pathlib import Path

import av
import numpy as np

from doran.uploads.audio import decode_audio
from doran.voice.speech.samples import SAMPLE_RATE, Samples


def read_samples(path: Path) -> Samples:
    with path.open("rb") as file:
        return decode_audio(file, sample_rate=SAMPLE_RATE)


def encode_samples(
    samples: Samples,
    *,
    container: str = "wav",
    codec: str = "pcm_s16le",
    rate: int = SAMPLE_RATE,
    layout: str = "mono",
) -> bytes:
    """Returns 16 kHz mono `samples` as the content of a file in the given format."""
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", format=container) as file:
        stream = file.add_stream(codec, rate=rate, layout=layout)
        assert isinstance(stream, av.AudioStream)
        file.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
