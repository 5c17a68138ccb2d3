"""What a member does with an introduction. Every write locks the member's row first."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from doran.accounts.consents import require_consents
from doran.accounts.locks import lock_caller
from doran.accounts.models import ConsentKind, User, UserStatus
from doran.core.errors import ConflictError, InvalidInputError, NotFoundError
from doran.core.limits import LIMITS
from doran.core.task_queue import queue_on_commit
from doran.uploads.models import Media, MediaKind
from doran.uploads.selectors import get_own_media
from doran.uploads.services import release_media
from doran.voice.keywords import is_vocabulary_id
from doran.voice.models import FailureReason, RecordingState, VoiceProfile, VoiceRecording
from doran.voice.selectors import get_voice_state

MIN_SECONDS = LIMITS["voice"]["minSeconds"]
MAX_KEYWORD_COUNT = LIMITS["voice"]["maxKeywordCount"]
# A recorder's clock starts shortly before its first sample. The upload enforces the maximum.
MIN_DURATION_TOLERANCE_SECONDS = 0.75


@transaction.atomic
def submit_recording(*, user: User, audio_id: UUID, language: str) -> None:
    """Replaces `user`'s unconfirmed recording and queues its analysis. A live profile stays."""
    user = lock_caller(user)
    require_consents(user, ConsentKind.VOICE)
    if not user.has_basic_info:
        raise ConflictError("basic_info_required", "Basic info must precede the recording")
    audio = get_own_media(user, audio_id, kind=MediaKind.AUDIO)
    if audio.duration_seconds < MIN_SECONDS - MIN_DURATION_TOLERANCE_SECONDS:
        raise InvalidInputError(
            "audio_too_short",
            f"The audio lasts {audio.duration_seconds:.1f} seconds; the minimum is {MIN_SECONDS}",
        )

    previous_recording = get_voice_state(user).recording
    # A repeated request changes nothing, unless it retries an analysis that could not run.
    if (
        previous_recording
        and (previous_recording.audio_id, previous_recording.language) == (audio_id, language)
        and previous_recording.failure_reason != FailureReason.UNAVAILABLE
    ):
        return
    delete_recording(user)
    recording = VoiceRecording.objects.create(
        user=user,
        audio=audio,
        language=language,
        failure_count=previous_recording.failure_count if previous_recording else 0,
    )
    if user.status == UserStatus.ONBOARDING:
        set_status(user, UserStatus.ANALYZING)
    # If Redis loses the task, `retry_stalled_analyses` queues it again.
    queue_on_commit("doran.voice.tasks.analyze_recording", str(recording.id))


@transaction.atomic
def discard_recording(*, user: User) -> None:
    user = lock_caller(user)
    delete_recording(user)
    if user.status == UserStatus.ANALYZING:
        set_status(user, UserStatus.ONBOARDING)


@transaction.atomic
def confirm_recording(
    *, user: User, audio_id: UUID, self_keywords: list[str], ideal_keywords: list[str]
) -> None:
    """Makes the recording of `audio_id` the live profile, and a new member active."""
    user = lock_caller(user)
    state = get_voice_state(user)
    recording = state.recording
    if recording is None or recording.audio_id != audio_id:
        if state.profile and state.profile.audio_id == audio_id:
            return  # A retry of a confirmation whose response was lost.
        raise ConflictError("recording_changed", f"Audio {audio_id} is not awaiting confirmation")
    if recording.state != RecordingState.READY and not recording.can_pick_keywords:
        raise ConflictError("recording_not_ready", f"The recording's state is {recording.state}")
    extracted_ids = {keyword["id"] for keyword in recording.keywords}
    check_keywords(self_keywords, ideal_keywords, own_ids=extracted_ids)

    if user.status in (UserStatus.ONBOARDING, UserStatus.ANALYZING):
        set_status(user, UserStatus.ACTIVE)
    if state.profile:
        release_media(media_ids=[state.profile.audio_id])
    save_voice_profile(
        user=user,
        audio=recording.audio,
        transcript=recording.transcript,
        self_keywords=self_keywords,
        ideal_keywords=ideal_keywords,
    )
    recording.delete()


@transaction.atomic
def update_keywords(*, user: User, self_keywords: list[str], ideal_keywords: list[str]) -> None:
    user = lock_caller(user)
    profile = get_voice_state(user).profile
    if profile is None:
        raise NotFoundError("Voice profile")
    current_ids = {*profile.self_keywords, *profile.ideal_keywords}
    check_keywords(self_keywords, ideal_keywords, own_ids=current_ids)
    save_voice_profile(
        user=user,
        audio=profile.audio,
        transcript=profile.transcript,
        self_keywords=self_keywords,
        ideal_keywords=ideal_keywords,
    )


def save_voice_profile(
    *,
    user: User,
    audio: Media,
    transcript: str,
    self_keywords: list[str],
    ideal_keywords: list[str],
) -> VoiceProfile:
    """The one write of a live profile."""
    profile, _ = VoiceProfile.objects.update_or_create(
        user=user,
        defaults={
            "audio": audio,
            "transcript": transcript,
            "self_keywords": self_keywords,
            "ideal_keywords": ideal_keywords,
        },
    )
    return profile


@transaction.atomic
def delete_voice_data(*, user: User) -> None:
    """Deletes `user`'s profile and recording, with their transcripts and audio files."""
    delete_recording(user)
    profiles = VoiceProfile.objects.filter(user=user)
    release_media(media_ids=profiles.values_list("audio_id", flat=True))
    profiles.delete()


def set_status(user: User, status: UserStatus) -> None:
    user.status = status
    user.save(update_fields=["status"])


def delete_recording(user: User) -> None:
    recordings = VoiceRecording.objects.filter(user=user)
    release_media(media_ids=recordings.values_list("audio_id", flat=True))
    recordings.delete()


def check_keywords(
    self_keywords: list[str], ideal_keywords: list[str], *, own_ids: Collection[str]
) -> None:
    """A free keyword is shown to others, so it must be in `own_ids`, which the extractor made."""
    if not self_keywords:
        raise InvalidInputError("self_keyword_required", "selfKeywords must not be empty")
    keyword_ids = [*self_keywords, *ideal_keywords]
    if len(keyword_ids) > MAX_KEYWORD_COUNT:
        raise InvalidInputError(
            "too_many_keywords",
            f"Got {len(keyword_ids)} keywords; the maximum is {MAX_KEYWORD_COUNT}",
        )
    for keyword_id in keyword_ids:
        if keyword_id not in own_ids and not is_vocabulary_id(keyword_id):
            raise InvalidInputError("unknown_keyword", f"Unknown keyword id {keyword_id!r}")
