import random

import pytest
from django.utils import timezone

from doran.core.distance import compute_distance_km
from doran.core.neighborhoods import load_neighborhoods
from test.factories.accounts import BlockFactory, UserFactory, find_neighborhood
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.uploads import PhotoFactory
from test.factories.voice import VoiceProfileFactory
from test.support import count_queries, get_error, list_all_pages


def list_names(client, **query):
    return [club["name"] for club in client.get("/clubs", query).json()["results"]]


def test_clubs_are_listed_nearest_first(client):
    ClubFactory(name="수색", neighborhood=find_neighborhood("수색동"))
    ClubFactory(name="불광", neighborhood=find_neighborhood("불광1동"))
    ClubFactory(name="녹번", neighborhood=find_neighborhood("녹번동"))

    clubs = client.get("/clubs").json()["results"]

    assert [(club["name"], club["distanceKm"]) for club in clubs] == [
        ("불광", 0),
        ("녹번", 1.4),
        ("수색", 5.3),
    ]


def test_club_beyond_10_km_needs_a_wider_radius(client):
    ClubFactory(name="잠실", neighborhood=find_neighborhood("잠실본동"))

    assert list_names(client) == []
    assert list_names(client, radiusKm=30) == ["잠실"]


@pytest.mark.parametrize("radius_km", [2, 10, 100])
def test_pages_equal_a_full_sort_by_distance(client, member, radius_km):
    neighborhoods = sorted(load_neighborhoods().values(), key=lambda row: abs(row.lat - 37.62))
    nearby = [row for row in neighborhoods[:600] if abs(row.lng - 126.94) < 0.3]
    generator = random.Random(7)
    host = UserFactory()
    sample = [find_neighborhood("불광2동")] * 25 + generator.choices(nearby, k=45)
    clubs = [ClubFactory(host=host, neighborhood=row) for row in sample]
    ranking = sorted((compute_distance_km(member.position, c.position), c.id) for c in clubs)

    results = list_all_pages(client, "/clubs", radiusKm=radius_km)

    expected_ids = [str(club_id) for distance, club_id in ranking if distance <= radius_km]
    assert [club["id"] for club in results] == expected_ids


def test_category_filters_the_list(client):
    ClubFactory(name="산행", category="hiking")
    ClubFactory(name="기타", category="hobby")

    assert list_names(client, category="hobby") == ["기타"]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("은평산악회", "산악회"),
        ("은평산악회", " 은평 산악 "),
        ("은평 산악회", "은평산악회"),
        ("은평산악회", "산"),
        ("Seoul Hikers", "SEOULhik"),
        ("100% 출석", "0%출"),
    ],
)
def test_search_ignores_spacing_and_case(client, name, search):
    ClubFactory(name=name)
    ClubFactory(name="통기타 사랑방")

    assert list_names(client, search=search) == [name]


def test_search_matches_the_description(client):
    ClubFactory(name="느린 걸음", description="토요일마다 등산을 가요")

    assert list_names(client, search="등산") == ["느린 걸음"]


def test_search_treats_wildcards_as_text(client, club):
    assert list_names(client, search="%") == []


@pytest.mark.parametrize("query", [{"radiusKm": 0}, {"radiusKm": 501}, {"search": "가" * 31}])
def test_query_beyond_a_limit_is_refused(client, query):
    assert get_error(client.get("/clubs", query)) == (400, "invalid_input")


def test_hidden_and_archived_clubs_are_not_listed(client):
    ClubFactory(is_hidden=True)
    ClubFactory(archived_at=timezone.now())

    assert list_names(client) == []


def test_club_of_a_blocked_host_is_not_listed(client, member, club):
    BlockFactory(blocker=member, blocked=club.host)

    assert list_names(client) == []


def test_query_count_does_not_grow_with_the_page(client, club):
    single_club_count = count_queries(lambda: client.get("/clubs"))
    for _ in range(4):
        ClubFactory(cover=PhotoFactory())

    assert count_queries(lambda: client.get("/clubs")) == single_club_count


def test_joined_clubs_start_with_the_hosted_one(client, member, hosted_club):
    far_club = ClubFactory(neighborhood=find_neighborhood("잠실본동"))
    ClubMemberFactory(club=far_club, user=member)
    ClubFactory()

    clubs = client.get("/me/clubs").json()

    assert [(club["name"], club["role"]) for club in clubs] == [
        (hosted_club.name, "host"),
        (far_club.name, "member"),
    ]


@pytest.mark.parametrize(
    ("club_fields", "expected_id"),
    [
        ({"name": "통기타 사랑방", "category": "hobby"}, "guitar"),
        ({"name": "Guitar circle", "category": "social"}, "guitar"),
        ({"name": "사랑방", "category": "hobby", "description": "기타를 쳐요"}, "guitar"),
        ({"name": "느린 걸음", "category": "hiking"}, "hiking"),
        ({"name": "뜨개방", "category": "hobby"}, None),
        ({"name": "밥 모임", "category": "social", "description": "기타 문의는 채팅으로"}, None),
        ({"name": "다시 공부", "category": "self_development"}, None),
    ],
)
def test_club_is_marked_with_the_keyword_that_it_fits(client, member, club_fields, expected_id):
    VoiceProfileFactory(user=member, self_keywords=["hiking", "guitar", "poetry", "kind"])
    ClubFactory(**club_fields)

    keyword = client.get("/clubs").json()["results"][0]["matchingKeyword"]

    assert (keyword and keyword["id"]) == expected_id
