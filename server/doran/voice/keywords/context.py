"""What the words around a mention say about it, and the cue lookup both languages use."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Literal

from doran.voice.keywords.expressions import Match

Side = Literal["self", "ideal"]


@dataclass(frozen=True)
class Context:
    sides: tuple[Side, ...]
    # Negated, disliked or given up.
    is_negated: bool
    # Said of a third person, of an occupation or of a time that is over.
    is_irrelevant: bool
    is_liked: bool
    is_trait: bool
    is_present: bool


class Cues:
    """The matches of cues.ini in one transcript, looked up by section and token range."""

    def __init__(self, matches: list[Match]) -> None:
        self._matches_by_section: dict[str, list[Match]] = defaultdict(list)
        for match in matches:
            self._matches_by_section[match.section].append(match)

    def get_all(self, section: str) -> list[Match]:
        return self._matches_by_section[section]

    def find(self, section: str, start: int, end: int) -> list[Match]:
        """Return the cues of `section` whose first token is in `range(start, end)`."""
        return [match for match in self.get_all(section) if start <= match.start < end]
