import pytest

from doran.notifications.models import Notice, NoticeKind
from doran.notifications.services import send_notice
from test.factories.accounts import BlockFactory, UserFactory

pytestmark = pytest.mark.django_db


def send_like_notice(*, recipient, actor):
    send_notice(
        recipient_ids=[recipient.id], kind=NoticeKind.LIKE, subject_id=actor.id, actor=actor
    )


def test_notice_is_published_to_its_recipient(member, commit, get_published_events):
    with commit():
        send_like_notice(recipient=member, actor=UserFactory(nickname="청산"))

    [notice] = get_published_events(member, "notice.new")
    assert notice["actor"]["nickname"] == "청산"


def test_switch_turns_a_kind_off(member):
    send_like_notice(recipient=UserFactory(notify_likes=False), actor=member)

    assert not Notice.objects.exists()


def test_blocked_actor_sends_no_notice(member):
    send_like_notice(recipient=member, actor=BlockFactory(blocker=member).blocked)

    assert not Notice.objects.exists()


def test_actor_is_not_notified_of_their_own_action(member):
    send_like_notice(recipient=member, actor=member)

    assert not Notice.objects.exists()
