"""Splits Korean morphemes into clauses and decides whom each clause describes."""

from dataclasses import dataclass
from itertools import pairwise
from typing import Literal

from doran.voice.keywords.context import Cues, Side
from doran.voice.keywords.tokens import Token

# "and" shares its subject and modified noun with the next clause; "but" and "end" do not.
Link = Literal["and", "but", "end"]

_AND_ENDINGS = frozenset(
    ["고", "구", "며", "으며", "면서", "으면서", "거나", "든지", "어", "면", "으면"]
)
# These endings attach a verb to the next one: 치러 다니다, 좋아하게 되다, 하지 않다.
_BOUND_ENDINGS = frozenset(
    [
        "러",
        "으러",
        "게",
        "지",
        "어야",
        "려고",
        "으려고",
        "다고",
        "라고",
        "ㄴ다고",
        "는다고",
        "도록",
        "어다",
        "나",
    ]
)


@dataclass
class Clause:
    """The morphemes `tokens[start:end]`, joined to the next clause by `link`."""

    start: int
    end: int
    link: Link
    side: Side | None = None


def split_clauses(tokens: list[Token], cues: Cues) -> list[Clause]:
    """Return clauses that cover `tokens`, each with its side."""
    openings = {cue.start for cue in cues.get_all("speaker") + cues.get_all("partner")}
    joined = {index for cue in cues.get_all("wish") for index in range(cue.start, cue.end - 1)}
    person_ends = {cue.end for cue in cues.get_all("person")}
    clauses: list[Clause] = []
    start = 0
    for index, (token, following) in enumerate(pairwise(tokens)):
        link: Link | None = None
        if following.tag == "SF" or index in joined:
            continue
        if token.is_sentence_end or (token.tag == "JX" and token.form == "요"):
            link = "end"
        elif token.tag == "EC" and token.form not in _BOUND_ENDINGS:
            if not following.tag.startswith(("VX", "JX")):
                link = "and" if token.form in _AND_ENDINGS else "but"
        elif index + 1 in person_ends and not following.tag.startswith(("J", "VC", "XS")):
            link = "and"
        elif index + 1 in openings and token.tag != "ETM":
            link = "but"
        if link:
            clauses.append(Clause(start, index + 1, link))
            start = index + 1
    clauses.append(Clause(start, len(tokens), "end"))
    _assign_sides(clauses, cues)
    return clauses


def group_sentences(clauses: list[Clause]) -> list[list[Clause]]:
    sentences: list[list[Clause]] = [[]]
    for clause in clauses:
        sentences[-1].append(clause)
        if clause.link == "end":
            sentences.append([])
    return sentences[:-1]


def _assign_sides(clauses: list[Clause], cues: Cues) -> None:
    previous_side: Side | None = "self"
    for sentence in group_sentences(clauses):
        _assign_stated_sides(sentence, cues, previous_side == "ideal")
        _spread_ideal_backward(sentence, cues)
        # A clause without a cue continues the one before it; a sentence starts with the speaker.
        side: Side = "self"
        for clause in sentence:
            side = clause.side = clause.side or side
        previous_side = side


def _assign_stated_sides(sentence: list[Clause], cues: Cues, is_after_ideal: bool) -> None:
    sentence_end = sentence[-1].end
    for clause in sentence:

        def has_cue(*sections: str, start: int = clause.start, end: int = clause.end) -> bool:
            return any(cues.find(section, start, end) for section in sections)

        is_hoped = is_after_ideal or has_cue("wish", "desire", "person", end=sentence_end)
        if has_cue("partner", "person", "wish") or (has_cue("together") and is_hoped):
            clause.side = "ideal"
        elif has_cue("speaker", "habit"):
            clause.side = "self"
        elif is_after_ideal and has_cue("requirement", "desire"):
            clause.side = "ideal"
        is_after_ideal = clause.side == "ideal" or (is_after_ideal and clause.side is None)


def _spread_ideal_backward(sentence: list[Clause], cues: Cues) -> None:
    """Give "A하고 B하는 분" to the ideal side: the cue follows the clauses that it governs."""
    for clause, following in reversed(list(pairwise(sentence))):
        if following.side != "ideal" or clause.link != "and":
            continue
        opens_topic = cues.find("partner", following.start, following.end)
        if not opens_topic and not cues.find("habit", clause.start, clause.end):
            clause.side = "ideal"
