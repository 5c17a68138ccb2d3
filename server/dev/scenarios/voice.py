from typing import Any

from doran.voice.analysis import extract_from_transcript
from doran.voice.models import VoiceRecording


def update_recording(*, user_id: str, **field_values: Any) -> None:
    """Sets fields of the member's unconfirmed recording, as the worker would."""
    VoiceRecording.objects.filter(user_id=user_id).update(**field_values)


def set_transcript(*, user_id: str, transcript: str, language: str = "ko") -> None:
    """Completes the analysis with `transcript` and the keywords that the extractor finds in it."""
    transcript, keywords = extract_from_transcript(transcript, language)
    update_recording(user_id=user_id, state="ready", transcript=transcript, keywords=keywords)
