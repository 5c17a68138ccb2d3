import pytest

from benchmarks.support.keyword_scoring import (
    DATA_DIRECTORY,
    degrade_introduction,
    extract_pairs,
    load_introductions,
    score_extractor,
)
from training.examples import CORPUS_DIRECTORY


def load_transcripts(paths):
    return {entry.transcript for path in paths for entry in load_introductions(path)}


def score_degraded_introductions(path, language):
    introductions = [entry for entry in load_introductions(path) if entry.language == language]
    return score_extractor(extract_pairs, [*map(degrade_introduction, introductions)])


@pytest.mark.parametrize("language", ["ko", "en"])
def test_accuracy_on_the_degraded_training_introductions_does_not_regress(language):
    path = CORPUS_DIRECTORY / language / "introductions.jsonl"

    scores = score_degraded_introductions(path, language)

    assert scores["f1"] >= 0.96
    assert scores["forbidden_percent"] <= 2


@pytest.mark.parametrize("language", ["ko", "en"])
def test_accuracy_on_the_degraded_validation_set_does_not_regress(language):
    scores = score_degraded_introductions(DATA_DIRECTORY / "validation.jsonl", language)

    assert scores["f1"] >= 0.94
    assert scores["forbidden_percent"] <= 4


def test_no_scored_introduction_is_in_the_training_corpus():
    scored_transcripts = load_transcripts(DATA_DIRECTORY.glob("*.jsonl"))

    assert scored_transcripts.isdisjoint(load_transcripts(CORPUS_DIRECTORY.rglob("*.jsonl")))
