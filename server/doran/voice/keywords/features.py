"""Describes a parsed transcript to the context model, in training and in use alike."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from doran.voice.keywords.expressions import Match
from doran.voice.keywords.mentions import ParsedTranscript
from doran.voice.keywords.tokens import FloatArray
from doran.voice.keywords.vocabulary import get_keyword


@dataclass(frozen=True)
class Features:
    # One entry a token. The model ignores a name that it was not trained on.
    token_names: list[list[str]]
    token_vectors: FloatArray
    # One entry a mention.
    mention_names: list[list[str]]
    first_token_indices: list[int]
    last_token_indices: list[int]


def build_features(parsed: ParsedTranscript) -> Features:
    token_names = [
        {f"word={token.form}/{token.tag}", f"tag={token.tag}/{token.is_sentence_end}"}
        for token in parsed.tokens
    ]
    for cue in parsed.cues:
        for index in cue.token_indices:
            token_names[index].add(f"cue={cue.section}")
    for mention in parsed.mentions:
        for index in mention.token_indices:
            token_names[index] |= {f"in_kind={_get_kind(mention)}", f"in_rule={mention.rule}"}
    return Features(
        token_names=[sorted(names) for names in token_names],
        token_vectors=np.stack([token.vector for token in parsed.tokens]),
        mention_names=[_describe_mention(mention) for mention in parsed.mentions],
        first_token_indices=[mention.start for mention in parsed.mentions],
        last_token_indices=[mention.end - 1 for mention in parsed.mentions],
    )


def encode_names(
    name_lists: list[list[str]], rows_by_name: dict[str, int], *, width: int
) -> NDArray[np.int64]:
    """Return `width` embedding rows for each list. Padding and unknown names get row 0."""
    rows = np.zeros((len(name_lists), width), dtype=np.int64)
    for index, names in enumerate(name_lists):
        rows[index, : len(names)] = [rows_by_name.get(name, 0) for name in names]
    return rows


def _describe_mention(mention: Match) -> list[str]:
    words = [word.text for word in mention.words]
    return [
        f"kind={_get_kind(mention)}",
        f"rule={mention.rule}",
        f"id={mention.section}",
        f"first_word={mention.section}/{words[0]}",
        f"words={mention.section}/{' '.join(words)}",
    ]


def _get_kind(mention: Match) -> str:
    """Return one kind for all hobbies, so that what is learned of golf holds for a free keyword."""
    keyword = get_keyword(mention.section)
    return "hobby" if keyword.club_category else keyword.group
