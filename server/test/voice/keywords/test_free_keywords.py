import pytest

from test.voice.keywords.support import extract_ids, extract_sides


@pytest.mark.parametrize(
    ("transcript", "expected_id"),
    [
        ("분재를 키워요.", "free:분재"),
        ("주말마다 드론을 날려요.", "free:드론"),
        ("I fly drones on weekends.", "free:drone"),
    ],
)
def test_known_hobby_outside_the_vocabulary_is_a_free_keyword(transcript, expected_id):
    assert extract_ids(transcript) == {expected_id}


@pytest.mark.parametrize(
    ("transcript", "expected_id"),
    [
        ("제 취미는 펜싱입니다.", "free:펜싱"),
        ("요즘 펜싱에 푹 빠졌어요.", "free:펜싱"),
        ("My hobby is falconry.", "free:falconry"),
    ],
)
def test_unlisted_noun_stated_as_a_hobby_is_a_free_keyword(transcript, expected_id):
    assert extract_ids(transcript) == {expected_id}


@pytest.mark.parametrize(
    "transcript",
    [
        "My hobby is none of your business.",
        "my hobby is basically whatever comes up",
        "My hobby is expensive.",
        "My hobby is honestly a mystery.",
    ],
)
def test_word_that_is_no_noun_is_no_free_keyword(transcript):
    assert extract_ids(transcript) == set()


def test_free_keyword_has_one_id_on_both_sides():
    sides = extract_sides("제 취미는 분재예요. 분재 좋아하는 분이면 좋겠어요.")

    assert sides == ({"free:분재"}, {"free:분재"})


def test_vocabulary_keyword_is_not_also_free():
    assert extract_ids("제 취미는 등산이에요.") == {"hiking"}


@pytest.mark.parametrize("transcript", ["드론은 안 좋아해요.", "아들 취미는 드론이에요."])
def test_exclusions_apply_to_free_keywords(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "제 취미는 김영희입니다.",
        "저는 선우정입니다.",
        "My hobby is Jennifer.",
        "my hobby is jennifer",
    ],
)
def test_name_is_never_a_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript", ["취미는 서울이고 잘 지내요.", "요즘 해운대에 빠졌어요.", "my hobby is seattle"]
)
def test_place_is_never_a_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "취미는 010-1234-5678이에요.",
        "취미는 공일공 일이삼사 오육칠팔이에요.",
        "My hobby is 555 0123.",
    ],
)
def test_phone_number_is_never_a_keyword(transcript):
    assert extract_ids(transcript) == set()


@pytest.mark.parametrize(
    "transcript",
    [
        "제 취미는 도박이에요.",
        "취미는 욕설입니다.",
        "취미는 성인야동이에요.",
        "My hobby is stalking.",
    ],
)
def test_abuse_is_never_a_keyword(transcript):
    assert extract_ids(transcript) == set()
