"""Reads the context of a Korean mention, where negation and tense follow the noun."""

from doran.voice.keywords.context import Context, Cues, Side
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.korean_clauses import Clause, group_sentences, split_clauses
from doran.voice.keywords.tokens import Token

_PAST_FORMS = frozenset(["었", "었었", "였", "았", "던", "다가"])
# How many clauses of explanation may stand between an activity and "이제 못 해요".
_MAX_EXPLANATION_CLAUSE_COUNT = 5


class KoreanContextReader:
    def __init__(self, tokens: list[Token], cues: Cues, mentions: list[Match]) -> None:
        self._tokens = tokens
        self._cues = cues
        self._mentions = mentions
        self._mention_indices = {index for match in mentions for index in match.token_indices}
        self._clauses = split_clauses(tokens, cues)
        self._sentences = group_sentences(self._clauses)

    def read_context(self, mention: Match) -> Context:
        clause = next(clause for clause in self._clauses if mention.end <= clause.end)
        sentence = next(group for group in self._sentences if mention.end <= group[-1].end)
        chain_end = next(c.end for c in sentence if c.end >= clause.end and c.link != "and")
        is_past = any(
            token.form in _PAST_FORMS and token.tag.startswith("E")
            for token in self._tokens[mention.start : chain_end]
        )
        side: Side = clause.side or "self"
        is_shared = side == "ideal" and self._cues.find("likewise", clause.start, mention.start)
        return Context(
            sides=("ideal", "self") if is_shared else (side,),
            is_negated=self._is_negated(mention, clause)
            or (side == "self" and self._is_given_up_later(mention, clause, is_past)),
            is_irrelevant=self._is_third_person(mention, sentence)
            or bool(self._cues.find("occupation", mention.end, mention.end + 1))
            or (side == "self" and is_past and self._is_former(mention, sentence)),
            is_liked=bool(self._cues.find("liking", clause.start, clause.end)),
            is_trait=side == "ideal"
            or bool(self._cues.find("trait", sentence[0].start, chain_end)),
            is_present=not is_past,
        )

    def _find_free_cues(self, section: str, start: int, end: int) -> list[Match]:
        """Return the cues that are not part of a keyword, as 없다 is in "거짓 없는"."""
        cues = self._cues.find(section, start, end)
        return [cue for cue in cues if cue.end - 1 not in self._mention_indices]

    def _is_negated(self, mention: Match, clause: Clause) -> bool:
        if self._find_free_cues("dislike", mention.start, clause.end):
            return True
        first_verb = (
            mention.start - 1 if self._tokens[mention.start].tag[0] == "V" else mention.start
        )
        for cue in self._find_free_cues("negation", first_verb, clause.end):
            # In "차분한 말 없는 분" the negation belongs to a later noun.
            between = self._tokens[mention.end : cue.start]
            modifier_ends = [i for i, token in enumerate(between) if token.tag == "ETM"]
            if not any(
                token.tag == "NNG" for i in modifier_ends for token in between[i + 1 : i + 2]
            ):
                return True
        return False

    def _is_given_up_later(self, mention: Match, clause: Clause, is_past: bool) -> bool:
        """Detect "등산을 다녔는데 무릎이 아파서 이제 못 해요", where the object is left out."""
        if clause.link == "end" and not is_past:
            return False
        later_clauses = [other for other in self._clauses if other.start >= clause.end]
        for later in later_clauses[: _MAX_EXPLANATION_CLAUSE_COUNT if is_past else 2]:
            if any(later.start <= other.start < later.end for other in self._mentions):
                return False
            if self._find_free_cues("given_up", later.start, later.end):
                return True
            if later.link == "end":
                return False
        return False

    def _is_third_person(self, mention: Match, sentence: list[Clause]) -> bool:
        subjects = self._cues.find("third_person", sentence[0].start, mention.start)
        if not subjects:
            return False
        start = subjects[-1].end
        is_new_clause = any(start <= c.end <= mention.start and c.link != "and" for c in sentence)
        # In "딸이 사 준 카메라" the third person is the subject of the modifier alone.
        is_modifier = any(token.tag == "ETM" for token in self._tokens[start : mention.start])
        is_speaker = any(self._cues.find(s, start, mention.start) for s in ("speaker", "together"))
        return not (is_new_clause or is_modifier or is_speaker)

    def _is_former(self, mention: Match, sentence: list[Clause]) -> bool:
        markers = self._cues.find("former", sentence[0].start, mention.end)
        return bool(markers) and not self._cues.find(
            "continuing", markers[-1].start, sentence[-1].end
        )
