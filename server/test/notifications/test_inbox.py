import uuid
from datetime import timedelta

from django.utils import timezone

from doran.notifications.models import Notice, NoticeKind
from doran.notifications.services import delete_notice_data
from doran.notifications.tasks import NOTICE_RETENTION, delete_expired_notices
from test.factories.accounts import BlockFactory, UserFactory
from test.support import create_client


def create_notice(recipient, **field_values):
    return Notice.objects.create(
        recipient=recipient, kind=NoticeKind.LIKE, subject_id=uuid.uuid4(), **field_values
    )


def list_notices(client, key="id"):
    return [notice[key] for notice in client.get("/notices").json()["results"]]


def test_the_list_holds_own_notices_newest_first(client, member):
    older, newer = create_notice(member), create_notice(member)
    create_notice(UserFactory())

    assert list_notices(client) == [str(newer.id), str(older.id)]


def test_a_block_hides_earlier_notices_and_their_count(client, member):
    create_notice(member, actor=BlockFactory(blocker=member).blocked)

    assert client.get("/notices").json() == {"results": [], "nextCursor": None, "unreadCount": 0}


def test_marking_read_spares_a_notice_that_arrived_later(client, member):
    create_notice(member)
    [seen_at] = list_notices(client, "createdAt")
    create_notice(member)

    client.post("/notices/read", {"until": seen_at})

    assert list_notices(client, "isRead") == [False, True]


def test_another_member_cannot_mark_a_notice_read(member):
    path = f"/notices/{create_notice(member).id}/read"

    assert create_client(UserFactory()).put(path).status_code == 404


def test_the_recipient_marks_one_notice_read(client, member):
    create_notice(member)
    path = f"/notices/{create_notice(member).id}/read"

    client.put(path)

    assert list_notices(client, "isRead") == [True, False]


def test_notices_expire(client, member):
    create_notice(member, created_at=timezone.now() - NOTICE_RETENTION - timedelta(minutes=1))
    recent_notice = create_notice(member)

    delete_expired_notices()

    assert list_notices(client) == [str(recent_notice.id)]


def test_deleting_notice_data_covers_received_and_caused_notices(member):
    create_notice(member)
    create_notice(UserFactory(), actor=member)

    delete_notice_data(user=member)

    assert not Notice.objects.exists()
