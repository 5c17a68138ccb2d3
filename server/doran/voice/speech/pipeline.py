"""From decoded samples to a transcript: normalize, find speech, transcribe, join."""

from typing import Protocol

from doran.voice.speech.samples import FRAME_SECONDS, FRAME_SIZE, Samples, normalize_level
from doran.voice.speech.segmentation import (
    compute_speech_probabilities,
    find_speech_regions,
    plan_segments,
)

# Less than this in a whole recording is a cough or a false detection, not an introduction.
MIN_SPEECH_SECONDS = 1.5


class Transcriber(Protocol):
    """The replaceable step. An implementation is constructed without arguments."""

    def transcribe_segment(self, samples: Samples, language: str) -> str:
        """Returns the words in `samples`: 16 kHz mono, at most 30 s, spoken in `language`."""


class UnsupportedLanguageError(Exception):
    """The transcriber cannot recognize the requested language."""


def extract_speech_segments(samples: Samples) -> list[Samples]:
    """Returns the level-normalized speech in `samples`; empty for silence, noise or music."""
    normalized_samples = normalize_level(samples)
    probabilities = compute_speech_probabilities(normalized_samples)
    regions = find_speech_regions(probabilities)
    if sum(region.frame_count for region in regions) * FRAME_SECONDS < MIN_SPEECH_SECONDS:
        return []
    return [
        normalized_samples[start * FRAME_SIZE : end * FRAME_SIZE]
        for start, end in plan_segments(regions, probabilities)
    ]


def transcribe_segments(segments: list[Samples], transcriber: Transcriber, language: str) -> str:
    """Returns the text of all `segments`, joined by single spaces."""
    texts = [transcriber.transcribe_segment(segment, language) for segment in segments]
    return " ".join(" ".join(texts).split())
