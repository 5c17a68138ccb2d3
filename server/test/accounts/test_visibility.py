import pytest

from doran.accounts.models import User, UserStatus
from doran.accounts.selectors import exclude_blocked, exclude_undiscoverable
from doran.uploads.models import Media
from test.factories.accounts import BlockFactory, UserFactory
from test.factories.uploads import PhotoFactory


def test_blocked_member_is_hidden_from_the_blocker(member):
    BlockFactory(blocker=member)

    assert list(exclude_blocked(User.objects.all(), member, user_field="id")) == [member]


def test_blocker_is_hidden_from_the_blocked_member(member):
    BlockFactory(blocked=member)

    assert list(exclude_blocked(User.objects.all(), member, user_field="id")) == [member]


def test_row_of_a_deleted_member_stays_visible(member):
    BlockFactory(blocker=member)
    photo = PhotoFactory(owner=None)

    assert photo in exclude_blocked(Media.objects.all(), member, user_field="owner")


@pytest.mark.parametrize(
    "fields",
    [{"is_hidden": True}, {"status": UserStatus.SUSPENDED}, {"status": UserStatus.ANALYZING}],
)
def test_hidden_or_inactive_member_is_not_discoverable(member, fields):
    UserFactory(**fields)

    assert list(exclude_undiscoverable(User.objects.all(), member, user_field="id")) == [member]
