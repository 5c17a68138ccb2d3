import subprocess
import sys
import unicodedata
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doran.voice.keywords import (
    MAX_KEYWORD_COUNT,
    extract_keywords,
    is_valid_keyword_id,
    repair_spacing,
)
from doran.voice.keywords.extractor import MAX_TRANSCRIPT_LENGTH
from test.voice.keywords.support import detect_language, extract_sides

TWELVE_HOBBIES = (
    "I love golf, tennis, yoga, chess, jazz, wine, knitting, pottery, baking, archery, skiing "
    "and camping."
)
KOREAN_INTRODUCTION = "주말마다 산에 다니고 술은 못 해요 같이 파크골프 칠 다정한 분이면 좋겠어요"


def test_at_most_ten_keywords_are_returned():
    assert len(extract_keywords(TWELVE_HOBBIES, "en")) == MAX_KEYWORD_COUNT


def test_cap_keeps_both_sides():
    _, ideal_ids = extract_sides(f"{TWELVE_HOBBIES} Someone honest and tidy, please.")

    assert ideal_ids == {"honest", "tidy"}


def test_repeated_keyword_ranks_first_and_appears_once():
    keywords = extract_keywords("I bake. I swim. I swim in the lake too.", "en")

    assert [keyword.id for keyword in keywords] == ["swimming", "baking"]


def test_overlapping_matches_of_one_phrase_are_no_repetition():
    keywords = extract_keywords("색소폰 불어요. 술은 한 방울도 못 해요.", "ko")

    assert [keyword.id for keyword in keywords] == ["saxophone", "non_drinker"]


def test_general_keyword_ranks_after_a_specific_one():
    keywords = extract_keywords("운동을 좋아해요. 탁구도 쳐요.", "ko")

    assert [keyword.id for keyword in keywords] == ["table_tennis", "exercise"]


@pytest.mark.parametrize(
    ("transcript", "expected_words"),
    [
        ("  안녕하세요.\n저는 배드 민턴을 쳐요.", "배드 민턴"),
        ("😀 저는 마음이 따뜻한 편이에요", "마음이 따뜻한"),
        ("Hi, I’m Ann and I’ve taken up Table Tennis.", "Table Tennis"),
    ],
)
def test_span_covers_the_words_in_the_given_transcript(transcript, expected_words):
    [keyword] = extract_keywords(transcript, detect_language(transcript))

    assert transcript[keyword.start : keyword.end] == expected_words


@settings(max_examples=30, derandomize=True, deadline=None)
@given(
    st.lists(st.booleans(), min_size=len(KOREAN_INTRODUCTION), max_size=len(KOREAN_INTRODUCTION))
)
def test_korean_spacing_does_not_matter(space_flags):
    syllables = KOREAN_INTRODUCTION.replace(" ", "")
    transcript = "".join(s + " " * flag for s, flag in zip(syllables, space_flags, strict=False))

    assert extract_sides(transcript) == ({"hiking", "non_drinker"}, {"park_golf", "kind"})


def test_decomposed_hangul_gives_the_keyword_and_its_span():
    transcript = unicodedata.normalize("NFD", "저는 배드민턴 좋아해요")

    [keyword] = extract_keywords(transcript, "ko")

    assert transcript[keyword.start : keyword.end] == unicodedata.normalize("NFD", "배드민턴")


def test_english_case_and_apostrophes_do_not_matter():
    sides = extract_sides("IM RETIRED I DONT GOLF ID LIKE SOMEONE WHOS FUNNY")

    assert sides == ({"retired"}, {"humorous"})


@settings(max_examples=200, derandomize=True, deadline=None)
@given(
    st.lists(
        st.text(max_size=3) | st.sampled_from(f"{KOREAN_INTRODUCTION} {TWELVE_HOBBIES}".split())
    ),
    st.sampled_from(["ko", "en"]),
)
def test_any_text_gives_valid_ids_and_spans(words, language):
    transcript = " ".join(words)

    for keyword in extract_keywords(transcript, language):
        assert is_valid_keyword_id(keyword.id)
        assert 0 <= keyword.start < keyword.end <= len(transcript)


@pytest.mark.parametrize("language", ["ko", "en"])
@pytest.mark.parametrize("transcript", ["", " \n", "..."])
def test_empty_transcript_gives_no_keyword(transcript, language):
    assert extract_keywords(transcript, language) == []


def test_unsupported_language_is_refused():
    with pytest.raises(ValueError, match="language must be one of"):
        extract_keywords("Bonjour", "fr")


def test_overlong_transcript_is_refused():
    with pytest.raises(ValueError, match=f"the limit is {MAX_TRANSCRIPT_LENGTH}"):
        extract_keywords("a" * (MAX_TRANSCRIPT_LENGTH + 1), "en")


def test_repair_spacing_restores_korean_words():
    assert repair_spacing("저는등 산을좋아해요") == "저는 등산을 좋아해요"


def test_importing_the_vocabulary_does_not_load_the_korean_analyzer():
    script = (
        "import sys; from doran.voice.keywords import get_keyword; get_keyword('hiking');"
        "print('kiwipiepy' in sys.modules)"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(__file__).parents[3])

    assert output.strip() == b"False"
