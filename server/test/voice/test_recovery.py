"""What happens when a worker dies, a task is lost or the model is absent."""

import os
import subprocess
import sys

import pytest
from django.utils import timezone

from config.celery import app
from doran.voice import tasks
from doran.voice.models import RecordingState, VoiceRecording
from test.voice.support import store_audio, submit_audio


@pytest.fixture
def recording(new_member, new_member_client, transcriber):
    """A submitted recording whose task was never delivered."""
    transcriber.texts = ["등산을 좋아해요."]
    submit_audio(new_member_client, store_audio(new_member))
    return VoiceRecording.objects.get()


@pytest.fixture
def run_retry_after(recording, commit, time_machine):
    def run_retry(delay):
        time_machine.move_to(timezone.now() + delay)
        with commit():
            tasks.retry_stalled_analyses()
        recording.refresh_from_db()

    return run_retry


def kill_worker_during(recording, transcriber):
    transcriber.on_segment = sys.exit
    with pytest.raises(SystemExit):
        tasks.analyze_recording(str(recording.id))
    transcriber.on_segment = lambda: None


def test_lost_task_is_queued_again(recording, run_retry_after):
    run_retry_after(tasks.STALL_TIMEOUT)

    assert recording.state == RecordingState.READY


def test_analysis_of_a_killed_worker_is_repeated(recording, run_retry_after, transcriber):
    kill_worker_during(recording, transcriber)

    run_retry_after(tasks.STALL_TIMEOUT)

    assert (recording.state, recording.attempt_count) == (RecordingState.READY, 2)


def test_running_analysis_is_not_repeated(recording, run_retry_after, transcriber):
    kill_worker_during(recording, transcriber)

    run_retry_after(tasks.STALL_TIMEOUT / 2)

    assert recording.state == RecordingState.ANALYZING


def test_recording_that_keeps_killing_workers_fails(recording, run_retry_after):
    VoiceRecording.objects.update(
        state=RecordingState.ANALYZING, attempt_count=tasks.MAX_ATTEMPT_COUNT
    )

    run_retry_after(tasks.STALL_TIMEOUT)

    assert (recording.state, recording.failure_reason) == (RecordingState.FAILED, "unavailable")


def test_recording_that_no_worker_takes_fails(recording, run_retry_after):
    run_retry_after(tasks.ANALYSIS_TIMEOUT)

    assert (recording.state, recording.failure_reason) == (RecordingState.FAILED, "unavailable")


def test_analysis_is_routed_to_the_speech_queue():
    route = app.amqp.router.route({}, tasks.analyze_recording.name)

    assert route["queue"].name == tasks.SPEECH_QUEUE


def test_speech_worker_refuses_to_start_without_the_model(settings, tmp_path):
    (tmp_path / "worker_settings.py").write_text(
        "from test.settings import *\nfrom config.settings.base import TRANSCRIBER_CLASS\n"
    )
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "worker_settings",
        "PYTHONPATH": f"{tmp_path}{os.pathsep}{settings.BASE_DIR}",
        "SPEECH_MODEL_DIRECTORY": str(tmp_path),
    }
    command = [sys.executable, "-m", "celery", "-A", "config", "worker", "-Q", "speech", "-Psolo"]

    result = subprocess.run(command, env=environment, capture_output=True, text=True, timeout=120)

    assert result.returncode != 0
    assert f"SPEECH_MODEL_DIRECTORY={tmp_path} holds no speech model" in result.stderr
