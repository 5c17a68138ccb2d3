"""Finds every mention of a keyword in a transcript, whether or not the speaker means it."""

from collections import defaultdict
from dataclasses import dataclass

from doran.voice.keywords.english_tokenizer import is_english_common_noun, tokenize_english
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.free_keywords import find_free_mentions
from doran.voice.keywords.korean_tokenizer import is_korean_common_noun, tokenize_korean
from doran.voice.keywords.lexicon import load_lexicon
from doran.voice.keywords.tokens import Token

_TOKENIZERS = {"ko": tokenize_korean, "en": tokenize_english}
_COMMON_NOUN_TESTS = {"ko": is_korean_common_noun, "en": is_english_common_noun}
LANGUAGES = tuple(_TOKENIZERS)


@dataclass(frozen=True)
class ParsedTranscript:
    tokens: list[Token]
    # The matches of cues.ini.
    cues: list[Match]
    # In token order. The section of a mention is its keyword id.
    mentions: list[Match]


def parse_transcript(transcript: str, language: str) -> ParsedTranscript:
    tokens = _TOKENIZERS[language](transcript)
    lexicon = load_lexicon(language)
    mentions = lexicon.keywords.find_matches(tokens)
    matches = mentions + lexicon.free_keywords.find_matches(tokens)
    mentions += find_free_mentions(tokens, matches, _COMMON_NOUN_TESTS[language])
    cues = lexicon.cues.find_matches(tokens)
    figurative_indices = {i for c in cues if c.section == "figurative" for i in c.token_indices}
    literal_mentions = [
        mention
        for mention in _remove_contained(mentions)
        if figurative_indices.isdisjoint(mention.token_indices)
    ]
    return ParsedTranscript(tokens, cues, literal_mentions)


def _remove_contained(mentions: list[Match]) -> list[Match]:
    """Keep the most specific reading, in token order: 파크골프 is not also 골프."""
    covering: dict[int, list[Match]] = defaultdict(list)
    for mention in mentions:
        for index in mention.token_indices:
            covering[index].append(mention)
    kept = {
        mention: None
        for mention in mentions
        if not any(_contains(other, mention) for other in covering[mention.start])
    }
    return sorted(kept, key=lambda mention: mention.start)


def _contains(outer: Match, inner: Match) -> bool:
    if outer.length <= inner.length or not inner.token_indices <= outer.token_indices:
        return False
    # A conditional mention may yet be rejected, and "술 마시는" negated still means non_drinker.
    is_certain = outer.rule == "always" and inner.rule not in ("if_negated", "if_ideal")
    return is_certain or outer.section == inner.section
