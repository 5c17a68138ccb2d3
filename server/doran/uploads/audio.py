"""Decodes uploaded audio, measures it and encodes it again as AAC without tags."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

import av
import numpy as np
from numpy.typing import NDArray

from doran.core.errors import InvalidInputError
from doran.core.limits import LIMITS

# Playlist formats are absent on purpose: they make FFmpeg open other files and addresses.
ACCEPTED_CONTAINERS = "mov,matroska,wav,flac,ogg,mp3,aac"
# Recorders stop a little late and encoders pad the last frame.
DURATION_TOLERANCE_SECONDS = 2
MAX_SECONDS = LIMITS["media"]["audioMaxSeconds"]
OUTPUT_SAMPLE_RATE = 32_000
OUTPUT_BIT_RATE = 64_000
PEAK_COUNT = 40


@dataclass(frozen=True)
class EncodedAudio:
    audio_bytes: bytes
    duration_seconds: float
    peaks: list[int]


def decode_audio(file: IO[bytes], *, sample_rate: int) -> NDArray[np.float32]:
    """Returns mono samples. Stops with an error past `MAX_SECONDS`, whatever the header claims."""
    max_sample_count = (MAX_SECONDS + DURATION_TOLERANCE_SECONDS) * sample_rate
    resampler = av.AudioResampler(format="flt", layout="mono", rate=sample_rate)
    frames: list[av.AudioFrame] = []
    sample_count = 0
    try:
        with av.open(file, "r", options={"format_whitelist": ACCEPTED_CONTAINERS}) as container:
            for source_frame in container.decode(audio=0):
                for frame in resampler.resample(source_frame):
                    frames.append(frame)
                    sample_count += frame.samples
                if sample_count > max_sample_count:
                    raise InvalidInputError(
                        "audio_too_long", f"The audio is longer than {MAX_SECONDS} seconds"
                    )
        frames.extend(resampler.resample(None))
        samples = np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float32)
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise InvalidInputError("unsupported_audio", "file has no readable audio") from error
    return np.clip(np.nan_to_num(samples), -1, 1)


def encode_audio(file: IO[bytes]) -> EncodedAudio:
    samples = decode_audio(file, sample_rate=OUTPUT_SAMPLE_RATE)
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate = OUTPUT_SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", format="ipod") as container:
        stream = container.add_stream(
            "aac", rate=OUTPUT_SAMPLE_RATE, layout="mono", options={"aac_coder": "fast"}
        )
        stream.bit_rate = OUTPUT_BIT_RATE
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return EncodedAudio(
        audio_bytes=output.getvalue(),
        duration_seconds=len(samples) / OUTPUT_SAMPLE_RATE,
        peaks=compute_peaks(samples),
    )


def compute_peaks(samples: NDArray[np.float32]) -> list[int]:
    """Returns `PEAK_COUNT` waveform heights from 0 to 100, relative to the loudest section."""
    levels = np.array([np.linalg.norm(section) for section in np.array_split(samples, PEAK_COUNT)])
    return [round(100 * level / (levels.max() or 1)) for level in levels]
