"""Orders the accepted mentions and keeps the best of each side."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Literal

Side = Literal["self", "ideal"]

SIDES: tuple[Side, ...] = ("self", "ideal")
MAX_KEYWORD_COUNT = 10
_RESERVED_COUNT_PER_SIDE = 3
# These say less about a person than any specific keyword, so they are the first to be cut.
_GENERAL_IDS = frozenset(["exercise", "music", "nature", "learning", "family", "health"])


@dataclass(frozen=True)
class ExtractedKeyword:
    """A keyword whose words are `transcript[start:end]`."""

    id: str
    side: Side
    start: int
    end: int


def rank_keywords(mentions: list[ExtractedKeyword]) -> list[ExtractedKeyword]:
    """Return at most MAX_KEYWORD_COUNT distinct keywords from `mentions`, in speech order.

    Specific keywords precede general ones; then repetition counts; then the order of speech.
    Each side keeps its best few even when the other side outranks them.
    """
    first_mentions: dict[tuple[Side, str], ExtractedKeyword] = {}
    mention_counts: dict[ExtractedKeyword, int] = defaultdict(int)
    counted_ends: dict[ExtractedKeyword, int] = {}
    for keyword in mentions:
        first_mention = first_mentions.setdefault((keyword.side, keyword.id), keyword)
        # Several expressions can match one phrase, which is no repetition.
        if keyword.start >= counted_ends.get(first_mention, 0):
            mention_counts[first_mention] += 1
        counted_ends[first_mention] = max(keyword.end, counted_ends.get(first_mention, 0))
    ranked = sorted(
        mention_counts, key=lambda k: (k.id in _GENERAL_IDS, -mention_counts[k], k.start)
    )
    reserved = [
        keyword
        for side in SIDES
        for keyword in [k for k in ranked if k.side == side][:_RESERVED_COUNT_PER_SIDE]
    ]
    kept = (reserved + [keyword for keyword in ranked if keyword not in reserved])[
        :MAX_KEYWORD_COUNT
    ]
    return [keyword for keyword in ranked if keyword in kept]
