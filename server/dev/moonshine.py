"""An English-only recognizer for development machines that lack the SenseVoice model."""

from moonshine_voice import ModelArch, Transcriber, get_assets_path

from doran.voice.speech.pipeline import UnsupportedLanguageError
from doran.voice.speech.samples import SAMPLE_RATE, Samples


class MoonshineTranscriber:
    """Moonshine tiny, whose weights ship in the moonshine-voice wheel."""

    description = "Moonshine tiny (English only; stand-in for the absent SenseVoice model)"

    def __init__(self) -> None:
        self._transcriber = Transcriber(
            model_path=str(get_assets_path() / "tiny-en"),
            model_arch=ModelArch.TINY,
            # The pipeline has already found the speech; a second detector makes the model loop.
            options={"vad_threshold": "0"},
        )

    def transcribe_segment(self, samples: Samples, language: str) -> str:
        if language != "en":
            # Given another language, the model invents fluent English.
            raise UnsupportedLanguageError(
                f"The Moonshine stand-in recognizes only language='en', not {language!r}. "
                "Run `manage.py download_speech_model` to use SenseVoice."
            )
        transcript = self._transcriber.transcribe_without_streaming(samples.tolist(), SAMPLE_RATE)
        return " ".join(line.text for line in transcript.lines)
