"""Finds English clauses and keyword lists, without relying on punctuation."""

from bisect import bisect_left, bisect_right

from doran.voice.keywords.context import Cues
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.tokens import Token

_CONJUNCTIONS = ("and", "or", "nor", ",")
_DETERMINERS = ("the", "my", "a", "an")
_MAX_REMARK_LENGTH = 16


class EnglishClauses:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._tokens = tokens
        self._cues = cues
        self.sentence_starts = {0} | {i for i, t in enumerate(tokens, 1) if t.is_sentence_end}
        clause_cues = cues.get_all("speaker pronoun third_person clause_start")
        self._starts = sorted({*self.sentence_starts, *(c.start for c in clause_cues), len(tokens)})

    def find_clause(self, mention: Match) -> tuple[int, int]:
        """Return the start and end index of the clause around `mention`."""
        start = self._starts[bisect_right(self._starts, mention.start) - 1]
        return start, self._starts[bisect_left(self._starts, mention.end)]

    def find_list_start(self, mention: Match) -> int:
        """Return the first index of "hiking and gardening", given either of the two."""
        return self._find_last_item(range(mention.start, -1, -1))

    def find_list_end(self, mention: Match) -> int:
        """Return the index after "hiking and gardening", given either of the two."""
        return self._find_last_item(range(mention.end - 1, len(self._tokens))) + 1

    def find_remark_end(self, mention: Match) -> int:
        """Return the index up to which "it" can mean `mention`: that of the next keyword."""
        start = self.find_list_end(mention)
        later = self._cues.find_mentions(start, start + _MAX_REMARK_LENGTH)
        other_starts = (other.start for other in later if other.section != mention.section)
        return next(other_starts, start + _MAX_REMARK_LENGTH)

    def is_governed(self, start: int) -> bool:
        """Return whether a verb or preposition takes the words from `start` on as its object."""
        while start > 0 and self._tokens[start - 1].form in (*_DETERMINERS, "um", "uh"):
            start -= 1
        return bool(self._cues.find("governor", start - 1, start))

    def _find_last_item(self, indices: range) -> int:
        last_index = indices[0]
        for index in indices[1:]:
            if index in self._cues.mention_indices:
                last_index = index
            elif not self._is_list_link(index):
                break
        return last_index

    def _is_list_link(self, index: int) -> bool:
        is_determiner = index > 0 and self._tokens[index].form in _DETERMINERS
        return self._tokens[index - is_determiner].form in _CONJUNCTIONS
