from functools import partial

import pytest

from doran.clubs.models import Club, ClubMember
from doran.notifications.models import Notice
from test.factories.accounts import BlockFactory, UserFactory
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.support import create_client, get_error, list_all_pages, run_concurrently


def list_member_ids(client, path):
    return [row["member"]["id"] for row in list_all_pages(client, path)]


def test_non_member_gets_info_without_the_chat(client, club):
    info = client.get(f"/clubs/{club.id}").json()

    assert (info["role"], info["chatChannelId"]) == (None, None)
    assert info["memberPreviews"][0]["member"]["id"] == str(club.host_id)


def test_joining_opens_the_chat(client, member, club):
    info = client.post(f"/clubs/{club.id}/join").json()

    assert (info["role"], info["chatChannelId"]) == ("member", str(club.chat_channel_id))
    assert club.chat_channel.members.filter(user=member).exists()


def test_joining_twice_counts_once(client, club):
    client.post(f"/clubs/{club.id}/join")

    assert client.post(f"/clubs/{club.id}/join").json()["memberCount"] == 2


def test_full_club_refuses_a_join(client):
    club = ClubMemberFactory(club__member_limit=2).club

    response = client.post(f"/clubs/{club.id}/join")

    assert response.status_code == 409
    assert response.json() == {"code": "club_full", "message": "Club full"}


def test_21st_club_refuses_a_join(client, member, club):
    ClubFactory.create_batch(20, host=member)

    assert get_error(client.post(f"/clubs/{club.id}/join")) == (409, "club_limit_reached")


def test_one_of_20_members_gets_the_last_seat(transactional_db):
    club = ClubFactory(member_limit=2)
    clients = [create_client(user) for user in UserFactory.create_batch(20)]

    responses = run_concurrently([partial(c.post, f"/clubs/{club.id}/join") for c in clients])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert Club.objects.get().member_count == ClubMember.objects.count() == 2


def test_concurrent_joins_stop_at_20_clubs(transactional_db):
    user = UserFactory()
    ClubFactory.create_batch(19, host=user)
    paths = [f"/clubs/{club.id}/join" for club in ClubFactory.create_batch(4)]

    run_concurrently([partial(create_client(user).post, path) for path in paths])

    assert ClubMember.objects.filter(user=user).count() == 20


def test_hidden_club_is_not_found_by_a_non_member(client):
    club = ClubFactory(is_hidden=True)

    assert client.get(f"/clubs/{club.id}").status_code == 404
    assert client.post(f"/clubs/{club.id}/join").status_code == 404


def test_hidden_club_stays_open_to_its_members(client, member):
    club = ClubMemberFactory(user=member, club__is_hidden=True).club

    assert client.get(f"/clubs/{club.id}").json()["isHidden"] is True


def test_member_whom_the_host_blocked_cannot_join(client, member, club):
    BlockFactory(blocker=club.host, blocked=member)

    assert get_error(client.post(f"/clubs/{club.id}/join")) == (404, "not_found")


def test_members_are_listed_host_first_then_by_seniority(client, hosted_club, member):
    user_ids = [str(row.user_id) for row in ClubMemberFactory.create_batch(22, club=hosted_club)]
    client.post(f"/clubs/{hosted_club.id}/host", {"userId": user_ids[-1]})

    member_ids = list_member_ids(client, f"/clubs/{hosted_club.id}/members")

    assert member_ids == [user_ids[-1], str(member.id), *user_ids[:-1]]


def test_blocked_member_is_absent_from_info_and_the_member_list(client, member, club):
    BlockFactory(blocker=member, blocked=ClubMemberFactory(club=club).user)

    assert len(client.get(f"/clubs/{club.id}").json()["memberPreviews"]) == 1
    assert list_member_ids(client, f"/clubs/{club.id}/members") == [str(club.host_id)]


def test_roster_keeps_a_member_who_blocked_the_host(client, member, hosted_club):
    blocker = ClubMemberFactory(club=hosted_club).user
    BlockFactory(blocker=blocker, blocked=member)

    assert str(blocker.id) in list_member_ids(client, f"/clubs/{hosted_club.id}/roster")


@pytest.mark.parametrize("list_name", ["roster", "removals"])
def test_management_lists_are_for_the_host(client, member, club, list_name):
    ClubMemberFactory(club=club, user=member)

    assert get_error(client.get(f"/clubs/{club.id}/{list_name}")) == (403, "host_required")


def test_handing_over_swaps_the_roles_and_tells_the_new_host(client, hosted_club):
    successor = ClubMemberFactory(club=hosted_club).user

    info = client.post(f"/clubs/{hosted_club.id}/host", {"userId": str(successor.id)}).json()

    assert info["role"] == "member"
    assert Club.objects.get().host == ClubMember.objects.get(role="host").user == successor
    assert Notice.objects.get(recipient=successor).kind == "club_host"


def test_host_role_cannot_go_to_a_non_member(client, hosted_club):
    response = client.post(f"/clubs/{hosted_club.id}/host", {"userId": str(UserFactory().id)})

    assert get_error(response) == (404, "not_found")
