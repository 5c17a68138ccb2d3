from test.factories.voice import VoiceProfileFactory
from test.support import get_error
from test.voice.support import list_ids


def put_keywords(client, self_keywords, ideal_keywords=()):
    body = {"selfKeywords": self_keywords, "idealKeywords": ideal_keywords}
    return client.put("/me/voice/keywords", body)


def test_keywords_can_be_edited_later(member, client):
    VoiceProfileFactory(user=member, self_keywords=["free:분재"])

    profile = put_keywords(client, ["yoga"], ["free:분재"]).json()["profile"]

    assert profile["selfKeywords"] == [{"id": "yoga", "labelKo": "요가", "labelEn": "Yoga"}]
    assert list_ids(profile["idealKeywords"]) == ["free:분재"]


def test_editing_cannot_introduce_a_free_keyword(member, client):
    VoiceProfileFactory(user=member)

    assert get_error(put_keywords(client, ["free:아무말"])) == (400, "unknown_keyword")


def test_editing_requires_a_profile(new_member_client):
    assert put_keywords(new_member_client, ["yoga"]).status_code == 404


def test_vocabulary_is_available_during_onboarding(new_member_client):
    vocabulary = new_member_client.get("/keywords").json()

    expected = {"id": "hiking", "labelKo": "등산", "labelEn": "Hiking", "group": "outdoor"}
    assert expected in vocabulary["keywords"]
    assert "kind" in list_ids(vocabulary["idealSuggestions"])
