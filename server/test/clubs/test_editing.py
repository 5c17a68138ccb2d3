import uuid

import pytest

from doran.clubs.models import Club
from doran.uploads.models import Media
from test.factories.accounts import find_neighborhood
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.uploads import PhotoFactory
from test.support import create_client, get_error

NOKBEON = find_neighborhood("녹번동")


def build_club_body(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "name": "은평산악회",
        "category": "hiking",
        "neighborhoodCode": NOKBEON.code,
        "memberLimit": 20,
    } | overrides


def test_creator_becomes_the_host_and_counts_as_a_member(client):
    response = client.post("/clubs", build_club_body())

    assert response.status_code == 201
    assert (response.json()["role"], response.json()["memberCount"]) == ("host", 1)


def test_club_is_at_the_neighborhood_centroid(client):
    club = client.post("/clubs", build_club_body()).json()

    assert (club["lat"], club["lng"]) == (NOKBEON.lat, NOKBEON.lng)


def test_host_is_in_the_new_club_chat(client, member):
    client.post("/clubs", build_club_body())

    assert Club.objects.get().chat_channel.members.get().user == member


def test_retry_creates_one_club(client):
    body = build_club_body()

    responses = [client.post("/clubs", body) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [body["id"]] * 2
    assert Club.objects.count() == 1


def test_id_of_another_club_is_refused(client, club):
    response = client.post("/clubs", build_club_body(id=str(club.id)))

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "가"),
        ("name", "가" * 31),
        ("description", "가" * 1001),
        ("memberLimit", 1),
        ("memberLimit", 301),
        ("category", "golf"),
        ("neighborhoodCode", "0000000000"),
    ],
)
def test_value_beyond_a_limit_is_refused(client, field_name, value):
    response = client.post("/clubs", build_club_body(**{field_name: value}))

    assert list(response.json()["fields"]) == [field_name]


def test_values_at_the_limits_are_accepted(client):
    body = build_club_body(name="가" * 29 + "👨‍👩‍👧", description="가" * 1000, memberLimit=300)

    assert client.post("/clubs", body).status_code == 201


def test_cover_must_be_an_own_upload(client):
    response = client.post("/clubs", build_club_body(coverId=str(PhotoFactory().id)))

    assert get_error(response) == (400, "media_not_found")


def test_member_of_20_clubs_cannot_create_another(client, member):
    ClubFactory.create_batch(20, host=member)

    assert get_error(client.post("/clubs", build_club_body())) == (409, "club_limit_reached")
    assert Club.objects.count() == 20


def test_new_name_reaches_search_and_chat(client, hosted_club):
    client.patch(f"/clubs/{hosted_club.id}", {"name": "새 이름"})

    assert len(client.get("/clubs", {"search": "새이름"}).json()["results"]) == 1
    assert Club.objects.get().chat_channel.title == "새 이름"


def test_limit_cannot_drop_below_the_member_count(client, hosted_club):
    ClubMemberFactory.create_batch(2, club=hosted_club)

    response = client.patch(f"/clubs/{hosted_club.id}", {"memberLimit": 2})

    assert get_error(response) == (409, "limit_below_member_count")


def test_only_the_host_edits(club):
    client = create_client(ClubMemberFactory(club=club).user)

    response = client.patch(f"/clubs/{club.id}", {"name": "새 이름"})

    assert get_error(response) == (403, "host_required")


def test_removed_cover_is_deleted(client, member, hosted_club, commit):
    cover = PhotoFactory(owner=member)
    client.patch(f"/clubs/{hosted_club.id}", {"coverId": str(cover.id)})

    with commit():
        client.patch(f"/clubs/{hosted_club.id}", {"coverId": None})

    assert not Media.objects.filter(id=cover.id).exists()


def test_new_host_keeps_the_cover_of_an_earlier_host(client, member):
    club = ClubFactory(host=member, cover=PhotoFactory())

    response = client.patch(f"/clubs/{club.id}", {"coverId": str(club.cover_id)})

    assert response.json()["cover"]["id"] == str(club.cover_id)
