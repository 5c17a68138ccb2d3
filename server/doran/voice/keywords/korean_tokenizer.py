"""Splits Korean text into morphemes, ignoring its spacing."""

import re
import unicodedata
from functools import cache
from typing import Any

from doran.voice.keywords.tokens import NOUN_SLOT, Token

_MAX_WORD_TOKEN_COUNT = 6
# A word of this many syllables is distinctive enough to match across morpheme boundaries.
_SUBSTRING_LENGTHS = range(3, 9)
_PREDICATE_TAGS = ("VV", "VA", "VX", "VC", "XSV", "XSA")
_GRAMMAR_TAGS = ("J", "E")
_ONE_SYLLABLE_TAGS = ("N", "MAG", "MM", "SN", "XSN")
_SKIPPABLE_TAGS = (*_GRAMMAR_TAGS, "MAG", "MM", "IC", "XS", "VCP", "SP", "SS")
# Kiwi keeps some derived predicates whole, and the lexicon lists their roots: 차분하 -> 차분.
_DERIVED_PREDICATE_PATTERN = re.compile(r"(..+)(?:하|스럽)")
# Without punctuation Kiwi often tags a final ending as a connective one.
_FINAL_ENDING_PATTERN = re.compile(r"(요|니다|니더|니까요|죠|유|슈|예|라우|수다|당께|네|지예|소)$")


@cache
def _load_analyzer() -> Any:
    # Imported here because the model takes 350 MB, and web processes only need the vocabulary.
    from kiwipiepy import Kiwi

    return Kiwi(num_workers=1, load_multi_dict=False)


def repair_spacing(text: str) -> str:
    """Return Korean `text` with standard word spacing, for display."""
    return str(_load_analyzer().space(text, reset_whitespace=True))


def tokenize_korean(transcript: str) -> list[Token]:
    """Return the morphemes of `transcript`, which are the same however it is spaced."""
    offsets = [
        offset
        for offset, character in enumerate(transcript)
        if unicodedata.category(character)[0] not in "ZC"
    ]
    text = "".join(transcript[offset].lower()[0] for offset in offsets)
    morphemes = _load_analyzer().tokenize(text, z_coda=False, compatible_jamo=True)
    return [
        Token(
            form=morpheme.form,
            tag=morpheme.tag,
            start=offsets[min(morpheme.start, len(text) - 1)],
            end=offsets[morpheme.end - 1] + 1,
            is_skippable=morpheme.tag.startswith(_SKIPPABLE_TAGS),
            is_sentence_end=_is_sentence_end(morpheme),
            word_ends=_find_substrings(text, morphemes, index)
            | _find_words(text, morphemes, index),
        )
        for index, morpheme in enumerate(morphemes)
    ]


def _is_sentence_end(morpheme: Any) -> bool:
    return morpheme.tag in ("EF", "SF") or (
        morpheme.tag in ("EC", "JX") and bool(_FINAL_ENDING_PATTERN.search(morpheme.form))
    )


def _find_words(text: str, morphemes: list[Any], index: int) -> dict[str, int]:
    """Return the words that start at `index` and end at a morpheme boundary."""
    first = morphemes[index]
    if first.tag.startswith(_GRAMMAR_TAGS):
        return {f"-{form}": index + 1 for form in (first.form, text[first.start : first.end])}
    word_ends = {}
    if first.tag == "NNG" and len(first.form) > 2:
        # Kiwi keeps many compounds whole: 등산복, 기차여행.
        word_ends = {first.form[:2]: index + 1, first.form[-2:]: index + 1}
    is_noun_phrase = True
    for end, last in enumerate(morphemes[index : index + _MAX_WORD_TOKEN_COUNT], index + 1):
        surface = text[first.start : last.end]
        is_predicate = last.tag.startswith(_PREDICATE_TAGS)
        if is_predicate:
            word_ends[f"{text[first.start : last.start]}{last.form}다"] = end
            if last is first and (root := _DERIVED_PREDICATE_PATTERN.fullmatch(last.form)):
                word_ends[root[1]] = end
        elif len(surface) > 1 or (last is first and first.tag.startswith(_ONE_SYLLABLE_TAGS)):
            word_ends.setdefault(surface, end)
        is_noun_phrase = is_noun_phrase and last.tag == "NNG"
        if is_noun_phrase:
            word_ends[NOUN_SLOT] = end
    return word_ends


def _find_substrings(text: str, morphemes: list[Any], index: int) -> dict[str, int]:
    """Return the long substrings that start in morpheme `index`, for words Kiwi does not know."""
    word_ends = {}
    for start in range(morphemes[index].start, morphemes[index].end):
        end = index + 1
        for length in _SUBSTRING_LENGTHS:
            while end < len(morphemes) and morphemes[end].start < start + length:
                end += 1
            if start + length <= len(text):
                word_ends[text[start : start + length]] = end
    return word_ends
