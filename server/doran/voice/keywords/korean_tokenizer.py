"""Splits Korean text into morphemes, ignoring its spacing."""

import re
import unicodedata
from bisect import bisect_right
from functools import cache, lru_cache
from typing import Any, NamedTuple

import numpy as np
import regex

from doran.voice.keywords.tokens import NOUN_SLOT, FloatArray, Token
from doran.voice.keywords.vocabulary import DATA_DIRECTORY

# At Kiwi's default of 0, a whole unspaced sentence around a name can become one unknown word.
_UNKNOWN_WORD_PENALTY = 60
# Kiwi prunes analyses this far below the best. Its default of 8 is slower and scores no better.
_BEAM_THRESHOLD = 5
_MAX_WORD_TOKEN_COUNT = 6
# A word of this many syllables is distinctive enough to match across morpheme boundaries.
_MIN_SUBSTRING_LENGTH = 3
_MAX_SUBSTRING_LENGTH = 7
_PREDICATE_TAGS = ("VV", "VA", "VX", "VC", "XSV", "XSA")
_GRAMMAR_TAGS = ("J", "E")
_ONE_SYLLABLE_TAGS = ("N", "MAG", "MM", "SN", "IC")
_SKIPPABLE_TAGS = (*_GRAMMAR_TAGS, "MAG", "MM", "IC", "XS", "VCP", "SP", "SS")
_VISIBLE_GRAPHEME_PATTERN = regex.compile(r"(?![\p{Z}\p{C}])\X")
# Kiwi keeps some derived predicates whole, and the lexicon lists their roots: 차분하 -> 차분.
_DERIVED_PREDICATE_PATTERN = re.compile(r"(..+)(?:하|스럽)")
# Without punctuation Kiwi often tags a final ending as a connective one.
_FINAL_ENDING_PATTERN = re.compile(r"(요|니다|죠|유|슈|예|라우|수다|당께|네|지예|소)$")
# 요 and its dialect forms close a sentence, whatever tag Kiwi gives them.
_POLITE_PARTICLES = ("요", "예", "유", "잉", "슈")
# Kiwi often reads the verbs of "음식 하고", "당구 치고" and "그림 그리고" as function words.
_VERB_HOMOGRAPHS = ("하고", "치고", "보고", "그리고")
# Dialect forms that Kiwi cannot analyze. Each keeps its length, so offsets stay valid.
_STANDARD_FORMS = {
    "니더": "니다",
    "니꺼": "니까",
    "겄": "겠",
    "믄": "면",
    "허는": "하는",
    "허고": "하고",
}
# The Chungcheong 유 of "했구유", unless it starts a word such as 유머.
_DIALECT_PARTICLE_PATTERN = re.compile("(?<=[어해대구네겨래에])유(?![머쾌화튜투럽기적식치명])")


class _Morpheme(NamedTuple):
    """A copy of Kiwi's token, whose attributes are rebuilt on every access."""

    id: int
    form: str
    tag: str
    start: int
    end: int


@cache
def _load_analyzer() -> Any:
    # Imported here because the model takes 350 MB, and web processes only need the vocabulary.
    from kiwipiepy import Kiwi

    analyzer = Kiwi(num_workers=1, load_multi_dict=False)
    analyzer.global_config.oov_chr_bias = _UNKNOWN_WORD_PENALTY
    analyzer.global_config.cutoff_threshold = _BEAM_THRESHOLD
    return analyzer


def repair_spacing(text: str) -> str:
    """Return Korean `text` with standard word spacing, for display."""
    return str(_load_analyzer().space(text, reset_whitespace=True))


def is_korean_common_noun(noun: str) -> bool:
    """Return whether `noun` alone consists of dictionary common nouns, so is no name or place."""
    morphemes = _load_analyzer().tokenize(noun, z_coda=False)
    return all(morpheme.tag == "NNG" and not morpheme.oov for morpheme in morphemes)


def tokenize_korean(transcript: str) -> list[Token]:
    """Return the morphemes of `transcript`, which are the same however it is spaced."""
    graphemes = list(_VISIBLE_GRAPHEME_PATTERN.finditer(transcript))
    # One character a grapheme, so that an offset in `text` is an index of `graphemes`.
    text = "".join(unicodedata.normalize("NFC", grapheme[0]).lower()[0] for grapheme in graphemes)
    for dialect_form, standard_form in _STANDARD_FORMS.items():
        text = text.replace(dialect_form, standard_form)
    text = _DIALECT_PARTICLE_PATTERN.sub("요", text)
    morphemes = [
        _Morpheme(morpheme.id, morpheme.form, morpheme.tag, morpheme.start, morpheme.end)
        for morpheme in _load_analyzer().tokenize(text, z_coda=False, compatible_jamo=True)
    ]
    starts = [morpheme.start for morpheme in morphemes]
    token_ends = [bisect_right(starts, offset) for offset in range(len(text))]
    return [
        Token(
            form=morpheme.form,
            tag=morpheme.tag,
            start=graphemes[min(morpheme.start, len(text) - 1)].start(),
            end=graphemes[morpheme.end - 1].end(),
            is_skippable=morpheme.tag.startswith(_SKIPPABLE_TAGS),
            is_sentence_end=(is_sentence_end := _is_sentence_end(morphemes, index)),
            is_barrier=is_sentence_end,
            word_ends=_find_substrings(text, morpheme, token_ends)
            | _find_words(text, morphemes, index),
            vector=_compute_vector(morpheme.id),
        )
        for index, morpheme in enumerate(morphemes)
    ]


@cache
def _load_anchor_ids() -> list[int]:
    words = (DATA_DIRECTORY / "ko" / "anchor_words.txt").read_text(encoding="utf-8").split()
    return [_load_analyzer().tokenize(word)[0].id for word in words]


@lru_cache(maxsize=20_000)
def _compute_vector(morpheme_id: int) -> FloatArray:
    """Describe a morpheme by its similarity to each anchor word; Kiwi exposes no embeddings."""
    get_similarity = _load_analyzer().morpheme_similarity
    similarities = [get_similarity(morpheme_id, anchor_id) for anchor_id in _load_anchor_ids()]
    # The similarity is NaN for a morpheme outside Kiwi's language model.
    return np.nan_to_num(np.array(similarities, dtype=np.float32))


def _is_sentence_end(morphemes: list[_Morpheme], index: int) -> bool:
    morpheme = morphemes[index]
    if morpheme.tag == "EC" and _FINAL_ENDING_PATTERN.search(morpheme.form):
        return True
    is_after_verb = index > 0 and morphemes[index - 1].tag.startswith(("E", "V", "J"))
    return morpheme.tag in ("EF", "SF") or (is_after_verb and morpheme.form in _POLITE_PARTICLES)


def _find_words(text: str, morphemes: list[_Morpheme], index: int) -> dict[str, int]:
    """Return the words that start at `index` and end at a morpheme boundary."""
    first = morphemes[index]
    if first.form in _VERB_HOMOGRAPHS and first.tag.startswith(("J", "MAJ")):
        return dict.fromkeys((first.form, f"-{first.form}", f"{first.form[:-1]}다"), index + 1)
    if first.tag.startswith(_GRAMMAR_TAGS):
        forms = (first.form, text[first.start : first.end], _get_grammar_class(first))
        return {f"-{form}": index + 1 for form in forms}
    if first.tag == "XSN":
        return {first.form: index + 1}
    word_ends = {}
    if first.tag == "NNG" and len(first.form) > 2:
        # Kiwi keeps many compounds whole: 등산복, 기차여행. But 통역사 is not about 역사.
        parts = (first.form[:2], first.form[-2:]) if len(first.form) > 3 else (first.form[:2],)
        word_ends = dict.fromkeys(parts, index + 1)
    is_noun_phrase = True
    for end, last in enumerate(morphemes[index : index + _MAX_WORD_TOKEN_COUNT], index + 1):
        surface = text[first.start : last.end]
        is_predicate = last.tag.startswith(_PREDICATE_TAGS)
        if is_predicate:
            stem = text[first.start : last.start] + last.form
            word_ends[f"{stem}다"] = end
            if root := _DERIVED_PREDICATE_PATTERN.fullmatch(stem):
                word_ends.setdefault(root[1], end)
        elif len(surface) > 1 or (last is first and first.tag.startswith(_ONE_SYLLABLE_TAGS)):
            word_ends.setdefault(surface, end)
        is_noun_phrase = is_noun_phrase and last.tag == "NNG"
        if is_noun_phrase:
            word_ends[NOUN_SLOT] = end
    return word_ends


def _get_grammar_class(morpheme: _Morpheme) -> str:
    """Tell the 는 of "하는 친구" (modifier) from that of "골프는 친구 따라" (topic)."""
    if morpheme.tag == "JX" and morpheme.form in ("은", "는", "ㄴ"):
        return "topic"
    return "modifier" if morpheme.tag == "ETM" else morpheme.form


def _find_substrings(text: str, morpheme: _Morpheme, token_ends: list[int]) -> dict[str, int]:
    """Return the long substrings that start in `morpheme`, for words Kiwi does not know.

    `token_ends[offset]` is the index after the last morpheme that starts at or before `offset`.
    """
    return {
        text[start:end]: token_ends[end - 1]
        for start in range(morpheme.start, morpheme.end)
        for end in range(
            start + _MIN_SUBSTRING_LENGTH, min(start + _MAX_SUBSTRING_LENGTH, len(text)) + 1
        )
    }
