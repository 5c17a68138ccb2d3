"""Parses lexicon expressions and finds them in a token sequence."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from functools import cache, cached_property, reduce
from typing import NamedTuple

from doran.voice.keywords.tokens import Token

EXCEPTION_RULE = "except"


class Gap(NamedTuple):
    """How many tokens may precede a word, and how many of them may be content words."""

    token_count: int
    word_count: int


_DEFAULT_GAP = Gap(token_count=5, word_count=0)
_GAPS_BY_MARK = {
    "+": Gap(token_count=0, word_count=0),
    "...": Gap(token_count=11, word_count=3),
    "~": Gap(token_count=11, word_count=7),
}


class Step(NamedTuple):
    """One word of an expression: any of `words`, after `gap`."""

    words: frozenset[str]
    gap: Gap


@dataclass(frozen=True)
class Expression:
    section: str
    rule: str
    steps: tuple[Step, ...]


class Word(NamedTuple):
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

    @cached_property
    def token_indices(self) -> set[int]:
        return {index for word in self.words for index in range(word.start, word.end)}

    @property
    def length(self) -> int:
        return sum(len(word.text) for word in self.words)


def parse_steps(text: str, word_lists: Mapping[str, list[str]]) -> tuple[Step, ...]:
    """Parse an expression such as `산 ... 오르다/타다`; raise ValueError if it is malformed."""
    parts = text.lower().split()
    if parts[0] in _GAPS_BY_MARK or parts[-1] in _GAPS_BY_MARK:
        raise ValueError('"...", "~" and "+" must stand between two words')
    steps = []
    for previous_part, part in zip(["", *parts], parts, strict=False):
        if part not in _GAPS_BY_MARK:
            words = frozenset(_expand_alternatives(part, word_lists))
            steps.append(Step(words, _GAPS_BY_MARK.get(previous_part, _DEFAULT_GAP)))
    return tuple(steps)


def _expand_alternatives(part: str, word_lists: Mapping[str, list[str]]) -> Iterator[str]:
    prefix = part[0] if part.startswith(("-", "=")) else ""
    for word in part.removeprefix(prefix).split("/"):
        if word.startswith("@"):
            if word[1:] not in word_lists:
                raise ValueError(f'word list "{word}" is not defined in word_lists.ini')
            yield from word_lists[word[1:]]
        elif word.isalnum() or word == "*":
            yield prefix + word
        else:
            raise ValueError(f'"{part}" must be letters or digits, separated by single slashes')


@dataclass(eq=False)
class _Node:
    """A node of the prefix tree: the expressions that end here, and the words that continue."""

    expressions: list[Expression] = field(default_factory=list)
    children: dict[Step, "_Node"] = field(default_factory=dict)
    # The same children, for look-up by gap and word.
    children_by_word: dict[Gap, dict[str, list["_Node"]]] = field(default_factory=dict)

    def add_child(self, step: Step) -> "_Node":
        if step not in self.children:
            self.children[step] = _Node()
            children = self.children_by_word.setdefault(step.gap, {})
            for word in step.words:
                children.setdefault(word, []).append(self.children[step])
        return self.children[step]


class ExpressionIndex:
    """One prefix tree of expressions per first word, built when that word first occurs."""

    def __init__(self, expressions: Iterable[Expression], fillers: Iterable[str]) -> None:
        self._fillers = frozenset(fillers)
        self._expressions_by_word: dict[str, list[Expression]] = {}
        for expression in expressions:
            for word in expression.steps[0].words:
                self._expressions_by_word.setdefault(word, []).append(expression)
        self._get_tree = cache(self._build_tree)

    def find_matches(self, tokens: list[Token]) -> list[Match]:
        """Return the matches in token order, without those that their section excepts."""
        matches = []
        for index, token in enumerate(tokens):
            for text in filter(self._expressions_by_word.__contains__, token.word_ends):
                # An expression takes the nearest words that complete it.
                completions: dict[_Node, tuple[Word, ...]] = {}
                first_word = Word(text, index, token.word_ends[text])
                for node, words in self._complete_words(
                    tokens, self._get_tree(text), (first_word,)
                ):
                    completions.setdefault(node, words)
                for node, words in completions.items():
                    matches += [Match(e.section, e.rule, words) for e in node.expressions]
        return _remove_excepted(matches)

    def _build_tree(self, first_word: str) -> _Node:
        root = _Node()
        for expression in self._expressions_by_word[first_word]:
            reduce(_Node.add_child, expression.steps[1:], root).expressions.append(expression)
        return root

    def _complete_words(
        self, tokens: list[Token], node: _Node, words: tuple[Word, ...]
    ) -> Iterator[tuple[_Node, tuple[Word, ...]]]:
        """Yield `node` and each descendant that the tokens after `words` reach, nearest first."""
        yield node, words
        start = words[-1].end
        for gap, children in node.children_by_word.items():
            remaining_word_count = gap.word_count
            for index, token in enumerate(tokens[start : start + gap.token_count + 1], start):
                if not children.keys().isdisjoint(token.word_ends):
                    texts = filter(children.__contains__, token.word_ends)
                    for text in sorted(texts, key=len, reverse=True):
                        word = Word(text, index, token.word_ends[text])
                        for child in children[text]:
                            yield from self._complete_words(tokens, child, (*words, word))
                if not token.is_skippable and token.form not in self._fillers:
                    remaining_word_count -= 1
                if token.is_barrier or remaining_word_count < 0:
                    break


def _remove_excepted(matches: list[Match]) -> list[Match]:
    """Drop each match that overlaps an exception of its section without extending it."""
    exceptions: dict[str, list[set[int]]] = defaultdict(list)
    for match in matches:
        if match.rule == EXCEPTION_RULE:
            exceptions[match.section].append(match.token_indices)
    return [
        match
        for match in matches
        if all(
            indices.isdisjoint(match.token_indices) or indices < match.token_indices
            for indices in exceptions.get(match.section, ())
        )
    ]
