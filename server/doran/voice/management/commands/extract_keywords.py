import json
import sys
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from doran.voice.keywords import extract_keywords


class Command(BaseCommand):
    help = (
        "Read {id, language, transcript} from stdin and print {id, self_keywords, ideal_keywords},"
        " as JSON Lines."
    )
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        for line_number, line in enumerate(sys.stdin, start=1):
            if not line.strip():
                continue
            try:
                result = extract_record(json.loads(line))
            except ValueError as error:
                raise CommandError(f"Line {line_number}: {error}") from error
            self.stdout.write(json.dumps(result, ensure_ascii=False))


def extract_record(record: Any) -> dict[str, Any]:
    match record:
        case {"id": record_id, "language": str(language), "transcript": str(transcript)}:
            keywords = extract_keywords(transcript, language)
        case _:
            raise ValueError(
                "expected an object with id, language (string) and transcript (string)"
            )
    return {
        "id": record_id,
        "self_keywords": [keyword.id for keyword in keywords if keyword.side == "self"],
        "ideal_keywords": [keyword.id for keyword in keywords if keyword.side == "ideal"],
    }
