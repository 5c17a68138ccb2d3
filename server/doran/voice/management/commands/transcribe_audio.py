import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from doran.core.errors import InvalidInputError
from doran.uploads.audio import decode_audio
from doran.voice.speech.pipeline import (
    UnsupportedLanguageError,
    extract_speech_segments,
    transcribe_segments,
)
from doran.voice.speech.samples import SAMPLE_RATE
from doran.voice.transcribers import LANGUAGES, get_transcriber


class Command(BaseCommand):
    help = "Print {audio_path, transcript, duration_seconds} for each file, as JSON Lines."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--language", choices=LANGUAGES, required=True)
        parser.add_argument("audio_paths", nargs="+", metavar="FILE")

    def handle(self, *args: Any, audio_paths: list[str], language: str, **options: Any) -> None:
        for audio_path in audio_paths:
            try:
                with Path(audio_path).open("rb") as file:
                    samples = decode_audio(file, sample_rate=SAMPLE_RATE)
                segments = extract_speech_segments(samples)
                transcript = transcribe_segments(segments, get_transcriber(), language)
            except (OSError, InvalidInputError, UnsupportedLanguageError) as error:
                raise CommandError(f"Cannot transcribe {audio_path}: {error}") from error
            result = {
                "audio_path": audio_path,
                "transcript": transcript,
                "duration_seconds": round(len(samples) / SAMPLE_RATE, 3),
            }
            self.stdout.write(json.dumps(result, ensure_ascii=False))
