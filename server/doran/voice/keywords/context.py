"""What the words around a mention say about it, and the cue lookup both languages use."""

from bisect import bisect_left
from collections import defaultdict
from dataclasses import dataclass
from operator import attrgetter
from typing import Literal

from doran.voice.keywords.expressions import Match
from doran.voice.keywords.vocabulary import get_keyword

Side = Literal["self", "ideal"]


@dataclass(frozen=True)
class Context:
    sides: tuple[Side, ...]
    # Negated, disliked or given up.
    is_negated: bool
    # Said of a third person or of an occupation.
    is_irrelevant: bool
    # Said of a time that is over.
    is_former: bool
    is_liked: bool
    is_trait: bool
    is_present: bool


def is_activity(mention: Match) -> bool:
    """Return whether `mention` can be given up as a hobby is, unlike a trait or retirement."""
    if mention.rule == "if_negated" or mention.section == "vegetarian":
        return True
    return get_keyword(mention.section).group not in ("personality", "lifestyle")


def is_personality(mention: Match) -> bool:
    return get_keyword(mention.section).group == "personality"


def is_hobby(mention: Match) -> bool:
    """Return whether `mention` is an activity that a club could offer, unlike a faith."""
    return bool(get_keyword(mention.section).club_category)


class Cues:
    """The matches of cues.ini in one transcript, looked up by section and token range.

    `mentions` must be in token order; those inside a figure of speech are dropped.
    """

    def __init__(self, matches: list[Match], mentions: list[Match]) -> None:
        self._matches_by_section: dict[str, list[Match]] = defaultdict(list)
        for match in matches:
            self._matches_by_section[match.section].append(match)
        figurative_indices = self._get_indices("figurative")
        self.mentions = [m for m in mentions if figurative_indices.isdisjoint(m.token_indices)]
        self.mention_indices = {i for mention in self.mentions for i in mention.token_indices}
        self._mention_starts = [mention.start for mention in self.mentions]
        self._sorted_matches: dict[str, tuple[list[Match], list[int]]] = {}
        self._idiom_indices = self._get_indices("idiom")

    def _get_indices(self, section: str) -> set[int]:
        return {index for cue in self.get_all(section) for index in cue.token_indices}

    def get_all(self, sections: str) -> list[Match]:
        """Return the cues of the space-separated `sections`."""
        return [match for name in sections.split() for match in self._matches_by_section[name]]

    def find(self, sections: str, start: int, end: int) -> list[Match]:
        """Return the cues whose first token is in `range(start, end)`, in token order."""
        if sections not in self._sorted_matches:
            matches = sorted(self.get_all(sections), key=attrgetter("start", "end"))
            self._sorted_matches[sections] = (matches, [match.start for match in matches])
        matches, starts = self._sorted_matches[sections]
        return matches[bisect_left(starts, start) : bisect_left(starts, end)]

    def find_literal(self, sections: str, start: int, end: int) -> list[Match]:
        """Like `find`, without cues that are part of a keyword ("거짓 없는") or of an idiom."""
        return [
            cue
            for cue in self.find(sections, start, end)
            if cue.end - 1 not in self.mention_indices
            and (cue.section != "negation" or cue.start not in self.mention_indices)
            and self._idiom_indices.isdisjoint(cue.token_indices)
        ]

    def find_mentions(self, start: int, end: int) -> list[Match]:
        starts = self._mention_starts
        return self.mentions[bisect_left(starts, start) : bisect_left(starts, end)]
