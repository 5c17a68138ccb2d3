"""The sample format that the pipeline uses, and level normalization."""

import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

SAMPLE_RATE = 16_000
# The window of the voice activity model: 32 ms.
FRAME_SIZE = 512
FRAME_SECONDS = FRAME_SIZE / SAMPLE_RATE

TARGET_RMS = 0.1
MAX_GAIN = 300.0
# A percentile, unlike the peak, ignores a tap on the phone or a closing door.
LEVEL_PERCENTILE = 95


def split_into_frames(samples: Samples) -> Samples:
    """Returns `samples` as rows of FRAME_SIZE, with the last row padded by zeros."""
    return np.pad(samples, (0, -len(samples) % FRAME_SIZE)).reshape(-1, FRAME_SIZE)


def normalize_level(samples: Samples) -> Samples:
    """Scales `samples` so that their loud frames reach TARGET_RMS, by at most MAX_GAIN."""
    if len(samples) == 0:
        return samples
    frame_levels = np.sqrt(np.square(split_into_frames(samples)).mean(axis=1))
    level = float(np.percentile(frame_levels, LEVEL_PERCENTILE))
    gain = TARGET_RMS / max(level, TARGET_RMS / MAX_GAIN)
    return np.clip(samples * gain, -1, 1).astype(np.float32)
