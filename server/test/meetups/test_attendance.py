from functools import partial

import pytest
from django.utils import timezone

from doran.meetups.models import Attendance, Meetup
from doran.notifications.models import Notice
from test.factories.accounts import BlockFactory
from test.factories.clubs import ClubMemberFactory
from test.factories.meetups import AttendanceFactory, MeetupFactory
from test.support import create_client, get_error, list_all_pages, run_concurrently


@pytest.fixture
def full_meetup(club):
    return AttendanceFactory(meetup__club=club, meetup__capacity=1).meetup


def free_only_seat(meetup):
    create_client(meetup.attendances.get().user).delete(f"/meetups/{meetup.id}/attend")


def count_seat_notices(user):
    return Notice.objects.filter(recipient=user, kind="meetup_seat_open").count()


def test_taking_the_last_seat_makes_the_meetup_full(client, club):
    meetup = client.post(f"/meetups/{MeetupFactory(club=club, capacity=1).id}/attend").json()

    assert (meetup["state"], meetup["attendeeCount"], meetup["isAttending"]) == ("full", 1, True)


def test_attending_twice_takes_one_seat(client, meetup):
    client.post(f"/meetups/{meetup.id}/attend")

    assert client.post(f"/meetups/{meetup.id}/attend").json()["attendeeCount"] == 1


def test_cancelling_attendance_twice_frees_one_seat(client, member, meetup):
    AttendanceFactory(meetup=meetup)
    AttendanceFactory(meetup=meetup, user=member)
    client.delete(f"/meetups/{meetup.id}/attend")

    result = client.delete(f"/meetups/{meetup.id}/attend").json()

    assert (result["attendeeCount"], result["isAttending"]) == (1, False)


def test_full_meetup_refuses_an_attendee(client, full_meetup):
    assert get_error(client.post(f"/meetups/{full_meetup.id}/attend")) == (409, "meetup_full")


@pytest.mark.parametrize(
    ("fields", "code"),
    [({"is_past": True}, "meetup_past"), ({"cancelled_at": timezone.now()}, "meetup_cancelled")],
)
def test_ended_meetup_refuses_attendance_changes(client, club, fields, code):
    path = f"/meetups/{MeetupFactory(club=club, **fields).id}/attend"

    assert get_error(client.post(path)) == get_error(client.delete(path)) == (409, code)


def test_full_meetup_is_past_from_its_start(client, full_meetup, monkeypatch):
    monkeypatch.setattr(timezone, "now", lambda: full_meetup.starts_at)

    assert client.get(f"/meetups/{full_meetup.id}").json()["state"] == "past"


def test_one_of_20_members_gets_the_last_seat(transactional_db):
    meetup = MeetupFactory(capacity=1)
    memberships = ClubMemberFactory.create_batch(20, club=meetup.club)
    path = f"/meetups/{meetup.id}/attend"

    responses = run_concurrently([partial(create_client(m.user).post, path) for m in memberships])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert Meetup.objects.get().attendee_count == Attendance.objects.count() == 1


def test_requester_is_told_when_a_seat_opens(client, member, full_meetup):
    assert client.post(f"/meetups/{full_meetup.id}/seat-request").json()["hasSeatRequest"]

    free_only_seat(full_meetup)

    assert count_seat_notices(member) == 1


def test_requester_is_told_when_the_capacity_rises(client, host_client, member, full_meetup):
    client.post(f"/meetups/{full_meetup.id}/seat-request")

    host_client.patch(f"/meetups/{full_meetup.id}", {"capacity": 2})

    assert count_seat_notices(member) == 1


def test_withdrawn_request_gets_no_notice(client, member, full_meetup):
    client.post(f"/meetups/{full_meetup.id}/seat-request")
    client.delete(f"/meetups/{full_meetup.id}/seat-request")

    free_only_seat(full_meetup)

    assert count_seat_notices(member) == 0


def test_attending_ends_the_seat_request(client, full_meetup):
    client.post(f"/meetups/{full_meetup.id}/seat-request")
    free_only_seat(full_meetup)

    assert client.post(f"/meetups/{full_meetup.id}/attend").json()["hasSeatRequest"] is False


def test_open_meetup_refuses_a_seat_request(client, meetup):
    response = client.post(f"/meetups/{meetup.id}/seat-request")

    assert get_error(response) == (409, "meetup_not_full")


def test_blocked_attendee_is_counted_but_not_shown(client, member, meetup):
    users = [row.user for row in AttendanceFactory.create_batch(5, meetup=meetup)]
    BlockFactory(blocker=member, blocked=users[0])

    detail = client.get(f"/meetups/{meetup.id}").json()
    attendees = list_all_pages(client, f"/meetups/{meetup.id}/attendees")

    assert detail["attendeeCount"] == 5
    assert [row["member"]["id"] for row in attendees] == [str(user.id) for user in users[1:]]
    assert detail["attendeePreviews"] == attendees[:3]


def test_own_meetups_are_the_scheduled_ones_that_the_member_attends(client, member, club):
    attend = partial(AttendanceFactory, user=member, meetup__club=club)
    scheduled_ids = [str(attend().meetup_id) for _ in range(2)]
    attend(meetup__is_past=True)
    attend(meetup__cancelled_at=timezone.now())
    MeetupFactory(club=club)

    assert [row["id"] for row in list_all_pages(client, "/me/meetups")] == scheduled_ids
