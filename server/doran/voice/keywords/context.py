"""What the words around a mention say about it, and the cue lookup both languages use."""

from collections import defaultdict
from dataclasses import dataclass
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
    group = get_keyword(mention.section).group
    return mention.rule == "if_negated" or group not in ("personality", "lifestyle")


class Cues:
    """The matches of cues.ini in one transcript, looked up by section and token range."""

    def __init__(self, matches: list[Match], mentions: list[Match]) -> None:
        self.mentions = mentions
        self.mention_indices = {index for mention in mentions for index in mention.token_indices}
        self._matches_by_section: dict[str, list[Match]] = defaultdict(list)
        for match in matches:
            self._matches_by_section[match.section].append(match)
        self._idiom_indices = {i for idiom in self.get_all("idiom") for i in idiom.token_indices}

    def get_all(self, sections: str) -> list[Match]:
        """Return the cues of the space-separated `sections`."""
        return [match for name in sections.split() for match in self._matches_by_section[name]]

    def find(self, sections: str, start: int, end: int) -> list[Match]:
        """Return the cues whose first token is in `range(start, end)`, in token order."""
        matches = [match for match in self.get_all(sections) if start <= match.start < end]
        return sorted(matches, key=lambda match: (match.start, match.end))

    def find_literal(self, sections: str, start: int, end: int) -> list[Match]:
        """Like `find`, without cues that end inside a keyword ("거짓 없는") or an idiom."""
        return [
            cue
            for cue in self.find(sections, start, end)
            if cue.end - 1 not in self.mention_indices
            and self._idiom_indices.isdisjoint(cue.token_indices)
        ]

    def find_mentions(self, start: int, end: int) -> list[Match]:
        return [mention for mention in self.mentions if start <= mention.start < end]
