"""Reads the context of an English mention, where most cues precede the keyword."""

from doran.voice.keywords.context import Context, Cues, is_activity
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.tokens import Token

# Distances in tokens, which stand in for the punctuation that a recognizer may omit.
_SHORT_REACH = 3
_NEGATION_REACH = 6
_CLAUSE_REACH = 9
_SENTENCE_REACH = 16
_LIST_WORDS = ("and", "or", "nor", "the", ",")


class EnglishContextReader:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._tokens = tokens
        self._cues = cues
        self._sentence_starts = {0} | {i for i, t in enumerate(tokens, 1) if t.is_sentence_end}
        self._subjects = self._find_subjects()
        clause_cues = cues.get_all("speaker pronoun third_person clause_start")
        self._clause_starts = self._sentence_starts | {cue.start for cue in clause_cues}

    def read_context(self, mention: Match) -> Context:
        cues = self._cues
        start = max(i for i in self._clause_starts if i <= mention.start)
        end = min((i for i in self._clause_starts if i >= mention.end), default=len(self._tokens))
        near_start = max(start, mention.start - _CLAUSE_REACH)
        near_end = min(end, mention.end + _SHORT_REACH)
        subject_start = max(index for index in self._subjects if index <= mention.start)
        subject = self._subjects[subject_start]
        # In "my grandkids visit" the keyword is the third person, not that person's interest.
        is_subject = any(
            cue.end > mention.start
            for cue in cues.find("third_person", subject_start, subject_start + 1)
        )
        is_ideal = subject == "partner" or self._is_wished(mention, start, end)
        is_shared = is_ideal and cues.find(
            "likewise", mention.start - _SHORT_REACH - 1, near_end + 1
        )
        return Context(
            sides=("ideal", "self") if is_shared else ("ideal",) if is_ideal else ("self",),
            is_negated=self._is_negated(mention, start) or self._is_denied_later(mention),
            is_irrelevant=(subject == "third_person" and not is_subject)
            or bool(cues.find("occupation", mention.end, mention.end + 1)),
            is_former=not is_ideal and self._is_former(mention, near_start, near_end),
            is_liked=bool(cues.find("liking", near_start, near_end + 1)),
            is_trait=is_ideal or bool(cues.find("trait", near_start - _SHORT_REACH, near_end)),
            is_present=not cues.find("past", near_start, mention.end),
        )

    def _find_subjects(self) -> dict[int, str]:
        """Map each token index where the described person changes to that person's cue section."""
        sections = {
            cue.start: cue.section
            for cue in self._cues.get_all("speaker pronoun third_person partner")
        }
        subjects = {}
        referent = "third_person"
        subject = "speaker"
        for index in sorted({*sections, *self._sentence_starts}):
            section = sections.get(index)
            if section in ("partner", "third_person"):
                referent = subject = section
            elif section == "pronoun":
                is_required = self._cues.find("requirement", index + 1, index + 2)
                subject = "partner" if is_required else referent
            elif section == "speaker" or subject == "third_person":
                subject = "speaker"
            subjects[index] = subject
        return subjects

    def _is_wished(self, mention: Match, start: int, end: int) -> bool:
        """Detect a cue after the keyword: "honesty is a must", "I'd love to travel with you"."""
        list_end = self._find_list_end(mention)
        if self._cues.find("ideal_after", list_end, min(end, list_end + 2)):
            return True
        is_desired = self._cues.find("desire", start, mention.start)
        together_end = min(end, mention.end + _CLAUSE_REACH)
        return bool(is_desired and self._cues.find("together", start, together_end))

    def _find_list_end(self, mention: Match) -> int:
        """Return the index after "hiking and gardening", given either of the two."""
        index = end = mention.end
        while index < len(self._tokens):
            if index in self._cues.mention_indices:
                end = index + 1
            elif self._tokens[index].form not in _LIST_WORDS:
                break
            index += 1
        return end

    def _is_negated(self, mention: Match, start: int) -> bool:
        # "I don't want someone who smokes" starts its negation before the relative clause.
        negations = [
            cue
            for cue in self._cues.find_literal("negation dislike", 0, mention.end)
            if cue.end >= start and (cue.start >= start or len(cue.words) > 2)
        ]
        if not negations:
            return False
        negation = negations[-1]
        # "I hate golf and fishing" covers both; "I don't golf and love fishing" does not.
        listed = self._cues.find_mentions(negation.end, negation.end + 2)
        if (
            negation.section == "dislike"
            and listed
            and mention.end <= self._find_list_end(listed[0])
        ):
            return True
        is_closed = self._cues.find("negation_end partner", negation.end, mention.start + 1)
        return mention.start - negation.end <= _NEGATION_REACH and not is_closed

    def _is_denied_later(self, mention: Match) -> bool:
        """Detect "golf bores me" and "I played golf for years but I gave it up"."""
        list_end = self._find_list_end(mention)
        # One more noun may intervene: "my tennis racket is gathering dust".
        has_noun = self._cues.find("gear", list_end, list_end + 1)
        if self._cues.find_literal("negation_after", list_end, list_end + 1 + bool(has_noun)):
            return True
        return any(
            not self._cues.find_mentions(list_end, cue.end + 1)
            for cue in self._cues.find("given_up", list_end, list_end + _SENTENCE_REACH)
        )

    def _is_former(self, mention: Match, start: int, end: int) -> bool:
        """Detect "I used to ski" and "I skied for years, until…"."""
        reach_end = mention.end + _CLAUSE_REACH
        is_past = is_activity(mention) and self._cues.find("past_verb", start, mention.end)
        has_ended = is_past and self._cues.find("past_end", start, reach_end)
        is_over = has_ended or self._cues.find("former", start, end)
        return bool(is_over) and not self._cues.find("continuing", start, reach_end)
