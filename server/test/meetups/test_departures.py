from functools import partial

from doran.accounts.models import UserStatus
from doran.clubs.models import Club, ClubMember
from doran.meetups.models import Attendance, Meetup, SeatRequest
from doran.meetups.services import delete_club_data, dissolve_club
from doran.notifications.models import Notice
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.meetups import AttendanceFactory, MeetupFactory
from test.factories.uploads import PhotoFactory
from test.support import create_client, get_error, list_all_pages, run_concurrently


def test_leaving_ends_access_and_the_chat(client, member, club):
    assert client.post(f"/clubs/{club.id}/leave").status_code == 204

    assert Club.objects.get().member_count == 1
    assert client.get(f"/clubs/{club.id}/meetups").status_code == 404
    assert not club.chat_channel.members.filter(user=member).exists()


def test_leaving_cancels_only_future_attendance(client, member, meetup):
    AttendanceFactory(meetup=meetup, user=member)
    past_attendance = AttendanceFactory(user=member, meetup__club=meetup.club, meetup__is_past=True)

    client.post(f"/clubs/{meetup.club_id}/leave")

    assert Attendance.objects.get() == past_attendance
    assert Meetup.objects.get(id=meetup.id).attendee_count == 0


def test_leaving_withdraws_seat_requests(client, member, meetup):
    SeatRequest.objects.create(meetup=meetup, user=member)

    client.post(f"/clubs/{meetup.club_id}/leave")

    assert not SeatRequest.objects.exists()


def test_member_who_left_can_rejoin(client, club):
    client.post(f"/clubs/{club.id}/leave")

    assert client.post(f"/clubs/{club.id}/join").json()["memberCount"] == 2


def test_host_cannot_leave(host_client, member, club):
    assert get_error(host_client.post(f"/clubs/{club.id}/leave")) == (409, "host_cannot_leave")


def test_host_leaves_after_handing_over(host_client, member, club):
    host_client.post(f"/clubs/{club.id}/host", {"userId": str(member.id)})

    assert host_client.post(f"/clubs/{club.id}/leave").status_code == 204


def test_removed_member_cannot_rejoin(client, host_client, member, club):
    host_client.delete(f"/clubs/{club.id}/members/{member.id}")

    assert client.get(f"/clubs/{club.id}").json()["isRemoved"] is True
    assert get_error(client.post(f"/clubs/{club.id}/join")) == (403, "removed_from_club")


def test_host_allows_a_removed_member_back(client, host_client, member, club):
    host_client.delete(f"/clubs/{club.id}/members/{member.id}")
    [removal] = list_all_pages(host_client, f"/clubs/{club.id}/removals")

    host_client.delete(f"/clubs/{club.id}/removals/{removal['member']['id']}")

    assert client.post(f"/clubs/{club.id}/join").json()["role"] == "member"


def test_removed_member_gets_an_event(host_client, member, club, commit, get_published_events):
    with commit():
        host_client.delete(f"/clubs/{club.id}/members/{member.id}")

    assert get_published_events(member, "club.left") == [{"clubId": str(club.id)}]


def test_member_cannot_remove_another(client, club):
    response = client.delete(f"/clubs/{club.id}/members/{ClubMemberFactory(club=club).user_id}")

    assert get_error(response) == (403, "host_required")


def test_host_cannot_remove_themselves(host_client, club):
    assert host_client.delete(f"/clubs/{club.id}/members/{club.host_id}").status_code == 404


def test_removal_racing_attendance_leaves_no_seat_taken(transactional_db):
    meetup = MeetupFactory()
    club = meetup.club
    requests = []
    for membership in ClubMemberFactory.create_batch(6, club=club):
        member_path = f"/clubs/{club.id}/members/{membership.user_id}"
        requests += [
            partial(create_client(membership.user).post, f"/meetups/{meetup.id}/attend"),
            partial(create_client(club.host).delete, member_path),
        ]

    run_concurrently(requests)

    assert Meetup.objects.get().attendee_count == Attendance.objects.count() == 0
    assert Club.objects.get().member_count == 1


def test_club_with_other_members_cannot_be_closed(host_client, club):
    assert get_error(host_client.post(f"/clubs/{club.id}/close")) == (409, "club_has_members")


def test_sole_host_closes_the_club(client, member):
    club = ClubFactory(host=member)

    assert client.post(f"/clubs/{club.id}/close").status_code == 204

    assert client.get(f"/clubs/{club.id}").status_code == 404
    assert client.get("/me/clubs").json() == []
    assert Club.objects.get().chat_channel.is_closed


def test_dissolving_a_club_tells_its_attendees(member, meetup):
    AttendanceFactory(meetup=meetup, user=member)

    dissolve_club(club_id=meetup.club_id)

    assert Notice.objects.get(recipient=member).kind == "meetup_cancelled"
    assert not ClubMember.objects.exists()


def test_deleted_host_is_succeeded_by_the_longest_standing_member(member, club):
    ClubMemberFactory(club=club)

    delete_club_data(user=club.host)

    club.refresh_from_db()
    assert (club.host, club.member_count) == (member, 2)
    assert club.memberships.get(role="host").user == member


def test_succession_skips_a_suspended_member(member, club):
    member.status = UserStatus.SUSPENDED
    member.save()
    active_member = ClubMemberFactory(club=club).user

    delete_club_data(user=club.host)

    assert Club.objects.get().host == active_member


def test_club_of_a_deleted_sole_host_is_archived(member):
    ClubFactory(host=member)

    delete_club_data(user=member)

    assert Club.objects.get().archived_at is not None


def test_deletion_frees_every_seat_and_tells_a_requester(member, club):
    meetup = AttendanceFactory(user=member, meetup__club=club, meetup__capacity=1).meetup
    AttendanceFactory(user=member, meetup__club=club, meetup__is_past=True)
    SeatRequest.objects.create(meetup=meetup, user=club.host)

    delete_club_data(user=member)

    assert list(Meetup.objects.values_list("attendee_count", flat=True)) == [0, 0]
    assert not Attendance.objects.exists()
    assert Notice.objects.get(recipient=club.host).kind == "meetup_seat_open"


def test_deletion_removes_a_cover_that_the_member_uploaded(member):
    ClubFactory(cover=PhotoFactory(owner=member))

    delete_club_data(user=member)

    assert Club.objects.get().cover is None
