import json

import pytest
from django.core.cache import cache

from config import celery_app
from doran.notifications import events
from test.factories.accounts import UserFactory
from test.support import create_client

# Eager mode runs a task by name only once it is registered.
celery_app.autodiscover_tasks(force=True)


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def member(db):
    """An active member."""
    return UserFactory()


@pytest.fixture
def client(member):
    """An API client signed in as `member`."""
    return create_client(member)


@pytest.fixture
def commit(django_capture_on_commit_callbacks):
    """`with commit():` runs the on-commit work of its block: events, tasks and file deletion."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def get_published_events(monkeypatch):
    """Returns a function `(user, event_type)` that lists the payloads published to `user`."""
    group_messages = []

    async def record_messages(messages):
        group_messages.extend(messages)

    def list_payloads(user, event_type):
        frames = [
            json.loads(message["text"])
            for group, message in group_messages
            if group == events.get_user_group(user.id) and "text" in message
        ]
        return [frame["payload"] for frame in frames if frame["type"] == event_type]

    monkeypatch.setattr(events, "send_to_groups", record_messages)
    return list_payloads
