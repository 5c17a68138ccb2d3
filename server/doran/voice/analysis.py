"""The analysis of a recording: uploaded -> analyzing -> ready or failed.

Each transition is a conditional update of one row, so a duplicate or outdated task changes nothing.
"""

import logging
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Case, F, QuerySet, When
from django.utils import timezone

from doran.accounts.locks import lock_members
from doran.accounts.models import Language, UserStatus
from doran.uploads.audio import decode_audio
from doran.uploads.selectors import open_media_file
from doran.uploads.variants import AUDIO_VARIANT
from doran.voice.keywords import extract_keywords, repair_spacing
from doran.voice.models import (
    UNFINISHED_STATES,
    AnalysisStage,
    FailureReason,
    RecordingState,
    VoiceRecording,
)
from doran.voice.speech.pipeline import (
    UnsupportedLanguageError,
    extract_speech_segments,
    transcribe_segments,
)
from doran.voice.speech.samples import SAMPLE_RATE
from doran.voice.transcribers import get_transcriber

logger = logging.getLogger(__name__)


def run_analysis(*, recording_id: UUID) -> None:
    """Analyzes the recording, unless another task has claimed it or it has been replaced."""
    unclaimed_rows = VoiceRecording.objects.filter(id=recording_id, state=RecordingState.UPLOADED)
    recording = unclaimed_rows.first()
    is_claimed = unclaimed_rows.update(
        state=RecordingState.ANALYZING,
        stage=AnalysisStage.DETECTING_SPEECH,
        attempt_count=F("attempt_count") + 1,
        updated_at=timezone.now(),
    )
    if recording is None or not is_claimed:
        return
    try:
        failure_reason = run_stages(recording)
    except UnsupportedLanguageError as error:
        logger.warning("Recording %s was not transcribed: %s", recording_id, error)
        failure_reason = FailureReason.NOT_UNDERSTOOD
    except Exception:
        # The member can retry at once, which is better than waiting for `retry_stalled_analyses`.
        logger.exception("The analysis of recording %s raised an error", recording_id)
        failure_reason = FailureReason.UNAVAILABLE
    if failure_reason:
        fail_recording(recording=recording, reason=failure_reason)


def run_stages(recording: VoiceRecording) -> FailureReason | None:
    with open_media_file(recording.audio_id, AUDIO_VARIANT) as file:
        samples = decode_audio(file, sample_rate=SAMPLE_RATE)
    segments = extract_speech_segments(samples)
    if not segments:
        return FailureReason.NO_SPEECH

    if not update_unfinished(recording, stage=AnalysisStage.TRANSCRIBING, has_speech=True):
        return None
    transcript = transcribe_segments(segments, get_transcriber(), recording.language)

    update_unfinished(recording, stage=AnalysisStage.EXTRACTING_KEYWORDS)
    transcript, keywords = extract_from_transcript(transcript, recording.language)
    if not keywords:
        return FailureReason.NOT_UNDERSTOOD
    update_unfinished(
        recording, state=RecordingState.READY, transcript=transcript, keywords=keywords
    )
    return None


def extract_from_transcript(transcript: str, language: str) -> tuple[str, list[dict[str, Any]]]:
    """Returns `transcript` as it is displayed, and its keywords as `VoiceRecording` stores them."""
    if language == Language.KOREAN:
        transcript = repair_spacing(transcript)
    return transcript, [
        {"id": keyword.id, "side": keyword.side, "start": keyword.start, "end": keyword.end}
        for keyword in extract_keywords(transcript, language)
    ]


@transaction.atomic
def fail_recording(*, recording: VoiceRecording, reason: FailureReason) -> None:
    # The member's row is locked before the recording's, in the same order as in `services`.
    member = lock_members(recording.user_id).get(recording.user_id)
    is_failed = update_unfinished(
        recording,
        state=RecordingState.FAILED,
        failure_reason=reason,
        failure_count=F("failure_count") + Case(When(has_speech=True, then=1), default=0),
    )
    if is_failed and member and member.status == UserStatus.ANALYZING:
        member.status = UserStatus.ONBOARDING
        member.save(update_fields=["status"])


def reset_recording(*, recording: VoiceRecording) -> bool:
    """Lets another task claim `recording`. Returns False if it is finished or replaced."""
    return update_unfinished(recording, state=RecordingState.UPLOADED, stage=AnalysisStage.QUEUED)


def select_unfinished_recordings() -> QuerySet[VoiceRecording]:
    return VoiceRecording.objects.filter(state__in=UNFINISHED_STATES)


def update_unfinished(recording: VoiceRecording, **field_values: Any) -> bool:
    recordings = select_unfinished_recordings().filter(id=recording.id)
    return bool(recordings.update(updated_at=timezone.now(), **field_values))
