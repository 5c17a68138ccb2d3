import pytest

from test.voice.keywords.support import extract_sides


def test_korean_cue_governs_the_clauses_before_it():
    sides = extract_sides("여행 좋아하고 성실하고 잘 웃는 분이면 좋겠어요.")

    assert sides == (set(), {"travel", "diligent", "cheerful"})


@pytest.mark.parametrize("cue", ["I want a man who likes", "I'm looking for someone who enjoys"])
def test_english_cue_governs_the_words_after_it(cue):
    assert extract_sides(f"I swim. {cue} jazz and wine.") == ({"swimming"}, {"jazz", "wine"})


@pytest.mark.parametrize(
    "transcript",
    [
        "다정한 분이 좋아요 저는 요가를 해요 상대는 요리를 잘했으면 해요 아 저는 바둑도 둬요",
        "i want someone kind i do yoga he should be able to cook oh and i play baduk",
    ],
)
def test_speaker_switches_sides_without_punctuation(transcript):
    assert extract_sides(transcript) == ({"yoga", "baduk"}, {"kind", "cooking"})


def test_korean_reason_clause_stays_with_the_speaker():
    assert extract_sides("저는 조용한 편이라 활발한 분이 좋아요.") == ({"calm"}, {"active"})


def test_hesitation_ends_the_speakers_list():
    sides = extract_sides("수영 하고 탁구 치고 음 여행 좋아하는 분이면 좋겠어요")

    assert sides == ({"swimming", "table_tennis"}, {"travel"})


@pytest.mark.parametrize(
    "transcript", ["주말에 같이 영화 보고 싶어요.", "I'd love to see movies together."]
)
def test_activity_wished_for_two_is_ideal(transcript):
    assert extract_sides(transcript) == (set(), {"movies"})


@pytest.mark.parametrize(
    "transcript", ["친구들이랑 같이 등산 다녀요.", "I go hiking with my friends."]
)
def test_activity_with_present_friends_is_self(transcript):
    assert extract_sides(transcript) == ({"hiking"}, set())


@pytest.mark.parametrize(
    "transcript", ["저는 긍정적인 사람입니다.", "I am a woman who is always optimistic."]
)
def test_self_description_with_a_person_noun_is_self(transcript):
    assert extract_sides(transcript) == ({"positive"}, set())


@pytest.mark.parametrize(
    "transcript", ["저처럼 등산 좋아하는 분이면 좋겠어요.", "I want someone who hikes like me."]
)
def test_one_keyword_can_stand_on_both_sides(transcript):
    assert extract_sides(transcript) == ({"hiking"}, {"hiking"})


@pytest.mark.parametrize("transcript", ["저는 재혼도 생각해요.", "I would remarry."])
def test_relationship_sought_is_always_ideal(transcript):
    assert extract_sides(transcript) == (set(), {"remarriage"})
