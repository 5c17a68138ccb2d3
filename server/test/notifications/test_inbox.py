import uuid
from datetime import timedelta

from django.utils import timezone
from drf_spectacular.settings import spectacular_settings

from doran.notifications.models import DeviceToken, Notice, NoticeKind
from doran.notifications.services import delete_notice_data
from doran.notifications.tasks import NOTICE_RETENTION, delete_expired_notices
from test.factories.accounts import BlockFactory, UserFactory
from test.support import create_client

DEVICE = {"token": "installation-1", "platform": "android"}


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


def test_a_device_token_belongs_to_the_last_account_that_registered_it(client):
    next_member = UserFactory()
    client.post("/devices", DEVICE)

    create_client(next_member).post("/devices", DEVICE)

    assert DeviceToken.objects.get().session.user == next_member


def test_a_new_token_replaces_the_previous_one_of_its_session(client):
    client.post("/devices", DEVICE)

    client.post("/devices", {**DEVICE, "token": "installation-2"})

    assert DeviceToken.objects.get().token == "installation-2"


def test_sign_out_deletes_the_device_token(client):
    assert client.post("/devices", DEVICE).status_code == 204

    client.post("/auth/sign-out")

    assert not DeviceToken.objects.exists()


def test_event_payloads_are_openapi_components():
    schema = spectacular_settings.DEFAULT_GENERATOR_CLASS().get_schema(public=True)

    components = schema["components"]["schemas"]
    expected_types = {"message.new", "notice.new", "match.created", "meetup.cancelled"}
    assert expected_types <= components["ServerEvents"]["properties"].keys()
    assert "message.send" in components["ClientEvents"]["properties"]
