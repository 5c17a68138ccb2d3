"""Celery beat names its tasks as text, which no import checks."""

import pytest
from django.conf import settings

from config import celery_app
from doran.accounts.tasks import delete_expired_location_uses
from doran.safety.tasks import send_pending_mails
from doran.voice.tasks import retry_stalled_analyses

SCHEDULED_TASK_NAMES = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]


@pytest.mark.parametrize("task_name", SCHEDULED_TASK_NAMES)
def test_a_scheduled_task_exists(task_name):
    assert task_name in celery_app.tasks


@pytest.mark.parametrize(
    "task", [retry_stalled_analyses, send_pending_mails, delete_expired_location_uses]
)
def test_a_periodic_task_is_scheduled(task):
    assert task.name in SCHEDULED_TASK_NAMES
