import numpy as np
import pytest

from doran.voice.speech.pipeline import extract_speech_segments, transcribe_segments
from doran.voice.speech.samples import SAMPLE_RATE, normalize_level
from test.voice.audio import load_speech, make_melody, make_noise, make_silence


@pytest.mark.parametrize("make_samples", [make_silence, make_noise, make_melody])
def test_audio_without_speech_has_no_segments(make_samples):
    assert extract_speech_segments(make_samples()) == []


def test_empty_audio_has_no_segments():
    assert extract_speech_segments(make_silence(0)) == []


def test_single_word_in_silence_has_no_segments():
    samples = np.concatenate([load_speech()[: SAMPLE_RATE * 3 // 4], make_silence()])

    assert extract_speech_segments(samples) == []


def test_quiet_speech_gives_the_same_segments_as_loud_speech():
    expected = np.concatenate(extract_speech_segments(load_speech()))

    actual = np.concatenate(extract_speech_segments(load_speech() / 50))

    np.testing.assert_allclose(actual, expected, atol=1e-4)


def test_tap_on_the_microphone_does_not_keep_quiet_speech_quiet():
    quiet_samples = load_speech() / 50
    tapped_samples = quiet_samples.copy()
    tapped_samples[:100] = 1

    level = normalize_level(tapped_samples)[SAMPLE_RATE:].std()

    assert level == pytest.approx(normalize_level(quiet_samples)[SAMPLE_RATE:].std(), rel=0.05)


def test_texts_of_segments_are_joined_by_single_spaces(transcriber):
    transcriber.texts = [" I hike. ", "", "I  cook."]

    transcript = transcribe_segments([make_silence(1)] * 3, transcriber, "en")

    assert transcript == "I hike. I cook."
