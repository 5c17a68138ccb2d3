import unicodedata

import pytest
from django.utils import timezone

from doran.accounts.models import UserStatus
from doran.profiles.serializers import MemberSerializer
from doran.uploads.models import Media
from test.factories.accounts import UserFactory, find_neighborhood
from test.factories.uploads import AudioFactory, PhotoFactory
from test.support import create_client, get_error

pytestmark = pytest.mark.django_db

NEIGHBORHOOD = find_neighborhood("녹번동")


def test_basic_info_needs_terms_and_privacy_consent():
    client = create_client(UserFactory(is_new=True))

    assert get_error(client.patch("/me", {"nickname": "봄날"})) == (403, "consent_required")


def test_language_can_change_before_consent():
    client = create_client(UserFactory(is_new=True))

    assert client.patch("/me", {"language": "en"}).json()["language"] == "en"


def test_repeated_consent_is_stored_once():
    newcomer = UserFactory(is_new=True)

    for _ in range(2):
        create_client(newcomer).post("/me/consents", {"kinds": ["terms"]})

    assert newcomer.consents.count() == 1


def test_four_fields_complete_basic_info():
    newcomer = UserFactory(is_new=True)
    client = create_client(newcomer)
    client.post("/me/consents", {"kinds": ["terms", "privacy"]})
    basic_info = {
        "nickname": "봄날",
        "gender": "female",
        "photoId": PhotoFactory(owner=newcomer).id,
        "neighborhoodCode": NEIGHBORHOOD.code,
    }

    assert client.patch("/me", basic_info).json()["hasBasicInfo"] is True


def test_nickname_limit_counts_graphemes(client):
    nickname = "가나다라마바사아자차카👨‍👩‍👧"

    assert client.patch("/me", {"nickname": nickname}).json()["nickname"] == nickname


@pytest.mark.parametrize(
    ("nickname", "expected_code"),
    [
        ("👍", "min_length"),
        ("가" * 13, "max_length"),
        ("가나" + "\u0301" * 500, "max_length"),
        ("\u3164\u3164", "blank"),
    ],
)
def test_invalid_nickname_names_its_cause(client, nickname, expected_code):
    response = client.patch("/me", {"nickname": nickname})

    assert response.json()["fields"] == {"nickname": expected_code}


def test_nickname_is_trimmed_and_composed(client):
    nickname = unicodedata.normalize("NFD", "  봄\n날 ")

    assert client.patch("/me", {"nickname": nickname}).json()["nickname"] == "봄 날"


def test_control_characters_are_removed_from_a_nickname(client):
    assert client.patch("/me", {"nickname": "봄\x00\u202e날"}).json()["nickname"] == "봄날"


def test_picked_neighborhood_places_the_member_at_its_centroid(client):
    me = client.patch("/me", {"neighborhoodCode": NEIGHBORHOOD.code}).json()

    assert (me["lat"], me["lng"]) == (NEIGHBORHOOD.lat, NEIGHBORHOOD.lng)


def test_device_position_is_stored_with_two_decimals(client):
    changes = {"neighborhoodCode": NEIGHBORHOOD.code, "lat": 37.60123, "lng": 126.93789}

    me = client.patch("/me", changes).json()

    assert (me["lat"], me["lng"]) == (37.6, 126.94)


def test_unknown_neighborhood_is_refused(client):
    response = client.patch("/me", {"neighborhoodCode": "0000000000"})

    assert response.json()["fields"] == {"neighborhoodCode": "unknown_neighborhood"}


def test_photo_of_another_member_is_refused(client):
    response = client.patch("/me", {"photoId": PhotoFactory().id})

    assert get_error(response) == (400, "media_not_found")


def test_audio_is_refused_as_a_photo(client, member):
    response = client.patch("/me", {"photoId": AudioFactory(owner=member).id})

    assert get_error(response) == (400, "media_not_found")


def test_replaced_photo_is_deleted(client, member, commit):
    with commit():
        client.patch("/me", {"photoId": PhotoFactory(owner=member).id})

    assert not Media.objects.filter(id=member.photo_id).exists()


def test_suspended_member_cannot_change_their_profile():
    client = create_client(UserFactory(status=UserStatus.SUSPENDED))

    assert get_error(client.patch("/me", {"nickname": "봄날"})) == (403, "account_suspended")


@pytest.mark.parametrize(
    ("age", "decade", "part"), [(50, 50, "early"), (64, 60, "early"), (65, 60, "late")]
)
def test_age_band_is_half_a_decade(age, decade, part):
    member = UserFactory(birth_year=timezone.localdate().year - age)

    assert MemberSerializer(member).data["ageBand"] == {"decade": decade, "part": part}


def test_a_device_position_needs_the_location_consent(client, member):
    member.consents.filter(kind="location").delete()

    response = client.patch("/me", {"neighborhoodCode": "1138052000", "lat": 37.61, "lng": 126.93})

    assert get_error(response) == (403, "consent_required")
