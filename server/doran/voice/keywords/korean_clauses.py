"""Splits Korean morphemes into sentences and clauses."""

import re
from dataclasses import dataclass
from typing import Literal

from doran.voice.keywords.context import Cues
from doran.voice.keywords.tokens import Token

# "and" shares its subject and modified noun with the next clause; "but" and "end" do not.
Link = Literal["and", "but", "end"]

_AND_ENDINGS = (
    "어",
    "고",
    "구",
    "고서",
    "며",
    "으며",
    "면서",
    "으면서",
    "거나",
    "다가",
    "면",
    "으면",
)
# These attach a verb to the next one: 치러 다니다, 좋아하게 되다, 하지 않다.
_BOUND_ENDING_PATTERN = re.compile(
    "으?러|으?려고|게|지|어야|어다|도록|나|든지?|(ㄴ|는)?다고|으?라고|자고"
)
# Kiwi reads the verbs of "등산 하고" and "당구 치고" as particles.
_ITEM_ENDS = ("거", "것", "하고", "치고")


@dataclass(frozen=True)
class Clause:
    """The morphemes `tokens[start:end]`, joined to the next clause by `link`."""

    start: int
    end: int
    link: Link


def split_sentences(tokens: list[Token], cues: Cues) -> list[list[Clause]]:
    """Return the clauses of each sentence; together they cover `tokens`."""
    links = _find_links(tokens, cues)
    sentences: list[list[Clause]] = [[]]
    start = 0
    for end in sorted(links):
        sentences[-1].append(Clause(start, end, links[end]))
        start = end
        if links[end] == "end":
            sentences.append([])
    return sentences[:-1]


def _find_links(tokens: list[Token], cues: Cues) -> dict[int, Link]:
    """Map the end index of each clause to its link."""
    links: dict[int, Link] = {}
    for cue in cues.get_all("speaker partner"):
        if cue.start > 0 and tokens[cue.start - 1].tag != "ETM":
            links[cue.start] = "but"
    # A bare noun closes an item of a list: "착한 분 담배 안 피우는 분".
    persons = cues.find("person possible_person", 0, len(tokens))
    longest_ends = {person.start: person.end for person in persons}
    for end in longest_ends.values():
        if end < len(tokens) and not tokens[end].tag.startswith(("J", "VC", "XS")):
            links[end] = "and"
    # So does a noun before a hesitation: "취미는 책 읽는 거 음 같이 걸을 분".
    for cue in cues.get_all("hesitation"):
        if cue.start > 0 and tokens[cue.start - 1].form in _ITEM_ENDS:
            links.setdefault(cue.start, "and")
    sequence_ends = {cue.end for cue in cues.get_all("sequence")}
    for end, token in enumerate(tokens[:-1], 1):
        if token.is_sentence_end:
            links[end] = "end"
        elif token.tag == "EC" and not _is_bound(tokens, end - 1):
            links[end] = "and" if token.form in _AND_ENDINGS or end in sequence_ends else "but"
    for cue in cues.get_all("wish"):
        for index in range(cue.start + 1, cue.end):
            links.pop(index, None)
    # A closing particle or full stop belongs to the clause before it.
    links = {end: link for end, link in links.items() if not tokens[end].is_sentence_end}
    return links | {len(tokens): "end"}


def _is_bound(tokens: list[Token], index: int) -> bool:
    """Return whether the connective ending at `index` leaves its clause open."""
    form, following_tag = tokens[index].form, tokens[index + 1].tag
    is_compound_verb = form == "어" and following_tag.startswith("V")
    is_noun_list = form in ("니", "다", "며") and tokens[index - 1].tag == "VCP"
    is_attached = _BOUND_ENDING_PATTERN.fullmatch(form) or following_tag.startswith("VX")
    return bool(is_attached) or is_compound_verb or is_noun_list
