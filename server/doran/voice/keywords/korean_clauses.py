"""Splits Korean morphemes into sentences and clauses."""

from dataclasses import dataclass
from typing import Literal

from doran.voice.keywords.context import Cues
from doran.voice.keywords.tokens import Token

# "and" shares its subject and modified noun with the next clause; "but" and "end" do not.
Link = Literal["and", "but", "end"]

_AND_ENDINGS = (
    "고",
    "구",
    "고서",
    "며",
    "으며",
    "면서",
    "으면서",
    "거나",
    "다가",
    "어",
    "면",
    "으면",
)
# These attach a verb to the next one: 치러 다니다, 좋아하게 되다, 하지 않다.
_BOUND_ENDINGS = (
    "러",
    "으러",
    "게",
    "지",
    "어야",
    "려고",
    "으려고",
    "도록",
    "어다",
    "나",
    "든",
    "든지",
)
# Kiwi reads the verbs of "등산 하고" and "당구 치고" as particles.
_ITEM_ENDS = ("거", "것", "하고", "치고")
_QUOTATIVE_ENDINGS = ("다고", "라고", "ㄴ다고", "는다고")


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
    for end in {
        cue.start: cue.end for cue in cues.find("person possible_person", 0, len(tokens))
    }.values():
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
        elif token.tag == "EC" and token.form not in (*_BOUND_ENDINGS, *_QUOTATIVE_ENDINGS):
            is_listing = token.form in ("니", "다") and tokens[end - 2].tag == "VCP"
            if not is_listing and not tokens[end].tag.startswith("VX"):
                links[end] = "and" if token.form in _AND_ENDINGS or end in sequence_ends else "but"
    for cue in cues.get_all("wish"):
        for index in range(cue.start + 1, cue.end):
            links.pop(index, None)
    # A closing particle or full stop belongs to the clause before it.
    links = {end: link for end, link in links.items() if not tokens[end].is_sentence_end}
    return links | {len(tokens): "end"}
