"""Reads the context of a Korean mention, where side, negation and tense follow the noun."""

from itertools import takewhile

from doran.voice.keywords.context import Context, Cues, is_activity, is_hobby, is_personality
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.korean_clauses import Clause, split_sentences
from doran.voice.keywords.korean_negation import KoreanNegation
from doran.voice.keywords.korean_outcome import KoreanOutcome
from doran.voice.keywords.korean_sides import assign_sides
from doran.voice.keywords.tokens import Token

_PAST_ENDINGS = ("었", "었었", "였", "았", "던", "다가")
# These leave the tense open, and mostly tell a life story: "일하다 퇴직했어요".
_NARRATIVE_ENDINGS = ("다", "어서", "느라", "느라고", "ㄴ")
_SUBORDINATE_ENDINGS = ("ㄴ", "은", "면", "으면")
# Tokens taken by a particle and a verb with its ending.
_VERB_REACH = 3


class KoreanContextReader:
    def __init__(self, tokens: list[Token], cues: Cues) -> None:
        self._tokens = tokens
        self._cues = cues
        self._sentences = split_sentences(tokens, cues)
        self._sides = assign_sides(self._sentences, cues)
        self._negation = KoreanNegation(tokens, cues)
        self._outcome = KoreanOutcome(tokens, cues)

    def read_context(self, mention: Match) -> Context:
        cues = self._cues
        sentence = next(clauses for clauses in self._sentences if mention.end <= clauses[-1].end)
        clause = next(clause for clause in sentence if mention.end <= clause.end)
        # Clauses joined by "and" take their tense from the last one.
        chain_end = next(c.end for c in sentence if c.end >= clause.end and c.link != "and")
        is_past = self._has_ending(_PAST_ENDINGS, mention.start, chain_end)
        is_ideal = self._sides[clause] == "ideal"
        is_shared = is_ideal and cues.find("likewise", clause.start, mention.start)
        is_negated = self._negation.is_negated_in_clause(mention, clause)
        is_topic = self._negation.is_topic(mention)
        if is_ideal:
            is_denied = self._negation.is_person_rejected(mention, clause, chain_end)
        else:
            is_denied = self._negation.is_denied_later(mention, self._get_self_run(clause), is_past)
        # On the speaker's side, a person noun in a later clause starts another subject.
        is_declined = self._outcome.is_person_declined(
            mention, chain_end if is_ideal else clause.end
        )
        remark = sentence[sentence.index(clause) :]
        if is_topic or not is_ideal:
            is_denied = is_denied or self._outcome.is_unfavorable(mention, remark, is_topic)
        return Context(
            sides=("ideal", "self") if is_shared else (self._sides[clause],),
            is_negated=is_denied or is_negated,
            is_irrelevant=self._is_third_person(mention, sentence)
            or self._is_name_or_job(mention)
            or (is_declined and not (is_denied or is_negated))
            or (not is_ideal and self._is_about_previous_subject(mention, sentence, is_past))
            or self._is_work(mention, clause, is_past)
            or self._outcome.is_relapsed(mention, remark)
            or (not is_ideal and self._is_unconfirmed(mention, clause, chain_end)),
            is_former=is_past and not is_ideal and self._is_former(mention, clause, sentence),
            is_liked=bool(cues.find("liking", clause.start, clause.end)),
            is_trait=is_ideal or bool(cues.find("trait", sentence[0].start, chain_end)),
            is_present=not is_past
            and not self._has_ending(_NARRATIVE_ENDINGS, mention.end, mention.end + 2),
        )

    def _get_self_run(self, first: Clause) -> list[Clause]:
        """Return `first` and the clauses after it, up to the next one on the ideal side."""
        clauses = (clause for clause in self._sides if clause.start >= first.start)
        return list(takewhile(lambda clause: self._sides[clause] == "self", clauses))

    def _has_ending(self, forms: tuple[str, ...], start: int, end: int) -> bool:
        tokens = self._tokens[start:end]
        return any(token.form in forms and token.tag in ("EP", "EC", "ETM") for token in tokens)

    def _is_name_or_job(self, mention: Match) -> bool:
        is_name = any(cue.start < mention.start < cue.end for cue in self._cues.get_all("name"))
        return is_name or bool(self._cues.find("occupation", mention.end, mention.end + 1))

    def _is_work(self, mention: Match, clause: Clause, is_past: bool) -> bool:
        """Detect "봉제 공장에서 미싱을 밟았어요" and "골프장에서 캐디로 일해요"."""
        cues = self._cues
        if not is_hobby(mention) or cues.find("liking", clause.start, clause.end):
            return False
        if cues.find("employment", mention.end, min(clause.end, mention.end + _VERB_REACH)):
            return True
        is_at_work = is_past and cues.find("workplace", clause.start, mention.start)
        return bool(is_at_work) and not cues.find("onset", clause.start, clause.end)

    def _is_about_previous_subject(
        self, mention: Match, sentence: list[Clause], is_past: bool
    ) -> bool:
        """Detect an omitted third person: "아내는 산을 좋아했어요. 종주도 했고요"."""
        cues = self._cues
        earlier = self._sentences[: self._sentences.index(sentence)]
        if not earlier or not is_hobby(mention):
            return False
        start, end = earlier[-1][0].start, earlier[-1][-1].end
        subjects = cues.find("third_person", start, end)
        if not subjects or cues.find("speaker together onset now", subjects[-1].end, mention.end):
            return False
        previous = [m for m in cues.find_mentions(subjects[-1].end, end) if is_hobby(m)]
        if not any(self._is_third_person(other, earlier[-1]) for other in previous):
            return False
        is_repeated = any(other.section == mention.section for other in previous)
        return (is_past or is_repeated) and not cues.find("onset", mention.end, sentence[-1].end)

    def _is_unconfirmed(self, mention: Match, clause: Clause, chain_end: int) -> bool:
        """Return whether an activity is hearsay, a relative's, or a topic that nothing affirms.

        People decline a topic in endless ways ("춤은 구경만 해요") and affirm it in few.
        """
        if mention.rule != "if_negated" and self._cues.find("hearsay", mention.end, clause.end):
            return is_activity(mention) or mention.rule == "if_present"
        if mention.rule == "if_negated" or not is_activity(mention):
            return False
        if self._cues.find("modified_person", mention.end, mention.end + _VERB_REACH):
            return True
        is_bare_topic = len(mention.words) == 1 and self._negation.is_topic(mention)
        # In "교회는 어머니만 다니세요" the affirming verb is the third person's.
        is_delegated = self._cues.find("third_person", mention.end + 1, mention.end + 2)
        sections = "continuing" if is_delegated else "affirmation liking continuing idiom"
        return is_bare_topic and not self._cues.find(sections, mention.end, chain_end + _VERB_REACH)

    def _is_third_person(self, mention: Match, sentence: list[Clause]) -> bool:
        # In "그림은 아내가 그려요" the subject stands inside the expression.
        if is_hobby(mention) and self._cues.find("third_person", mention.start + 1, mention.end):
            return True
        subjects = self._cues.find("third_person", sentence[0].start, mention.start)
        # Friends who laugh or say so report the speaker's trait.
        is_trait = is_personality(mention)
        if not subjects or (
            is_trait and self._cues.find("witness", subjects[-1].start, mention.start)
        ):
            return False
        start = subjects[-1].end
        # The subject carries over only while its interests are listed, not after "남편이 떠나고".
        is_new_clause = any(
            clause.link != "and" or not self._cues.find_mentions(start, clause.end)
            for clause in sentence
            if start <= clause.end <= mention.start and self._tokens[clause.end - 1].form != "어"
        )
        # In "딸이 사 준 카메라" the third person is the subject of the modifier alone.
        is_modifier = self._has_ending(
            _SUBORDINATE_ENDINGS, start, mention.start
        ) and not self._cues.find("bequest", start, mention.start)
        is_speaker = self._cues.find("speaker together", start, mention.start)
        return not (is_new_clause or is_modifier or is_speaker)

    def _is_former(self, mention: Match, clause: Clause, sentence: list[Clause]) -> bool:
        """Return whether a past-tense activity is over, by a time word or by contrast with now."""
        sentence_end = sentence[-1].end
        times = self._cues.find("former now", sentence[0].start, mention.end)
        is_interrupted = clause.link == "but" or self._tokens[clause.end - 1].form == "다가"
        if times:
            start, is_over = times[-1].start, times[-1].section == "former"
        else:
            start = clause.start
            is_over = self._negation.is_topic(mention) or bool(
                self._cues.find("retrospective", mention.end, clause.end)
                or (is_interrupted and self._cues.find("now", clause.end, sentence_end))
            )
        is_continued = self._cues.find("continuing idiom", start, sentence_end)
        return is_activity(mention) and is_over and not is_continued
