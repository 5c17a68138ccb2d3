import pytest

from test.voice.keywords.support import extract_ids


@pytest.mark.parametrize(
    ("transcript", "expected_id"),
    [
        ("주말마다 산에 다녀요.", "hiking"),
        ("성당 나가요.", "catholic"),
        ("술은 입에도 못 대요.", "non_drinker"),
        ("말벗이 필요해요.", "friendship"),
        ("임영웅 노래를 매일 들어요.", "trot"),
        ("상추랑 고추를 심어요.", "vegetable_gardening"),
        ("그림 그리고 지내요.", "painting"),
        ("I climb mountains on Saturdays.", "hiking"),
        ("I go to Mass every Sunday.", "catholic"),
        ("I help out at the food bank.", "volunteering"),
        ("I am up at dawn.", "early_riser"),
    ],
)
def test_paraphrase_maps_to_canonical_id(transcript, expected_id):
    assert extract_ids(transcript) == {expected_id}


@pytest.mark.parametrize(
    "transcript", ["산에 댕겨유", "산을 억수로 자주 다닙니더", "산엘 다니지라", "산에도 다니고요"]
)
def test_particles_and_dialect_endings_do_not_matter(transcript):
    assert extract_ids(transcript) == {"hiking"}


@pytest.mark.parametrize("spelling", ["우쿨렐레", "우크렐레", "우쿠렐레"])
def test_loanword_spellings_share_an_id(spelling):
    assert extract_ids(f"{spelling}를 배워요.") == {"ukulele"}


@pytest.mark.parametrize(
    ("transcript", "expected_id"),
    [("파크 골프를 쳐요.", "park_golf"), ("I play table tennis.", "table_tennis")],
)
def test_specific_keyword_hides_the_word_inside_it(transcript, expected_id):
    assert extract_ids(transcript) == {expected_id}


def test_keywords_survive_beside_an_unknown_name():
    transcript = (
        "음 안녕하세요 윤보경 이고 용산 살아요 어 싱잉볼 명상 하고 하타 요가 하고요 육식은 안해요"
    )

    assert extract_ids(transcript) == {"meditation", "yoga", "vegetarian"}
