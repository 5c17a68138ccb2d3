"""Turns a transcript into ranked self and ideal keywords."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import Protocol

from doran.voice.keywords.context import Context, Cues, Side, is_hobby
from doran.voice.keywords.english_context import EnglishContextReader
from doran.voice.keywords.english_tokenizer import is_english_common_noun, tokenize_english
from doran.voice.keywords.expressions import Match
from doran.voice.keywords.free_keywords import find_free_mentions
from doran.voice.keywords.korean_context import KoreanContextReader
from doran.voice.keywords.korean_tokenizer import is_korean_common_noun, tokenize_korean
from doran.voice.keywords.lexicon import load_lexicon
from doran.voice.keywords.ranking import ExtractedKeyword, rank_keywords
from doran.voice.keywords.tokens import Token
from doran.voice.keywords.vocabulary import get_keyword

# About five times the longest transcript of a 120 s recording.
MAX_TRANSCRIPT_LENGTH = 10_000


class ContextReader(Protocol):
    def read_context(self, mention: Match) -> Context: ...


@dataclass(frozen=True)
class _Pipeline:
    tokenize: Callable[[str], list[Token]]
    is_common_noun: Callable[[str], bool]
    create_reader: Callable[[list[Token], Cues], ContextReader]


_PIPELINES = {
    "ko": _Pipeline(tokenize_korean, is_korean_common_noun, KoreanContextReader),
    "en": _Pipeline(tokenize_english, is_english_common_noun, EnglishContextReader),
}


def extract_keywords(transcript: str, language: str) -> list[ExtractedKeyword]:
    """Return the keywords of `transcript`, best first.

    Raise ValueError if `language` is unsupported or `transcript` exceeds MAX_TRANSCRIPT_LENGTH.
    """
    if language not in _PIPELINES:
        raise ValueError(f"language must be one of {sorted(_PIPELINES)}, not {language!r}")
    if len(transcript) > MAX_TRANSCRIPT_LENGTH:
        raise ValueError(
            f"transcript has {len(transcript)} characters; the limit is {MAX_TRANSCRIPT_LENGTH}"
        )
    pipeline = _PIPELINES[language]
    tokens = pipeline.tokenize(transcript)
    lexicon = load_lexicon(language)
    mentions = lexicon.keywords.find_matches(tokens)
    matches = mentions + lexicon.free_keywords.find_matches(tokens)
    mentions += find_free_mentions(tokens, matches, pipeline.is_common_noun)
    cues = Cues(lexicon.cues.find_matches(tokens), _remove_contained(mentions))
    contexts = _read_contexts(pipeline.create_reader(tokens, cues), cues)
    accepted = []
    for mention, context in _remove_contradicted(contexts):
        start, end = tokens[mention.start].start, tokens[mention.end - 1].end
        for side in _select_sides(mention, context):
            accepted.append((ExtractedKeyword(mention.section, side, start, end), context.is_liked))
    # A non-drinker's other mentions of alcohol are about the past or about other people.
    excluded = {(k.side, "social_drinking") for k, _ in accepted if k.id == "non_drinker"}
    return rank_keywords(
        [(k, is_liked) for k, is_liked in accepted if (k.side, k.id) not in excluded]
    )


def _read_contexts(reader: ContextReader, cues: Cues) -> list[tuple[Match, Context]]:
    """Read each mention; "축구도 마찬가지" and "so is soccer" repeat the previous verdict."""
    contexts: list[tuple[Match, Context]] = []
    for mention in cues.mentions:
        context = reader.read_context(mention)
        is_echo = any(cue.end == mention.start for cue in cues.get_all("echo_before")) or cues.find(
            "echo_after", mention.end, mention.end + 1
        )
        if is_echo and contexts:
            previous = contexts[-1][1]
            context = replace(
                context,
                is_negated=previous.is_negated,
                is_irrelevant=previous.is_irrelevant,
                is_former=previous.is_former,
            )
        contexts.append((mention, context))
    return contexts


def _remove_contradicted(contexts: list[tuple[Match, Context]]) -> list[tuple[Match, Context]]:
    """Drop the neutral mentions of a hobby that the speaker goes on to deny."""
    denial_starts = {
        (mention.section, context.sides): mention.start
        for mention, context in contexts
        if context.is_negated and not context.is_irrelevant and is_hobby(mention)
    }
    return [
        (mention, context)
        for mention, context in contexts
        if context.is_liked
        or mention.start > denial_starts.get((mention.section, context.sides), -1)
    ]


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


def _select_sides(mention: Match, context: Context) -> tuple[Side, ...]:
    """Return the sides on which `mention` counts, which are none if its rule is not met."""
    if context.is_irrelevant:
        return ()
    if mention.rule == "if_negated":
        return context.sides if context.is_negated else ()
    is_rule_met = {
        "always": True,
        "if_liked": context.is_liked,
        "if_trait": context.is_trait,
        "if_ideal": "ideal" in context.sides,
        "if_present": context.is_present,
    }[mention.rule]
    if context.is_negated or context.is_former or not is_rule_met:
        return ()
    return ("ideal",) if get_keyword(mention.section).group == "relationship" else context.sides
