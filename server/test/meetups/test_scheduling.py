import uuid
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from doran.meetups.models import Meetup
from doran.notifications.models import Notice
from test.factories.accounts import BlockFactory
from test.factories.clubs import ClubFactory
from test.factories.meetups import AttendanceFactory, MeetupFactory
from test.support import count_queries, get_error, list_all_pages


def format_start(*, days):
    return (timezone.now() + timedelta(days=days)).isoformat()


def create_meetup(client, club, **overrides):
    body = {
        "id": str(uuid.uuid4()),
        "kind": "impromptu",
        "title": "칼국수 점심",
        "startsAt": format_start(days=2),
        "placeName": "연서시장 입구",
        "costKrw": 0,
        "capacity": 4,
    }
    return client.post(f"/clubs/{club.id}/meetups", body | overrides)


def list_notice_kinds(user):
    return list(Notice.objects.filter(recipient=user).values_list("kind", flat=True))


def test_member_creates_an_impromptu_meetup_without_a_pin(client, club):
    meetup = create_meetup(client, club).json()

    assert (meetup["state"], meetup["attendeeCount"], meetup["lat"]) == ("open", 0, None)


def test_only_the_host_creates_a_regular_meetup(client, host_client, club):
    assert get_error(create_meetup(client, club, kind="regular")) == (403, "host_required")
    assert create_meetup(host_client, club, kind="regular").status_code == 201


def test_member_cannot_turn_a_meetup_into_a_regular_one(client, member, club):
    meetup = MeetupFactory(club=club, creator=member, kind="impromptu")

    response = client.patch(f"/meetups/{meetup.id}", {"kind": "regular"})

    assert get_error(response) == (403, "host_required")


def test_retry_creates_one_meetup(client, club):
    meetup_id = str(uuid.uuid4())

    statuses = [create_meetup(client, club, id=meetup_id).status_code for _ in range(2)]

    assert (statuses, Meetup.objects.count()) == ([201, 201], 1)


def test_id_of_another_meetup_is_refused(client, club):
    response = create_meetup(client, club, id=str(MeetupFactory().id))

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(("days", "code"), [(-0.001, "start_in_past"), (366, "start_too_far")])
def test_start_out_of_range_is_refused(client, host_client, meetup, days, code):
    change = {"startsAt": format_start(days=days)}

    assert get_error(create_meetup(client, meetup.club, **change)) == (400, code)
    assert get_error(host_client.patch(f"/meetups/{meetup.id}", change)) == (400, code)


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": " "},
        {"title": "가" * 41},
        {"costKrw": -1},
        {"costKrw": 10_000_001},
        {"capacity": 0},
        {"capacity": 301},
        {"lat": 37.6},
        {"lat": 37.6, "lng": None},
    ],
)
def test_invalid_field_is_refused(client, club, overrides):
    assert get_error(create_meetup(client, club, **overrides)) == (400, "invalid_input")


@pytest.mark.parametrize("server_time_zone", ["UTC", "Asia/Seoul"])
def test_0030_kst_survives_creation_and_a_second_save(client, club, settings, server_time_zone):
    settings.TIME_ZONE = server_time_zone
    day = (timezone.now() + timedelta(days=5)).date()
    created = create_meetup(client, club, startsAt=f"{day}T00:30:00+09:00").json()

    saved = client.patch(f"/meetups/{created['id']}", {"startsAt": created["startsAt"]}).json()

    previous_day = day - timedelta(days=1)
    expected = datetime(previous_day.year, previous_day.month, previous_day.day, 15, 30, tzinfo=UTC)
    assert datetime.fromisoformat(saved["startsAt"]) == Meetup.objects.get().starts_at == expected


def test_non_member_gets_nothing(client):
    meetup = MeetupFactory()
    path = f"/meetups/{meetup.id}"

    responses = [
        client.get(f"/clubs/{meetup.club_id}/meetups"),
        create_meetup(client, meetup.club),
        client.get(path),
        client.patch(path, {}),
        client.get(f"{path}/attendees"),
        *(client.post(f"{path}/{action}") for action in ("attend", "cancel", "seat-request")),
    ]

    assert {response.status_code for response in responses} == {404}


def test_other_member_can_neither_edit_nor_cancel(client, meetup):
    expected_error = (403, "organizer_required")

    assert get_error(client.patch(f"/meetups/{meetup.id}", {"title": "점심"})) == expected_error
    assert get_error(client.post(f"/meetups/{meetup.id}/cancel")) == expected_error


def test_creator_and_host_can_edit(client, host_client, member, club):
    path = f"/meetups/{MeetupFactory(club=club, creator=member).id}"

    assert client.patch(path, {"title": "점심"}).json()["title"] == "점심"
    assert host_client.patch(path, {"title": "저녁"}).json()["title"] == "저녁"


def test_capacity_cannot_drop_below_attendance(host_client, meetup):
    AttendanceFactory.create_batch(2, meetup=meetup)

    response = host_client.patch(f"/meetups/{meetup.id}", {"capacity": 1})

    assert get_error(response) == (409, "capacity_below_attendance")


def test_past_meetup_cannot_be_edited_or_cancelled(host_client, club):
    path = f"/meetups/{MeetupFactory(club=club, is_past=True).id}"

    assert get_error(host_client.patch(path, {"title": "점심"})) == (409, "meetup_past")
    assert get_error(host_client.post(f"{path}/cancel")) == (409, "meetup_past")


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [
        ({"startsAt": format_start(days=9)}, ["meetup_changed"]),
        ({"placeName": "연신내역"}, ["meetup_changed"]),
        ({"lat": 37.5, "lng": 127.0}, ["meetup_changed"]),
        ({"title": "새 제목", "placeName": MeetupFactory.place_name}, []),
    ],
)
def test_attendee_is_told_of_a_new_time_or_place(host_client, meetup, changes, expected_kinds):
    attendee = AttendanceFactory(meetup=meetup).user

    host_client.patch(f"/meetups/{meetup.id}", changes)

    assert list_notice_kinds(attendee) == expected_kinds


def test_edit_reaches_an_attendee_whose_notices_are_off(
    host_client, meetup, commit, get_published_events
):
    attendee = AttendanceFactory(meetup=meetup).user
    attendee.notify_meetups = False
    attendee.save()

    with commit():
        host_client.patch(f"/meetups/{meetup.id}", {"startsAt": format_start(days=9)})

    assert len(get_published_events(attendee, "meetup.updated")) == 1
    assert list_notice_kinds(attendee) == []


def test_cancelling_twice_tells_each_attendee_once(
    host_client, member, meetup, commit, get_published_events
):
    attendee = AttendanceFactory(meetup=meetup).user

    with commit():
        states = [host_client.post(f"/meetups/{meetup.id}/cancel").json()["state"] for _ in "12"]

    assert states == ["cancelled", "cancelled"]
    assert get_published_events(attendee, "meetup.cancelled") == [
        {"meetupId": str(meetup.id), "clubId": str(meetup.club_id), "title": meetup.title}
    ]
    assert (list_notice_kinds(attendee), list_notice_kinds(member)) == (["meetup_cancelled"], [])


def test_attendee_who_blocked_the_host_is_told_of_a_cancellation(host_client, meetup):
    attendee = AttendanceFactory(meetup=meetup).user
    BlockFactory(blocker=attendee, blocked=meetup.club.host)

    host_client.post(f"/meetups/{meetup.id}/cancel")

    assert list_notice_kinds(attendee) == ["meetup_cancelled"]


@pytest.mark.parametrize(("period", "sign"), [("upcoming", 1), ("past", -1)])
def test_each_period_starts_nearest_to_now(client, club, period, sign):
    for days in range(-22, 23):
        starts_at = timezone.now() + timedelta(days=days or 100)
        MeetupFactory(club=club, title=str(days or 100), starts_at=starts_at)

    meetups = list_all_pages(client, f"/clubs/{club.id}/meetups", period=period)

    assert [int(row["title"]) for row in meetups][:22] == [sign * days for days in range(1, 23)]


def test_list_holds_only_its_club(client, member, meetup):
    MeetupFactory(club=ClubFactory(host=member))

    meetups = list_all_pages(client, f"/clubs/{meetup.club_id}/meetups")

    assert [row["id"] for row in meetups] == [str(meetup.id)]


def test_query_count_does_not_grow_with_the_page(client, club):
    AttendanceFactory(meetup__club=club)
    single_meetup_count = count_queries(lambda: client.get(f"/clubs/{club.id}/meetups"))
    AttendanceFactory.create_batch(3, meetup__club=club)

    assert count_queries(lambda: client.get(f"/clubs/{club.id}/meetups")) == single_meetup_count
