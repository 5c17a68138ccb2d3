"""Loads a language's expressions from its data directory."""

import configparser
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from doran.voice.keywords.expressions import (
    EXCEPTION_RULE,
    Expression,
    ExpressionIndex,
    parse_steps,
)
from doran.voice.keywords.vocabulary import DATA_DIRECTORY, list_vocabulary

_PLAIN_RULES = ("always", EXCEPTION_RULE)
_KEYWORD_RULES = (*_PLAIN_RULES, "if_liked", "if_trait", "if_ideal", "if_negated", "if_present")


class LexiconError(ValueError):
    """A data file is malformed; the message names the file, the section and the fault."""


@dataclass(frozen=True)
class Lexicon:
    keywords: ExpressionIndex
    free_keywords: ExpressionIndex
    cues: ExpressionIndex


@cache
def load_lexicon(language: str) -> Lexicon:
    return read_lexicon(DATA_DIRECTORY / language)


def read_lexicon(directory: Path) -> Lexicon:
    """Read and validate the files of `directory`; raise LexiconError on the first fault."""
    word_lists = {name: entries for _, name, entries in _read_entries(directory / "word_lists.ini")}
    keyword_ids = {keyword.id for keyword in list_vocabulary()}
    keyword_expressions = []
    for path in sorted(directory.glob("keywords/*.ini")):
        for expression in _read_expressions(path, word_lists, _KEYWORD_RULES):
            if expression.section not in keyword_ids:
                raise LexiconError(f"{path}: [{expression.section}] is not an id in vocabulary.csv")
            keyword_expressions.append(expression)
    if missing_ids := keyword_ids - {expression.section for expression in keyword_expressions}:
        raise LexiconError(f"{directory}/keywords: no expression for {sorted(missing_ids)}")

    def read_index(name: str) -> ExpressionIndex:
        expressions = _read_expressions(directory / name, word_lists, _PLAIN_RULES)
        return ExpressionIndex(expressions, word_lists["filler"])

    return Lexicon(
        keywords=ExpressionIndex(keyword_expressions, word_lists["filler"]),
        free_keywords=read_index("free_keywords.ini"),
        cues=read_index("cues.ini"),
    )


def _read_expressions(
    path: Path, word_lists: dict[str, list[str]], allowed_rules: Collection[str]
) -> Iterator[Expression]:
    for section, rule, entries in _read_entries(path):
        if rule not in allowed_rules:
            raise LexiconError(f'{path}: [{section}] rule "{rule}" is not one of {allowed_rules}')
        for entry in entries:
            try:
                yield Expression(section, rule, parse_steps(entry, word_lists))
            except ValueError as error:
                raise LexiconError(f'{path}: [{section}] "{entry}": {error}') from error


def _read_entries(path: Path) -> Iterator[tuple[str, str, list[str]]]:
    """Yield the section, name and comma-separated entries of each option of an INI file."""
    parser = configparser.ConfigParser(interpolation=None)
    try:
        parser.read_string(path.read_text(encoding="utf-8-sig"), source=str(path))
    except configparser.Error as error:
        raise LexiconError(str(error)) from error
    for section in parser.sections():
        for name, value in parser.items(section):
            entries = (entry.strip() for entry in value.replace("\n", ",").split(","))
            yield section, name, [entry for entry in entries if entry]
