"""Parses lexicon expressions and finds them in a token sequence."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass

from doran.voice.keywords.tokens import Token

EXCEPTION_RULE = "except"


@dataclass(frozen=True)
class Gap:
    """How many tokens may precede a word, and how many of them may be content words."""

    token_count: int
    word_count: int


_DEFAULT_GAP = Gap(token_count=5, word_count=0)
_GAPS_BY_MARK = {"+": Gap(token_count=0, word_count=0), "...": Gap(token_count=11, word_count=3)}


@dataclass(frozen=True)
class Step:
    """One word of an expression: any of `words`, after `gap`."""

    words: frozenset[str]
    gap: Gap


@dataclass(frozen=True)
class Expression:
    section: str
    rule: str
    steps: tuple[Step, ...]


@dataclass(frozen=True)
class Word:
    """A matched word, covering `tokens[start:end]`."""

    text: str
    start: int
    end: int


@dataclass(frozen=True)
class Match:
    section: str
    rule: str
    words: tuple[Word, ...]

    @property
    def start(self) -> int:
        return self.words[0].start

    @property
    def end(self) -> int:
        return self.words[-1].end

    @property
    def token_indices(self) -> set[int]:
        return {index for word in self.words for index in range(word.start, word.end)}

    @property
    def length(self) -> int:
        return sum(len(word.text) for word in self.words)


def parse_steps(text: str, word_lists: Mapping[str, list[str]]) -> tuple[Step, ...]:
    """Parse an expression such as `산 ... 오르다/타다`; raise ValueError if it is malformed."""
    parts = text.lower().split()
    if parts[0] in _GAPS_BY_MARK or parts[-1] in _GAPS_BY_MARK:
        raise ValueError('"..." and "+" must stand between two words')
    steps = []
    for previous_part, part in zip(["", *parts], parts, strict=False):
        if part not in _GAPS_BY_MARK:
            words = frozenset(_expand_alternatives(part, word_lists))
            steps.append(Step(words, _GAPS_BY_MARK.get(previous_part, _DEFAULT_GAP)))
    return tuple(steps)


def _expand_alternatives(part: str, word_lists: Mapping[str, list[str]]) -> Iterator[str]:
    prefix = "-" if part.startswith("-") else ""
    for word in part.removeprefix("-").split("/"):
        if word.startswith("@"):
            if word[1:] not in word_lists:
                raise ValueError(f'word list "{word}" is not defined in word_lists.ini')
            yield from word_lists[word[1:]]
        elif word.isalnum() or word == "*":
            yield prefix + word
        else:
            raise ValueError(f'"{part}" must be letters or digits, separated by single slashes')


class ExpressionIndex:
    """Expressions indexed by their first word."""

    def __init__(self, expressions: Iterable[Expression], fillers: Iterable[str]) -> None:
        self._fillers = frozenset(fillers)
        self._expressions_by_word: dict[str, list[Expression]] = defaultdict(list)
        for expression in expressions:
            for word in expression.steps[0].words:
                self._expressions_by_word[word].append(expression)

    def find_matches(self, tokens: list[Token]) -> list[Match]:
        """Return the matches in token order, without those that their section excepts."""
        matches = []
        for index, token in enumerate(tokens):
            for text, end in token.word_ends.items():
                for expression in self._expressions_by_word.get(text, ()):
                    words = self._match_steps(tokens, expression.steps[1:], end)
                    if words is not None:
                        words = (Word(text, index, end), *words)
                        matches.append(Match(expression.section, expression.rule, words))
        excepted = {
            (match.section, index)
            for match in matches
            if match.rule == EXCEPTION_RULE
            for index in match.token_indices
        }
        return [
            match
            for match in matches
            if not any((match.section, index) in excepted for index in match.token_indices)
        ]

    def _match_steps(
        self, tokens: list[Token], steps: tuple[Step, ...], start: int
    ) -> tuple[Word, ...] | None:
        """Return the nearest words from `tokens[start]` on that complete `steps`, or None."""
        if not steps:
            return ()
        step = steps[0]
        remaining_word_count = step.gap.word_count
        for index in range(start, min(start + step.gap.token_count + 1, len(tokens))):
            token = tokens[index]
            for text in sorted(step.words.intersection(token.word_ends), key=len, reverse=True):
                rest = self._match_steps(tokens, steps[1:], token.word_ends[text])
                if rest is not None:
                    return (Word(text, index, token.word_ends[text]), *rest)
            if not token.is_skippable and token.form not in self._fillers:
                remaining_word_count -= 1
            if token.is_sentence_end or remaining_word_count < 0:
                break
        return None
