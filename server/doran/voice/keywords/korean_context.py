"""Reads the context of a Korean mention, where negation and tense follow the noun."""

from doran.voice.keywords.context import Context, Cues
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.korean_clauses import Clause, split_sentences
from doran.voice.keywords.korean_sides import assign_sides
from doran.voice.keywords.tokens import Token
from doran.voice.keywords.vocabulary import get_keyword

_PAST_ENDINGS = ("었", "었었", "였", "았", "던", "다가")
# These leave the tense open, and mostly tell a life story: "일하다 퇴직했어요".
_NARRATIVE_ENDINGS = ("다", "어서", "느라", "느라고", "ㄴ")
_ARGUMENT_TAGS = ("JKS", "JKO", "JX")
# How many clauses of explanation may stand between an activity and "이제 못 해요".
_MAX_EXPLANATION_CLAUSE_COUNT = 5
# Distances in tokens from a person noun to its verdict, with and without a topic particle.
_TOPIC_REACH = 12
_PARTICLE_REACH = 3
# Nobody gives up these as one gives up a hobby, and they are often told in the past tense.
_STATE_GROUPS = ("personality", "lifestyle")


class KoreanContextReader:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._tokens = tokens
        self._cues = cues
        self._sentences = split_sentences(tokens, cues)
        self._sides = assign_sides(self._sentences, cues)

    def read_context(self, mention: Match) -> Context:
        cues = self._cues
        sentence = next(clauses for clauses in self._sentences if mention.end <= clauses[-1].end)
        clause = next(clause for clause in sentence if mention.end <= clause.end)
        chain_end = next(c.end for c in sentence if c.end >= clause.end and c.link != "and")
        is_past = self._has_ending(_PAST_ENDINGS, mention.start, chain_end)
        is_ideal = self._sides[clause] == "ideal"
        is_shared = is_ideal and cues.find("likewise", clause.start, mention.start)
        is_dismissed = cues.find("dismissal", mention.end, mention.end + 1)
        is_negated = (
            bool(is_dismissed)
            or self._is_negated(mention, clause.end)
            or (
                self._is_rejected_later(mention, clause, chain_end)
                if is_ideal
                else self._is_denied_later(mention, clause, is_past)
            )
        )
        return Context(
            sides=("ideal", "self") if is_shared else (self._sides[clause],),
            is_negated=is_negated,
            is_irrelevant=self._is_third_person(mention, sentence)
            or bool(cues.find("occupation", mention.end, mention.end + 1))
            or any(name.start < mention.start < name.end for name in cues.get_all("name")),
            is_former=is_past and not is_ideal and self._is_former(mention, clause, sentence),
            is_liked=bool(cues.find("liking", clause.start, clause.end)),
            is_trait=is_ideal or bool(cues.find("trait", sentence[0].start, chain_end)),
            is_present=not is_past
            and not self._has_ending(_NARRATIVE_ENDINGS, mention.end, mention.end + 2),
        )

    def _has_ending(self, forms: tuple[str, ...], start: int, end: int) -> bool:
        return any(
            t.form in forms and t.tag in ("EP", "EC", "ETM") for t in self._tokens[start:end]
        )

    def _is_negated(self, mention: Match, end: int) -> bool:
        """Return whether the clause negates `mention`; "유머 없는 분은 싫어요" negates twice."""
        start = mention.start - self._tokens[mention.start].tag.startswith("V")
        is_negated = False
        previous_end = None
        for cue in self._cues.find_literal("negation dislike", start, end):
            if previous_end is None:
                if cue.section == "negation" and self._has_own_argument(mention.end, cue):
                    continue
                is_negated = True
            elif any(token.tag == "ETM" for token in self._tokens[previous_end : cue.start]):
                is_negated = not is_negated
            previous_end = cue.end
        return is_negated

    def _has_own_argument(self, start: int, cue: Match) -> bool:
        """Return whether `cue` negates a noun after `start`, as in "걱정을 안 해요"."""
        verb_start = cue.words[-1].start
        return any(
            self._tokens[index].tag == "NNG"
            and (index + 1 == verb_start or self._tokens[index + 1].tag in _ARGUMENT_TAGS)
            and index not in cue.token_indices
            and not self._cues.find("adverbial", index, index + 1)
            for index in range(self._find_list_end(start), verb_start)
        )

    def _find_list_end(self, start: int) -> int:
        """Return the index after the keywords listed from `start` on, as in "술이나 담배는"."""
        end = start
        while end < len(self._tokens) and (
            end in self._cues.mention_indices or self._tokens[end].is_skippable
        ):
            end += 1
        return end

    def _is_rejected_later(self, mention: Match, clause: Clause, chain_end: int) -> bool:
        """Detect a dislike in a later clause: "술 마시고 낚시 다니는 분은 답답해서 싫어요"."""
        persons = self._cues.find("person possible_person", mention.start, chain_end)
        if get_keyword(mention.section).group == "personality" or not persons:
            return False
        start = persons[0].end
        is_topic = self._cues.find("topic", start, start + 1)
        end = start + (_TOPIC_REACH if is_topic else _PARTICLE_REACH)
        for dislike in self._cues.find("dislike", max(start, clause.end), end):
            is_interrupted = any(t.is_sentence_end for t in self._tokens[start : dislike.start])
            if not is_interrupted and not self._cues.find("person judgement", start, dislike.start):
                return not self._cues.find_mentions(start, dislike.start)
        return False

    def _is_denied_later(self, mention: Match, clause: Clause, is_past: bool) -> bool:
        """Detect "등산은 무릎이 아파서 이제 못 해요", where the denial omits its object."""
        is_state = get_keyword(mention.section).group in _STATE_GROUPS
        if (is_state and mention.rule != "if_negated") or (clause.link == "end" and not is_past):
            return False
        is_topic = self._is_topic(mention)
        sections = "given_up negation dislike" if is_topic and clause.link != "end" else "given_up"
        later_clauses = [later for later in self._sides if later.start >= clause.end]
        for later in later_clauses[: _MAX_EXPLANATION_CLAUSE_COUNT if is_past or is_topic else 2]:
            mentions = self._cues.find_mentions(later.start, later.end)
            if self._sides[later] == "ideal" or any(m.rule != "if_present" for m in mentions):
                return False
            for cue in self._cues.find_literal(sections, later.start, later.end):
                if not self._has_own_argument(later.start, cue):
                    return True
            if later.link == "end":
                return False
        return False

    def _is_topic(self, mention: Match) -> bool:
        noun_end = mention.words[0].end
        return bool(self._cues.find("topic", noun_end, noun_end + 1))

    def _is_third_person(self, mention: Match, sentence: list[Clause]) -> bool:
        subjects = self._cues.find("third_person", sentence[0].start, mention.start)
        if not subjects:
            return False
        start = subjects[-1].end
        # The subject carries over only while its interests are listed, not after "남편이 떠나고".
        is_new_clause = any(
            clause.link != "and" or not self._cues.find_mentions(start, clause.end)
            for clause in sentence
            if start <= clause.end <= mention.start
        )
        # In "딸이 사 준 카메라" the third person is the subject of the modifier alone.
        is_modifier = self._has_ending(("ㄴ", "은", "던", "면", "으면"), start, mention.start)
        is_speaker = self._cues.find("speaker together", start, mention.start)
        return not (is_new_clause or is_modifier or is_speaker)

    def _is_former(self, mention: Match, clause: Clause, sentence: list[Clause]) -> bool:
        """Return whether a past-tense mention is over, by a time word or by contrast with now."""
        if get_keyword(mention.section).group in _STATE_GROUPS:
            return False
        times = self._cues.find("former now", sentence[0].start, mention.end)
        is_contrasted = clause.link == "but" and self._cues.find(
            "now", clause.end, sentence[-1].end
        )
        is_over = (
            times[-1].section == "former" if times else is_contrasted or self._is_topic(mention)
        )
        start = times[-1].start if times else clause.start
        return bool(is_over) and not self._cues.find("continuing", start, sentence[-1].end)
