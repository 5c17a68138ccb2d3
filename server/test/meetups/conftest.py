import pytest

from test.factories.clubs import ClubMemberFactory
from test.factories.meetups import MeetupFactory
from test.support import create_client


@pytest.fixture
def club(member):
    """A club in which `member` is an ordinary member."""
    return ClubMemberFactory(user=member).club


@pytest.fixture
def host_client(club):
    return create_client(club.host)


@pytest.fixture
def meetup(club):
    return MeetupFactory(club=club)
