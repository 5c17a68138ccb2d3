import pytest

from doran.voice.speech.model_files import MODEL_FILE_NAME
from doran.voice.speech.pipeline import UnsupportedLanguageError
from doran.voice.transcribers import SenseVoiceTranscriber, get_transcriber
from test.voice.audio import make_noise
from test.voice.sense_voice_graph import write_sense_voice_model


@pytest.fixture
def model_directory(tmp_path, settings):
    write_sense_voice_model(tmp_path)
    settings.SPEECH_MODEL_DIRECTORY = tmp_path
    return tmp_path


def test_sense_voice_receives_each_language_and_adds_punctuation(model_directory):
    transcriber = SenseVoiceTranscriber()

    texts = [transcriber.transcribe_segment(make_noise(2), language) for language in ("ko", "en")]

    assert texts == ["등산.", "hiking."]


def test_sense_voice_loads_its_model_once(model_directory):
    transcriber = SenseVoiceTranscriber()
    transcriber.transcribe_segment(make_noise(2), "ko")
    (model_directory / MODEL_FILE_NAME).unlink()

    assert transcriber.transcribe_segment(make_noise(2), "ko") == "등산."


def test_sense_voice_raises_for_a_corrupt_model(model_directory):
    (model_directory / MODEL_FILE_NAME).write_text("not a model")

    with pytest.raises(RuntimeError):
        SenseVoiceTranscriber().transcribe_segment(make_noise(2), "ko")


def test_sense_voice_refuses_a_language_that_the_app_lacks(model_directory):
    with pytest.raises(UnsupportedLanguageError, match="'fr'"):
        SenseVoiceTranscriber().transcribe_segment(make_noise(2), "fr")


def test_process_keeps_one_transcriber():
    assert get_transcriber() is get_transcriber()
