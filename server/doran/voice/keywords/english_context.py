"""Reads the context of an English mention, where most cues precede the keyword."""

from doran.voice.keywords.context import Context, Cues, Side
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.tokens import Token

# Token limits that stand in for the punctuation which a recognizer may omit.
_NEGATION_REACH = 6
_CUE_REACH = 8
_GIVEN_UP_REACH = 16


class EnglishContextReader:
    def __init__(self, tokens: list[Token], cues: Cues, mentions: list[Match]) -> None:
        self._tokens = tokens
        self._cues = cues
        self._mentions = mentions
        self._mention_indices = {index for match in mentions for index in match.token_indices}
        self._sentence_starts = [0, *(i + 1 for i, t in enumerate(tokens) if t.is_sentence_end)]
        self._subjects = self._find_subjects()
        cue_starts = (cue.start for cue in cues.get_all("clause_start"))
        self._clause_starts = sorted({*self._sentence_starts, *self._subjects, *cue_starts})

    def read_context(self, mention: Match) -> Context:
        start = max(index for index in self._clause_starts if index <= mention.start)
        end = min((i for i in self._clause_starts if i >= mention.end), default=len(self._tokens))
        subject = self._subjects[max(i for i in self._subjects if i <= mention.start)]
        is_ideal = subject == "partner" or self._cues.find(
            "ideal_after", mention.end, min(end, mention.end + 4)
        )
        side: Side = "ideal" if is_ideal else "self"
        is_shared = is_ideal and self._cues.find(
            "likewise", max(start, mention.start - 5), min(end + 1, mention.end + 3)
        )
        near_start = max(start, mention.start - _CUE_REACH)
        is_former = side == "self" and self._is_former(mention, start)
        return Context(
            sides=("ideal", "self") if is_shared else (side,),
            is_negated=self._is_negated(mention, start, end) or self._is_given_up_later(mention),
            is_irrelevant=subject == "third_person"
            or is_former
            or bool(self._cues.find("occupation", mention.end, mention.end + 1)),
            is_liked=bool(self._cues.find("liking", near_start, min(end, mention.end + 4))),
            is_trait=side == "ideal"
            or bool(self._cues.find("trait", near_start - 1, mention.start)),
            is_present=not self._cues.find("past", near_start, mention.end),
        )

    def _find_subjects(self) -> dict[int, str]:
        """Map each token index where the described person changes to that person's cue section."""
        cues = {
            cue.start: cue.section
            for section in ("speaker", "pronoun", "third_person", "partner")
            for cue in self._cues.get_all(section)
        }
        subjects = {0: "speaker"}
        referent = "partner"
        subject = "speaker"
        for index in sorted({*cues, *self._sentence_starts}):
            section = cues.get(index)
            if section in ("partner", "third_person"):
                referent = section
            if section == "pronoun":
                subject = referent
            elif section or subject == "third_person":
                subject = section or "speaker"
            subjects[index] = subject
        return subjects

    def _find_free_cues(self, section: str, start: int, end: int) -> list[Match]:
        """Return the cues that are not part of a keyword, as "no" is in "no drama"."""
        cues = self._cues.find(section, start, end)
        return [cue for cue in cues if cue.end - 1 not in self._mention_indices]

    def _is_negated(self, mention: Match, start: int, end: int) -> bool:
        if self._find_free_cues("negation_after", mention.end, min(end, mention.end + 2)):
            return True
        negations = self._find_free_cues("negation", start, mention.end)
        if not negations:
            return False
        scope_start = negations[-1].end
        is_scope_closed = self._cues.find("negation_end", scope_start, mention.start + 1)
        return mention.start - scope_start <= _NEGATION_REACH and not is_scope_closed

    def _is_given_up_later(self, mention: Match) -> bool:
        """Detect "I played golf for years but I gave it up", where a pronoun is the object."""
        for cue in self._cues.find("given_up", mention.end, mention.end + _GIVEN_UP_REACH):
            if not any(mention.end + 2 < other.start <= cue.end for other in self._mentions):
                return True
        return False

    def _is_former(self, mention: Match, start: int) -> bool:
        is_marked = self._cues.find(
            "former", max(start, mention.start - _CUE_REACH), mention.end + 3
        )
        return bool(is_marked) and not self._cues.find(
            "continuing", mention.end, mention.end + _CUE_REACH
        )
