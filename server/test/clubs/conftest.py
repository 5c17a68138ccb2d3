import pytest

from test.factories.clubs import ClubFactory


@pytest.fixture
def club(db):
    """A club that `member` has not joined."""
    return ClubFactory()


@pytest.fixture
def hosted_club(member):
    return ClubFactory(host=member)
