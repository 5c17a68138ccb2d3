import shutil

import pytest

from doran.voice.keywords import extract_keywords, list_vocabulary, mentions
from doran.voice.keywords.english_tokenizer import tokenize_english
from doran.voice.keywords.lexicon import LexiconError, read_lexicon
from doran.voice.keywords.vocabulary import DATA_DIRECTORY
from test.voice.keywords.support import extract_ids


@pytest.fixture
def directory(tmp_path):
    """A copy of the English lexicon."""
    return shutil.copytree(DATA_DIRECTORY / "en", tmp_path / "en")


def find_sections(directory, expression, transcript):
    """Add `expression` to the keyword `gateball` and return the keywords found in `transcript`."""
    (directory / "keywords/added.ini").write_text(f"[gateball]\nalways = {expression}\n")
    matches = read_lexicon(directory).keywords.find_matches(tokenize_english(transcript))
    return {match.section for match in matches}


@pytest.mark.parametrize("language", ["ko", "en"])
def test_shipped_lexicon_is_well_formed(language):
    assert read_lexicon(DATA_DIRECTORY / language)


@pytest.mark.parametrize(
    ("language", "template"),
    [
        ("ko", "{0.label_ko} 좋아하는 분이면 좋겠어요"),
        ("en", "I want someone who loves {0.label_en}"),
    ],
)
def test_every_activity_is_found_by_its_own_label(language, template):
    missed_ids = [
        keyword.id
        for keyword in list_vocabulary()
        if keyword.club_category
        and keyword.id not in {k.id for k in extract_keywords(template.format(keyword), language)}
    ]

    assert missed_ids == []


@pytest.mark.parametrize(
    ("expression", "transcript", "is_found"),
    [
        ("swing/tap mallet", "tapping my mallets", True),
        ("swing mallet", "swing a heavy mallet", False),
        ("swing ... mallet", "swing a heavy mallet", True),
        ("swing ... mallet", "swing. Mallet", False),
        ("swing + mallet", "swing a mallet", False),
        ("@like mallet", "adore mallets", True),
        ("mallet\nexcept = rubber mallet", "rubber mallet", False),
    ],
)
def test_expression_syntax(directory, expression, transcript, is_found):
    assert ("gateball" in find_sections(directory, expression, transcript)) == is_found


@pytest.mark.parametrize(
    ("transcript", "expected_ids"),
    [("I play roque on Sundays.", {"gateball"}), ("I gave up roque last year.", set())],
)
def test_added_expression_is_judged_without_training(
    directory, monkeypatch, transcript, expected_ids
):
    (directory / "keywords/added.ini").write_text("[gateball]\nalways = roque\n")
    monkeypatch.setattr(mentions, "load_lexicon", lambda language: read_lexicon(directory))

    assert extract_ids(transcript) == expected_ids


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("[hikking]\nalways = hike", r"added.ini: \[hikking\] is not an id in vocabulary.csv"),
        ("[hiking]\nalway = hike", r'added.ini: \[hiking\] rule "alway" is not one of'),
        (
            "[hiking]\nalways = @hills",
            r'added.ini: \[hiking\] .* word list "@hills" is not defined',
        ),
        ("[hiking]\nalways = hike ...", "must stand between two words"),
        ("[hiking]\nalways = hike//trek", "separated by single slashes"),
        ("[hiking]\nalways = a\nalways = b", r"added.ini.*line +3.*already exists"),
    ],
)
def test_malformed_file_is_reported_with_its_location(directory, content, expected_message):
    (directory / "keywords/added.ini").write_text(content)

    with pytest.raises(LexiconError, match=expected_message):
        read_lexicon(directory)


def test_keyword_without_an_expression_is_reported(directory):
    (directory / "keywords/relationship.ini").unlink()

    with pytest.raises(LexiconError, match=r"no expression for .*friendship"):
        read_lexicon(directory)
