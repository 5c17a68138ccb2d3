from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from doran.voice.speech.model_files import download_model, has_model_files


class Command(BaseCommand):
    help = "Download SenseVoice from SPEECH_MODEL_URL into SPEECH_MODEL_DIRECTORY."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        model_directory = settings.SPEECH_MODEL_DIRECTORY
        if has_model_files(model_directory):
            self.stdout.write(f"The speech model is already in {model_directory}.")
            return
        if not settings.SPEECH_MODEL_URL:
            self.stdout.write("SPEECH_MODEL_URL is empty: the speech model is not downloaded.")
            return
        try:
            download_model(settings.SPEECH_MODEL_URL, model_directory)
        except (OSError, ValueError) as error:
            raise CommandError(
                f"Cannot download SPEECH_MODEL_URL={settings.SPEECH_MODEL_URL}: {error}"
            ) from error
        self.stdout.write(f"Downloaded the speech model into {model_directory}.")
