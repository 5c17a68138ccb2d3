"""The product's recognizer, and access to the one that the settings name."""

from functools import cache

import sherpa_onnx
from django.conf import settings
from django.utils.module_loading import import_string

from doran.voice.speech.model_files import MODEL_FILE_NAME, TOKENS_FILE_NAME, has_model_files
from doran.voice.speech.pipeline import Transcriber, UnsupportedLanguageError
from doran.voice.speech.samples import SAMPLE_RATE, Samples

LANGUAGES = ("ko", "en")


class SenseVoiceTranscriber:
    """SenseVoice on sherpa-onnx, loaded from SPEECH_MODEL_DIRECTORY."""

    description = "SenseVoice int8 (Korean and English)"

    def __init__(self) -> None:
        # sherpa-onnx fixes the language per recognizer, so each language loads on first use.
        self._recognizers: dict[str, sherpa_onnx.OfflineRecognizer] = {}

    def transcribe_segment(self, samples: Samples, language: str) -> str:
        recognizer = self._get_recognizer(language)
        stream = recognizer.create_stream()
        stream.accept_waveform(SAMPLE_RATE, samples)
        recognizer.decode_stream(stream)
        return str(stream.result.text).strip()

    def _get_recognizer(self, language: str) -> sherpa_onnx.OfflineRecognizer:
        if language not in LANGUAGES:
            raise UnsupportedLanguageError(f"language={language!r} is not one of {LANGUAGES}.")
        if language not in self._recognizers:
            self._recognizers[language] = sherpa_onnx.OfflineRecognizer.from_sense_voice(
                model=str(settings.SPEECH_MODEL_DIRECTORY / MODEL_FILE_NAME),
                tokens=str(settings.SPEECH_MODEL_DIRECTORY / TOKENS_FILE_NAME),
                language=language,
                # Inverse text normalization adds punctuation, which marks clauses for extraction.
                use_itn=True,
            )
        return self._recognizers[language]


def get_transcriber() -> Transcriber:
    """Returns this process's instance of TRANSCRIBER_CLASS."""
    return create_transcriber(settings.TRANSCRIBER_CLASS)


def is_model_missing() -> bool:
    """Returns whether TRANSCRIBER_CLASS is SenseVoice and its files are absent."""
    is_sense_voice = import_string(settings.TRANSCRIBER_CLASS) is SenseVoiceTranscriber
    return is_sense_voice and not has_model_files(settings.SPEECH_MODEL_DIRECTORY)


def describe_transcriber() -> str:
    """Returns the optional `description` of TRANSCRIBER_CLASS, without loading its model."""
    class_path: str = settings.TRANSCRIBER_CLASS
    return getattr(import_string(class_path), "description", class_path)


@cache
def create_transcriber(class_path: str) -> Transcriber:
    transcriber: Transcriber = import_string(class_path)()
    return transcriber
