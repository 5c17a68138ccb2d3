from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import celeryd_after_setup
from django.conf import settings
from django.utils import timezone

from doran.voice import analysis
from doran.voice.models import FailureReason
from doran.voice.transcribers import is_model_missing

SPEECH_QUEUE = "speech"
# A recording whose stage has not changed for this long has lost its worker or its task.
STALL_TIMEOUT = timedelta(seconds=90)
# Bounds the retries of a recording that kills its worker.
MAX_ATTEMPT_COUNT = 3
# Bounds the wait when no speech worker runs.
ANALYSIS_TIMEOUT = timedelta(minutes=10)


@shared_task(time_limit=int(ANALYSIS_TIMEOUT.total_seconds()))
def analyze_recording(recording_id: str) -> None:
    analysis.run_analysis(recording_id=UUID(recording_id))


@shared_task
def retry_stalled_analyses() -> None:
    now = timezone.now()
    unfinished_recordings = analysis.select_unfinished_recordings()
    for recording in unfinished_recordings.filter(updated_at__lt=now - STALL_TIMEOUT):
        is_expired = recording.created_at < now - ANALYSIS_TIMEOUT
        if is_expired or recording.attempt_count >= MAX_ATTEMPT_COUNT:
            analysis.fail_recording(recording=recording, reason=FailureReason.UNAVAILABLE)
        elif analysis.reset_recording(recording=recording):
            analyze_recording.delay(str(recording.id))


@celeryd_after_setup.connect
def check_speech_worker(instance: Any, **kwargs: Any) -> None:
    """Stops a worker that would consume the speech queue without a model."""
    if SPEECH_QUEUE in instance.app.amqp.queues.consume_from and is_model_missing():
        # Celery logs and ignores an Exception from a signal handler, but not SystemExit.
        raise SystemExit(
            f"SPEECH_MODEL_DIRECTORY={settings.SPEECH_MODEL_DIRECTORY} holds no speech model. "
            "Run `manage.py download_speech_model`."
        )
