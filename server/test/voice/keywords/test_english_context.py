import pytest

from test.voice.keywords.support import extract_ids, extract_sides


@pytest.mark.parametrize(
    ("transcript", "expected_id"),
    [
        ("I love playing bridge.", "board_games"),
        ("I enjoy building cabinets.", "woodworking"),
        ("I watch telenovelas.", "tv_dramas"),
    ],
)
def test_lemma_override_matches_the_dictionary_form(transcript, expected_id):
    assert extract_ids(transcript) == {expected_id}


@pytest.mark.parametrize(
    ("transcript", "expected_ids"),
    [("I retired in March.", {"retired"}), ("I retire in March.", {"working"})],
)
def test_exact_form_excludes_other_inflections(transcript, expected_ids):
    assert extract_ids(transcript) == expected_ids


@pytest.mark.parametrize(
    ("transcript", "expected_ids"),
    [
        ("There is a scarf for every winter guest up on that shelf beside two old needles.", set()),
        ("There is a scarf for winter waiting on two old needles.", {"knitting"}),
        ("There is a scarf. Needles are sharp.", set()),
    ],
)
def test_wide_gap_is_bounded_by_word_count_and_sentence(transcript, expected_ids):
    assert extract_ids(transcript) == expected_ids


def test_requested_trait_is_ideal():
    assert extract_sides("I swim. I need honesty.") == ({"swimming"}, {"honest"})


def test_trait_that_the_speaker_wants_to_have_is_self():
    assert extract_sides("I want to stay active.") == ({"active"}, set())


def test_replacement_of_a_given_up_activity_counts():
    assert extract_ids("I am giving up golf for pickleball.") == {"pickleball"}


def test_third_persons_activity_with_the_speaker_counts():
    assert extract_sides("My brother plays chess with me.") == ({"board_games"}, set())


def test_relative_clause_about_the_speaker_is_self():
    assert extract_sides("I'm a night owl who loves old movies.") == ({"movies"}, set())


def test_pronoun_refers_to_a_relative_named_as_an_object():
    assert extract_ids("I live with my son and he plays golf.") == set()


@pytest.mark.parametrize(
    "transcript",
    ["I work in a coffee shop.", "I live next to a museum.", "I pay for my son's guitar lessons."],
)
def test_incidental_activity_is_no_keyword(transcript):
    assert extract_ids(transcript) <= {"working"}


def test_negated_claim_reaches_the_next_clause():
    assert extract_ids("I wouldn't say I'm teetotal.") == set()


def test_given_name_is_no_keyword():
    assert extract_ids("My name is Kitty and I knit.") == {"knitting"}


def test_relative_clause_about_a_relative_is_no_keyword():
    assert extract_ids("I have a son who's a chef in Chicago.") == set()
