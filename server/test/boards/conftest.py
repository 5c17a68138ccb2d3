import pytest

from test.factories.boards import PostFactory
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.support import create_client


@pytest.fixture
def club(member):
    """A club that `member` joined and someone else hosts."""
    return ClubMemberFactory(club=ClubFactory(), user=member).club


@pytest.fixture
def host_client(club):
    return create_client(club.host)


@pytest.fixture
def peer(club):
    """Another ordinary member of `club`."""
    return ClubMemberFactory(club=club).user


@pytest.fixture
def post(club):
    """A post by the host of `club`."""
    return PostFactory(club=club)
