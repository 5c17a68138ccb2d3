from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from doran.accounts.models import Language
from doran.core.models import Entity

# A recording may be completed by picking keywords after this many failed analyses of speech.
MANUAL_KEYWORDS_FAILURE_COUNT = 2


class VoiceProfile(models.Model):
    """The confirmed introduction that other members hear and that matching reads.

    Write it only through `services.save_voice_profile`.
    """

    user = models.OneToOneField(
        "accounts.User", models.CASCADE, primary_key=True, related_name="voice_profile"
    )
    audio = models.ForeignKey("uploads.Media", models.RESTRICT, related_name="+")
    transcript = models.TextField(blank=True)
    # Keyword ids, most important first.
    self_keywords = ArrayField(models.TextField())
    ideal_keywords = ArrayField(models.TextField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(self_keywords__len__gte=1), name="voice_profile_has_self_keyword"
            )
        ]


class RecordingState(models.TextChoices):
    UPLOADED = "uploaded"
    ANALYZING = "analyzing"
    READY = "ready"
    FAILED = "failed"


UNFINISHED_STATES = (RecordingState.UPLOADED, RecordingState.ANALYZING)


class AnalysisStage(models.TextChoices):
    QUEUED = "queued"
    DETECTING_SPEECH = "detecting_speech"
    TRANSCRIBING = "transcribing"
    EXTRACTING_KEYWORDS = "extracting_keywords"


class FailureReason(models.TextChoices):
    NO_SPEECH = "no_speech"
    NOT_UNDERSTOOD = "not_understood"
    UNAVAILABLE = "unavailable"


class VoiceRecording(Entity):
    """A member's one unconfirmed introduction.

    A new submission replaces the row, so the analysis of an older one finds no row to write to.
    """

    user = models.OneToOneField("accounts.User", models.CASCADE, related_name="voice_recording")
    audio = models.ForeignKey("uploads.Media", models.RESTRICT, related_name="+")
    language = models.TextField(choices=Language)
    state = models.TextField(choices=RecordingState, default=RecordingState.UPLOADED)
    stage = models.TextField(choices=AnalysisStage, default=AnalysisStage.QUEUED)
    failure_reason = models.TextField(choices=FailureReason, blank=True)
    has_speech = models.BooleanField(default=False)
    transcript = models.TextField(blank=True)
    # Ranked `{id, side, start, end}` objects; `start` and `end` index code points of `transcript`.
    keywords = models.JSONField(default=list)
    # How often a worker has started on this recording.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # Failed analyses of audible speech, including those of the recordings that this one replaced.
    failure_count = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                fields=["updated_at"],
                condition=Q(state__in=UNFINISHED_STATES),
                name="voice_recording_unfinished",
            )
        ]

    @property
    def can_pick_keywords(self) -> bool:
        return (
            self.state == RecordingState.FAILED
            and self.has_speech
            and self.failure_count >= MANUAL_KEYWORDS_FAILURE_COUNT
        )
