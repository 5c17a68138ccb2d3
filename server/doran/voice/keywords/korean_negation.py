"""Decides whether a Korean mention is negated, disliked or given up."""

from doran.voice.keywords.context import Cues, is_activity, is_hobby
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.korean_clauses import Clause
from doran.voice.keywords.tokens import Token

_ARGUMENT_TAGS = ("JKS", "JKO", "JX")
# How many clauses of explanation may stand between an activity and "이제 못 해요".
_MAX_EXPLANATION_CLAUSE_COUNT = 6
_MAX_EXPLANATION_SENTENCE_COUNT = 2
# Distances in tokens from a person noun to its verdict, with and without a topic particle.
_TOPIC_REACH = 14
_PARTICLE_REACH = 3


class KoreanNegation:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._tokens = tokens
        self._cues = cues

    def is_topic(self, mention: Match) -> bool:
        """Return whether 은/는 follows the noun, which often sets it apart: "골프는…"."""
        noun_end = mention.words[0].end
        return bool(self._cues.find("topic", noun_end, noun_end + 1))

    def is_negated_in_clause(self, mention: Match, clause: Clause) -> bool:
        """Return whether the clause negates `mention`; "유머 없는 분은 싫어요" negates twice."""
        is_dismissed = self._cues.find("dismissal", mention.end, mention.end + 1)
        if is_dismissed or self._cues.find_literal("dislike_topic", clause.start, mention.start):
            return True
        start = mention.start - self._tokens[mention.start].tag.startswith("V")
        is_negated = False
        previous_end = None
        for cue in self._cues.find_literal("negation dislike", start, clause.end):
            if previous_end is None:
                if cue.section == "negation" and self._has_own_argument(mention.end, cue):
                    continue
                is_negated = True
            elif any(token.tag == "ETM" for token in self._tokens[previous_end : cue.start]):
                is_negated = not is_negated
            previous_end = cue.end
        return is_negated

    def is_person_rejected(self, mention: Match, clause: Clause, chain_end: int) -> bool:
        """Detect a dislike in a later clause: "술 마시고 낚시 다니는 분은 답답해서 싫어요"."""
        persons = self._cues.find("person possible_person", mention.start, chain_end)
        if not persons or not is_activity(mention):
            return False
        start = persons[0].end
        end = start + (
            _TOPIC_REACH if self._cues.find("topic", start, start + 1) else _PARTICLE_REACH
        )
        dislikes = self._cues.find_literal("dislike rejection", max(start, clause.end), end)
        return bool(dislikes) and not (
            any(token.is_sentence_end for token in self._tokens[start : dislikes[0].start])
            or self._cues.find("person judgement", start, dislikes[0].start)
            or self._cues.find_mentions(start, dislikes[0].start)
        )

    def is_denied_later(self, mention: Match, clauses: list[Clause], is_past: bool) -> bool:
        """Detect "등산은 무릎이 아파서 이제 못 해요", where the denial omits its object.

        `clauses` starts with the clause of `mention`.
        """
        clause, *later_clauses = clauses
        is_topic = self.is_topic(mention)
        # A past activity, or a noun standing alone ("골프요?"), is judged in later sentences too.
        is_open = is_past or bool(self._cues.find("isolation", mention.end, mention.end + 1))
        sentence_count = _MAX_EXPLANATION_SENTENCE_COUNT if is_open else 0
        if not is_activity(mention):
            return False
        previous = clause
        for later in later_clauses[: _MAX_EXPLANATION_CLAUSE_COUNT if is_open or is_topic else 2]:
            if (is_past or is_topic) and self._is_replaced(mention, later, is_past):
                return True
            sentence_count -= previous.link == "end" and later.end - later.start > 1
            if sentence_count < 0 or self._has_other_mention(mention, later):
                return False
            is_same_sentence = all(c.link != "end" for c in clauses if c.end <= later.start)
            is_judged = is_topic and is_same_sentence
            sections = "given_up negation dislike" if is_judged else "given_up"
            cues = self._cues.find_literal(sections, later.start, later.end)
            if any(not self._has_own_argument(later.start, cue) for cue in cues):
                return True
            previous = later
        return False

    def _is_replaced(self, mention: Match, later: Clause, is_past: bool) -> bool:
        """Detect "자전거는 도둑맞았어요. 대신…" and "테니스를 쳤어요. 요즘은…"."""
        start = mention.start - _TOPIC_REACH
        sections = "replacement present_contrast" if is_past else "replacement"
        is_contrasted = (
            bool(self._cues.find(sections, later.start, later.start + 2))
            and not self._cues.find("continuing recent", start, later.start)
            and not self._cues.find("negation", mention.end, later.start)
        )
        return (
            is_hobby(mention)
            and (is_contrasted or bool(self._cues.find("switch", later.start, later.end)))
            and all(
                other.section != mention.section
                for other in self._cues.find_mentions(later.start, later.end)
            )
        )

    def _has_other_mention(self, mention: Match, clause: Clause) -> bool:
        return any(
            other.rule != "if_present" and other.section != mention.section
            for other in self._cues.find_mentions(clause.start, clause.end)
        )

    def _has_own_argument(self, start: int, cue: Match) -> bool:
        """Return whether `cue` negates a noun after `start`, as in "걱정을 안 해요"."""
        cue_indices = cue.token_indices
        return any(
            self._tokens[index].tag == "NNG"
            and (index + 1 in cue_indices or self._tokens[index + 1].tag in _ARGUMENT_TAGS)
            and index not in cue_indices
            and not self._cues.find("adverbial", index, index + 1)
            for index in range(self._find_list_end(start), cue.words[-1].start)
        )

    def _find_list_end(self, start: int) -> int:
        """Return the index after the keywords listed from `start` on, as in "술이나 담배는"."""
        end = start
        while end < len(self._tokens) and (
            end in self._cues.mention_indices or self._tokens[end].is_skippable
        ):
            end += 1
        return end
