"""The language-independent token that expressions are matched against."""

from dataclasses import dataclass, field

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

# Expression word that matches any common noun phrase, which then names a free keyword.
NOUN_SLOT = "*"


@dataclass(frozen=True)
class Token:
    """A Korean morpheme or an English word at `transcript[start:end]`."""

    form: str
    tag: str
    start: int
    end: int
    # Whether the token may stand between two words of an expression.
    is_skippable: bool = False
    is_sentence_end: bool = False
    # Whether no expression skips over the token: a sentence end, or the English subject "I".
    is_barrier: bool = False
    # Every word that starts at this token, with the index after the word's last token.
    word_ends: dict[str, int] = field(default_factory=dict)
    # Close for words of similar meaning. Empty in a language without word vectors.
    vector: FloatArray = field(default_factory=lambda: np.zeros(0, dtype=np.float32))
