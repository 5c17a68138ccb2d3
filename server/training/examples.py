"""Turns the labelled corpus into features and targets."""

from dataclasses import dataclass
from pathlib import Path

from benchmarks.support.keyword_scoring import (
    Introduction,
    degrade_introduction,
    load_introductions,
)
from doran.voice.keywords import is_vocabulary_id
from doran.voice.keywords.features import Features, build_features
from doran.voice.keywords.mentions import parse_transcript
from doran.voice.keywords.ranking import SIDES

CORPUS_DIRECTORY = Path(__file__).parent / "corpus"
# Sentences that the tests pin are learned several times an epoch.
REPEAT_COUNTS = {"pinned.jsonl": 3}
FORBIDDEN_WEIGHT = 2.0
SIDE_WEIGHT = 0.5


@dataclass(frozen=True)
class Example:
    """Labels belong to keyword ids, so all mentions of one id share a row of `targets`."""

    features: Features
    # The row of each mention.
    target_indices: list[int]
    # Whether the id counts at all, for self, and for ideal.
    targets: list[list[bool]]
    # The loss weight of each target; 0 where either answer is right.
    weights: list[list[float]]


def load_examples(language: str) -> list[list[Example]]:
    """Return the variants of each text that has a mention: as written, and degraded."""
    examples = []
    for path in sorted((CORPUS_DIRECTORY / language).glob("*.jsonl")):
        for introduction in load_introductions(path):
            variants = map(build_example, (introduction, degrade_introduction(introduction)))
            if found_variants := [variant for variant in variants if variant]:
                examples += [found_variants] * REPEAT_COUNTS.get(path.name, 1)
    return examples


def build_example(introduction: Introduction) -> Example | None:
    parsed = parse_transcript(introduction.transcript, introduction.language)
    if not parsed.mentions:
        return None
    keyword_ids = sorted({mention.section for mention in parsed.mentions})
    labels = [_get_labels(introduction, keyword_id) for keyword_id in keyword_ids]
    return Example(
        features=build_features(parsed),
        target_indices=[keyword_ids.index(mention.section) for mention in parsed.mentions],
        targets=[targets for targets, _ in labels],
        weights=[weights for _, weights in labels],
    )


def _get_labels(introduction: Introduction, keyword_id: str) -> tuple[list[bool], list[float]]:
    are_required = [(side, keyword_id) in introduction.required for side in SIDES]
    are_optional = [(side, keyword_id) in introduction.optional for side in SIDES]
    if any(are_required):
        side_weights = [
            SIDE_WEIGHT if is_required or not is_optional else 0.0
            for is_required, is_optional in zip(are_required, are_optional, strict=True)
        ]
        return [True, *are_required], [1.0, *side_weights]
    if keyword_id in introduction.forbidden_ids:
        weight = FORBIDDEN_WEIGHT
    else:
        # Most texts leave free keywords unlabelled.
        weight = 1.0 if is_vocabulary_id(keyword_id) and not any(are_optional) else 0.0
    return [False, False, False], [weight, 0.0, 0.0]
