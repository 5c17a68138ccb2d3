import pytest

from doran.accounts.models import UserStatus
from doran.voice.transcribers import get_transcriber
from test.factories.accounts import UserFactory
from test.support import create_client


@pytest.fixture
def transcriber():
    """The process's FakeTranscriber, without queued texts."""
    fake = get_transcriber()
    fake.reset()
    return fake


@pytest.fixture
def new_member(db):
    """A member who has completed Basic info and has no voice profile."""
    return UserFactory(status=UserStatus.ONBOARDING)


@pytest.fixture
def new_member_client(new_member):
    return create_client(new_member)
