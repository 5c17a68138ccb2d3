import csv

import pytest

from doran.voice.keywords import (
    MAX_KEYWORD_ID_LENGTH,
    Keyword,
    get_keyword,
    is_valid_keyword_id,
    list_vocabulary,
)
from doran.voice.keywords.vocabulary import DATA_DIRECTORY


def test_vocabulary_keyword_has_both_labels_and_a_club_category():
    assert get_keyword("hiking") == Keyword("hiking", "outdoor", "hiking", "등산", "Hiking")


def test_free_keyword_is_labelled_with_its_own_word():
    keyword = get_keyword("free:분재")

    assert (keyword.label_ko, keyword.label_en) == ("분재", "분재")


def test_unknown_id_raises_key_error():
    with pytest.raises(KeyError):
        get_keyword("unknown")


@pytest.mark.parametrize("keyword_id", ["hiking", "free:분재", "free:stained glass"])
def test_vocabulary_and_free_ids_are_valid(keyword_id):
    assert is_valid_keyword_id(keyword_id)


@pytest.mark.parametrize(
    "keyword_id",
    ["", "분재", "free:", "free:01012345678", "free:<b>", "free:분재\n", "free:" + "a" * 40],
)
def test_malformed_id_is_invalid(keyword_id):
    assert not is_valid_keyword_id(keyword_id)


def test_vocabulary_file_has_no_duplicate_id():
    with (DATA_DIRECTORY / "vocabulary.csv").open(encoding="utf-8-sig") as file:
        file_ids = [row["id"] for row in csv.DictReader(file)]

    assert file_ids == [keyword.id for keyword in list_vocabulary()]


def test_every_vocabulary_row_is_complete():
    for keyword in list_vocabulary():
        assert 0 < len(keyword.id) <= MAX_KEYWORD_ID_LENGTH, f"{keyword.id}: invalid id length"
        assert all([keyword.group, keyword.label_ko, keyword.label_en]), f"{keyword.id}: empty cell"
