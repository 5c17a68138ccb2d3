"""Orders the accepted mentions and keeps the best of each side."""

from collections import defaultdict
from dataclasses import dataclass

from doran.voice.keywords.context import Side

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


def rank_keywords(mentions: list[tuple[ExtractedKeyword, bool]]) -> list[ExtractedKeyword]:
    """Return at most MAX_KEYWORD_COUNT distinct keywords from (keyword, is_liked) pairs.

    Specific keywords precede general ones; then repetition and stated liking count; then the
    order of speech. Each side keeps its best few even when the other side outranks them.
    """
    first_mentions: dict[tuple[Side, str], ExtractedKeyword] = {}
    scores: dict[ExtractedKeyword, int] = defaultdict(int)
    for keyword, is_liked in mentions:
        first_mention = first_mentions.setdefault((keyword.side, keyword.id), keyword)
        scores[first_mention] += 2 if is_liked else 1
    ranked = sorted(scores, key=lambda k: (k.id in _GENERAL_IDS, -scores[k], k.start))
    reserved = [
        keyword
        for side in ("self", "ideal")
        for keyword in [k for k in ranked if k.side == side][:_RESERVED_COUNT_PER_SIDE]
    ]
    kept = (reserved + [keyword for keyword in ranked if keyword not in reserved])[
        :MAX_KEYWORD_COUNT
    ]
    return [keyword for keyword in ranked if keyword in kept]
