"""Decides whether the remark that follows a Korean mention ends unfavorably."""

from doran.voice.keywords.context import Cues, is_activity, is_personality
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.korean_clauses import Clause
from doran.voice.keywords.tokens import Token

_MAX_REMARK_CLAUSE_COUNT = 5
_LIST_ENDINGS = ("고", "구", "며", "으며")
# In "해 보고" and "사 놓고" the ending leads to a result, not to the next item of a list.
_TRIAL_AUXILIARIES = ("보", "놓")
# Tokens taken by a verb with its tense and ending.
_PREDICATE_LENGTH = 4
# Tokens taken by the suffix and copula of a trait noun: 활동-적-이-었.
_TRAIT_REACH = 3
# Tokens taken by a noun, 만 and a predicate.
_RESTRICTION_REACH = 7
# Tokens from a person noun to its verdict.
_VERDICT_REACH = 18
_ABSTINENCE_IDS = ("non_smoker", "non_drinker")
# These keywords state an absence or a state, which a complaint does not revoke.
_EXEMPT_IDS = (*_ABSTINENCE_IDS, "health", "retired", "working", "family")


class KoreanOutcome:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._tokens = tokens
        self._cues = cues

    def is_unfavorable(self, mention: Match, clauses: list[Clause], is_topic: bool) -> bool:
        """Detect "클래식은 들으면 잠만 와요" and "귀농했다가 서울로 올라왔어요".

        `clauses` runs from the clause of `mention` to the end of its sentence.
        """
        if mention.rule == "if_negated" or mention.section in _EXEMPT_IDS:
            return False
        cues = self._cues
        remark = self._select_remark(mention, clauses)
        start, end = mention.words[0].end, self._find_remark_end(mention, remark)
        if is_personality(mention):
            return self._is_trait_unmet(mention, remark[-1].end)
        if self._is_contrasted(mention, clauses):
            return True
        is_topic = is_topic or bool(cues.find("phrase_topic", mention.end, mention.end + 1))
        is_open = is_topic or self._is_interrupted(mention, remark[0], end)
        setbacks = cues.find_literal("failure setback" if is_open else "failure", start, end)
        if is_open and end == remark[-1].end:
            setbacks += cues.find_literal("negation dislike", end - _PREDICATE_LENGTH, end)
        if not is_open and end == remark[-1].end and not cues.find("topic", start, end):
            setbacks += cues.find_literal("inability", end - _PREDICATE_LENGTH, end)
        if is_topic:
            restrictions = cues.find("restriction", max(start, end - _RESTRICTION_REACH), end)
            setbacks += [
                c for c in restrictions if c.token_indices.isdisjoint(cues.mention_indices)
            ]
        setbacks += self._find_disclaimers(remark)
        ends = [
            cue.end
            for cue in setbacks
            if cue.end > mention.end and not cues.find("concession", cue.end, cue.end + 1)
        ]
        if ends:
            return not cues.find("recovery liking", max(ends), end)
        return self._is_abandoned(mention, remark)

    def is_relapsed(self, mention: Match, clauses: list[Clause]) -> bool:
        """Detect "담배는 끊었다가 다시 피워요"; `clauses` is as in `is_unfavorable`."""
        if mention.section not in _ABSTINENCE_IDS:
            return False
        end = self._find_remark_end(mention, self._select_remark(mention, clauses))
        return bool(self._cues.find("relapse", mention.start, end))

    def is_person_declined(self, mention: Match, chain_end: int) -> bool:
        """Detect "골프 치는 분은…" without a welcome, and "너무 똑똑한 분은…".

        People decline a person in endless ways and welcome one in few.
        """
        cues = self._cues
        persons = cues.find("person possible_person", mention.start, chain_end)
        # "유머 없는 분" declined is a wish for the keyword, which KoreanNegation reads.
        if not persons or cues.find_literal("negation dislike", mention.end, persons[0].start):
            return False
        if cues.find("speaker", mention.end, persons[0].start):
            return False
        start = persons[0].end
        if cues.find("person_exclusion", start, start + 1):
            return True
        is_excessive = cues.find("excess", mention.start - 2, mention.start)
        if not is_excessive and not cues.find("person_topic", start, start + 1):
            return False
        indices = range(start, min(start + _VERDICT_REACH, len(self._tokens)))
        end = next((i + 1 for i in indices if self._tokens[i].is_sentence_end), indices.stop)
        later = cues.find("person possible_person", start, end)
        if later:
            end = later[0].start
        return not cues.find("welcome wish", start, end)

    def _select_remark(self, mention: Match, clauses: list[Clause]) -> list[Clause]:
        """Return the leading `clauses` that are still about `mention`."""
        remark = clauses[:1]
        for clause in clauses[1:_MAX_REMARK_CLAUSE_COUNT]:
            is_listed = (
                self._tokens[clause.start - 1].form in _LIST_ENDINGS
                and self._tokens[clause.start - 2].form not in _TRIAL_AUXILIARIES
            )
            others = self._cues.find_mentions(clause.start, clause.end)
            if is_listed or any(o.section not in (mention.section, *_EXEMPT_IDS) for o in others):
                break
            remark.append(clause)
        return remark

    def _find_remark_end(self, mention: Match, remark: list[Clause]) -> int:
        """Stop at a new topic that no verb sets apart: "탁구는 일주일에 두 번 담배는…"."""
        others = self._cues.find_mentions(mention.end, remark[-1].end)
        return next(
            (
                other.start
                for other in others
                if other.section != mention.section
                and other.start > mention.end + 1
                and self._cues.find("topic", other.words[0].end, other.words[0].end + 1)
            ),
            remark[-1].end,
        )

    def _is_interrupted(self, mention: Match, clause: Clause, end: int) -> bool:
        """Detect "…했는데" and "…하다가", unless the activity has only just begun."""
        cues = self._cues
        endings = cues.find("interruption transition", mention.words[0].end, end)
        return (
            bool(endings)
            and not cues.find("topic", mention.end, min(clause.end, endings[0].start))
            and not cues.find("beginning", clause.start, clause.end)
        )

    def _is_trait_unmet(self, mention: Match, end: int) -> bool:
        """Detect "활동적이었는데" and "다정한 말은 낯간지러워요"."""
        cues = self._cues
        reach_end = mention.end + _TRAIT_REACH
        if cues.find("unmet_trait", mention.end, reach_end):
            return True
        topics = cues.find("trait_topic", mention.end, reach_end)
        return bool(topics and cues.find_literal("setback", topics[0].end, end))

    def _is_contrasted(self, mention: Match, clauses: list[Clause]) -> bool:
        """Detect "친정은 불교인데 저는…", where the speaker differs from the earlier topic."""
        cues, clause = self._cues, clauses[0]
        return (
            bool(cues.find("disclaimer", clause.end - 1, clause.end))
            and bool(cues.find("other_topic", clause.start, mention.start))
            and all(
                other.section != mention.section
                for other in cues.find_mentions(clause.end, clauses[-1].end)
            )
        )

    def _find_disclaimers(self, remark: list[Clause]) -> list[Match]:
        """Return the negation of "피아노가 있긴 한데 저는 도레미도 몰라요"."""
        return [
            cue
            for clause in remark[1:]
            if self._cues.find("disclaimer", clause.start - 1, clause.start)
            for cue in self._cues.find_literal("negation dislike", clause.start, clause.end)
        ]

    def _is_abandoned(self, mention: Match, remark: list[Clause]) -> bool:
        """Return whether "…했는데" or "…했다가" leads to nothing that carries the activity on."""
        cues = self._cues
        return (
            is_activity(mention)
            and bool(cues.find("interruption", mention.end, remark[0].end))
            and not cues.find("onset recovery", remark[0].start, remark[0].end)
            and not cues.find("recovery liking idiom", remark[0].end, remark[-1].end)
            and all(
                other.section != mention.section
                for other in cues.find_mentions(remark[0].end, remark[-1].end)
            )
        )
