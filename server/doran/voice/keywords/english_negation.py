"""Decides whether an English mention is negated, disliked, given up or merely talked about."""

from doran.voice.keywords.context import Cues, is_activity
from doran.voice.keywords.english_clauses import EnglishClauses
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.tokens import Token

# Distances in tokens, which stand in for the punctuation that a recognizer may omit.
_OBJECT_REACH = 3
_NEGATION_REACH = 6
_DISLIKE_REACH = 9
_SENTENCE_REACH = 16


def _is_about_person(cue: Match) -> bool:
    return cue.section == "unwanted_person"


class EnglishNegation:
    def __init__(self, tokens: list[Token], cues: Cues, clauses: EnglishClauses) -> None:
        self._tokens = tokens
        self._cues = cues
        self._clauses = clauses

    def is_negated(self, mention: Match, is_ideal: bool) -> bool:
        """Combine the cues on both sides; "a man with no humor would bore me" negates twice."""
        negations = self._find_negations(mention)
        if is_ideal and self._is_person_rejected(mention):
            return not negations or is_activity(mention)
        # So does "I couldn't be with a man who has no humor".
        if any(_is_about_person(a) and a.end < b.start for a in negations for b in negations):
            return False
        return (bool(negations) or self._is_denied_later(mention)) and not self._is_resumed(mention)

    def is_unconfirmed(self, mention: Match) -> bool:
        """Return whether an activity is the subject of a remark that does not affirm it.

        People decline a subject in endless ways ("tea tastes like dishwater") and affirm it in few.
        """
        if mention.rule == "if_negated" or not is_activity(mention):
            return False
        start = self._find_predicate_start(mention)
        verbs = self._cues.find("predicate", start, start + 1)
        if not verbs or self._clauses.is_governed(mention.start):
            return False
        end = self._find_sentence_end(start, _NEGATION_REACH)
        is_owned = self._cues.find("possessive", mention.start - 2, mention.start + 1)
        if self._cues.find("past_predicate", start, start + 1):
            return not self._cues.find("continuing", start, start + _SENTENCE_REACH)
        return not (is_owned or self._cues.find("liking affirmation idiom", start, end))

    def _find_negations(self, mention: Match) -> list[Match]:
        """Return the cues before `mention` that reach it."""
        clause_start, _ = self._clauses.find_clause(mention)
        cues = self._cues.find_literal(
            "negation dislike unwanted_person", clause_start - _DISLIKE_REACH, mention.end
        )
        # A cue may run into the clause: "I don't want someone who smokes".
        return [
            cue
            for cue in cues
            if cue.end + _is_about_person(cue) > clause_start and self._is_in_scope(mention, cue)
        ]

    def _is_in_scope(self, mention: Match, cue: Match) -> bool:
        # "I hate golf and fishing" covers both; "I don't golf and love fishing" does not.
        is_dislike = cue.section != "negation"
        start = (
            max(self._clauses.find_list_start(mention), cue.end) if is_dislike else mention.start
        )
        reach = _DISLIKE_REACH if is_dislike else _NEGATION_REACH
        if self._cues.find("alternative", cue.end, start):
            reach = _SENTENCE_REACH
        # The verb of "someone who loves golf" is still part of what is negated.
        open_end = cue.end + _OBJECT_REACH * _is_about_person(cue)
        is_closed = self._cues.find("negation_end partner", open_end, start + 1)
        # "I gave up golf for tennis" gives up only golf.
        is_replacement = (
            start - 2 >= cue.end
            and self._tokens[start - 1].form == "for"
            and start - 2 in self._cues.mention_indices
        )
        if is_closed or is_replacement:
            return False
        is_same_sentence = self._find_sentence_end(cue.start, _SENTENCE_REACH) > mention.start
        return start - cue.end <= reach and is_same_sentence

    def _is_person_rejected(self, mention: Match) -> bool:
        """Detect "if you live for golf, keep scrolling"."""
        end = self._find_sentence_end(mention.end, _SENTENCE_REACH)
        rejections = self._cues.find("rejection", mention.end, end)
        return bool(rejections) and not self._cues.find(
            "speaker partner", mention.end, rejections[0].start
        )

    def _is_denied_later(self, mention: Match) -> bool:
        """Detect "golf bores me", "soccer I quit" and "I golfed for years but I gave it up"."""
        cues = self._cues
        start = self._find_predicate_start(mention)
        if any(cues.find_literal("negation_after", i, i + 1) for i in (mention.end, start)):
            return True
        if self._is_fronted(mention) and any(
            not self._has_object(cue) for cue in cues.find_literal("bare_denial", start, start + 1)
        ):
            return True
        end = self._clauses.find_remark_end(mention)
        return is_activity(mention) and any(
            not cues.find_mentions(max(cue.start, start), cue.end + 2)
            for cue in cues.find_literal("given_up", mention.end, end)
        )

    def _is_resumed(self, mention: Match) -> bool:
        end = self._clauses.find_remark_end(mention)
        return mention.rule != "if_negated" and any(
            not self._has_object(cue) for cue in self._cues.find("resumption", mention.end, end)
        )

    def _has_object(self, cue: Match) -> bool:
        return bool(
            self._cues.find("object_start", cue.end, cue.end + 1)
            or self._cues.find_mentions(cue.end, cue.end + 1)
        )

    def _is_fronted(self, mention: Match) -> bool:
        """Return whether nothing before the list of `mention` takes it as an object."""
        start = self._clauses.find_list_start(mention)
        return not self._clauses.is_governed(start) and self._tokens[start].form != "i"

    def _find_predicate_start(self, mention: Match) -> int:
        """Return where a remark on `mention` would start: after its list and after any aside."""
        is_listed = self._is_fronted(mention)
        start = self._clauses.find_list_end(mention) if is_listed else mention.end
        while start < len(self._tokens):
            asides = self._cues.find("aside", start, start + 1)
            if not asides and self._tokens[start].form != ",":
                break
            start = asides[-1].end if asides else start + 1
        return start

    def _find_sentence_end(self, start: int, reach: int) -> int:
        indices = range(start + 1, start + reach)
        return next((i for i in indices if i in self._clauses.sentence_starts), start + reach)
