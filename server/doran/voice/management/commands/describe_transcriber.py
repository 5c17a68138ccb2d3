from typing import Any

from django.core.management.base import BaseCommand

from doran.voice.transcribers import describe_transcriber


class Command(BaseCommand):
    help = "Print one line that names the speech recognizer in use."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Speech recognizer: {describe_transcriber()}")
