"""Reads the context of an English mention, where most cues precede the keyword."""

from bisect import bisect_right

from doran.voice.keywords.context import Context, Cues, is_activity, is_personality
from doran.voice.keywords.english_clauses import EnglishClauses
from doran.voice.keywords.english_negation import EnglishNegation
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.tokens import Token

# Distances in tokens, which stand in for the punctuation that a recognizer may omit.
_SHORT_REACH = 3
_VERB_REACH = 6
_CLAUSE_REACH = 9


class EnglishContextReader:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._cues = cues
        self._clauses = EnglishClauses(tokens, cues)
        self._negation = EnglishNegation(tokens, cues, self._clauses)
        self._subjects = self._find_subjects()
        self._subject_starts = list(self._subjects)

    def read_context(self, mention: Match) -> Context:
        cues = self._cues
        start, end = self._clauses.find_clause(mention)
        near_start = max(start, mention.start - _CLAUSE_REACH)
        near_end = min(end, mention.end + _SHORT_REACH)
        subject_start = self._subject_starts[bisect_right(self._subject_starts, mention.start) - 1]
        subject = self._subjects[subject_start]
        # In "my grandkids visit" the keyword is the third person, not that person's interest.
        is_subject = any(
            cue.end > mention.start
            for cue in cues.find("third_person", subject_start, subject_start + 1)
        )
        is_joined = cues.find("with_speaker", mention.end, mention.end + 1)
        is_ideal = subject == "partner" or self._is_wished(mention, start, end)
        is_shared = is_ideal and cues.find(
            "likewise", mention.start - _SHORT_REACH - 1, near_end + 1
        )
        return Context(
            sides=("ideal", "self") if is_shared else ("ideal",) if is_ideal else ("self",),
            is_negated=self._negation.is_negated(mention, is_ideal),
            is_irrelevant=(subject == "third_person" and not is_subject and not is_joined)
            or self._is_incidental(mention)
            or (not is_ideal and self._negation.is_unconfirmed(mention)),
            is_former=not is_ideal and self._is_former(mention, near_start, near_end),
            is_liked=bool(cues.find("liking", near_start, near_end + 1)),
            is_trait=is_ideal or bool(cues.find("trait", near_start - _SHORT_REACH, near_end)),
            is_present=not cues.find("past", near_start, mention.end),
        )

    def _find_subjects(self) -> dict[int, str]:
        """Map each token index where the described person changes to that person's cue section."""
        sections = {
            cue.start: cue.section
            for cue in self._cues.get_all("antecedent speaker pronoun third_person partner")
        }
        subjects = {}
        # Until a third person is named, "he" and "she" can only be the hoped-for person.
        referent = "partner"
        subject = "speaker"
        for index in sorted({*sections, *self._clauses.sentence_starts}):
            section = sections.get(index)
            if section in ("partner", "third_person"):
                referent = subject = section
            elif section == "antecedent":
                referent = "third_person" if subject == "speaker" else referent
            elif section == "pronoun":
                is_required = self._cues.find("requirement", index + 1, index + 2)
                subject = "partner" if is_required else referent
            elif section == "speaker" or subject == "third_person":
                subject = "speaker"
            subjects[index] = subject
        return subjects

    def _is_incidental(self, mention: Match) -> bool:
        """Detect a job, a location or a relative's belonging: "I work in a coffee shop"."""
        if self._cues.find("occupation", mention.end, mention.end + 1):
            return True
        cues = self._cues.find("incidental", mention.start - _VERB_REACH, mention.start)
        return is_activity(mention) and any(cue.end == mention.start for cue in cues)

    def _is_wished(self, mention: Match, start: int, end: int) -> bool:
        """Detect a cue after the keyword: "honesty is a must", "I'd love to travel with you"."""
        list_end = self._clauses.find_list_end(mention)
        if self._cues.find("ideal_after", list_end, min(end, list_end + 2)):
            return True
        reach_end = min(end, mention.end + _CLAUSE_REACH)
        if is_personality(mention) and self._cues.find("ideal_predicate", list_end, reach_end):
            return True
        if is_personality(mention) and self._cues.find(
            "request", max(start, mention.start - _VERB_REACH), mention.start
        ):
            return True
        is_desired = self._cues.find("desire", start, mention.start)
        return bool(is_desired and self._cues.find("together", start, reach_end))

    def _is_former(self, mention: Match, start: int, end: int) -> bool:
        """Detect "I used to ski", and a simple past such as "I skied" that nothing carries on."""
        if not self._is_simple_past(mention, start) and not self._cues.find("former", start, end):
            return False
        # The last words before the next keyword belong to that keyword.
        remark_end = max(end, self._clauses.find_remark_end(mention) - _SHORT_REACH)
        return not (
            self._cues.find("continuing resumption", start, remark_end)
            or self._cues.find("recent", start - _SHORT_REACH, remark_end)
        )

    def _is_simple_past(self, mention: Match, start: int) -> bool:
        if mention.rule == "if_negated" or not is_activity(mention):
            return False
        if self._cues.find("routine", mention.end, mention.end + _SHORT_REACH):
            return False
        verb_start = max(start, self._clauses.find_list_start(mention) - _VERB_REACH)
        verbs = self._cues.find("past_verb", verb_start, mention.end)
        return bool(verbs) and not self._cues.find("next_verb", verbs[-1].end, mention.end)
