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


@pytest.mark.parametrize("language", ["ko", "en"])
def test_accuracy_on_the_degraded_validation_set_does_not_regress(language):
    introductions = [
        degrade_introduction(introduction)
        for introduction in load_introductions(DATA_DIRECTORY / "validation.jsonl")
        if introduction.language == language
    ]

    scores = score_extractor(extract_pairs, introductions)

    assert scores["f1"] >= 0.94
    assert scores["forbidden_percent"] <= 4


def test_no_scored_introduction_is_in_the_training_corpus():
    scored_transcripts = load_transcripts(DATA_DIRECTORY.glob("*.jsonl"))

    assert scored_transcripts.isdisjoint(load_transcripts(CORPUS_DIRECTORY.rglob("*.jsonl")))
