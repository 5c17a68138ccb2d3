"""The canonical keywords, and the ids of free keywords outside them."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
FREE_GROUP = "free"
FREE_ID_PREFIX = "free:"
MAX_KEYWORD_ID_LENGTH = 40

_FREE_ID_PATTERN = re.compile(FREE_ID_PREFIX + r"(?:[가-힣]{2,12}|[a-z]{2,17}(?: [a-z]{2,17})?)")


@dataclass(frozen=True)
class Keyword:
    id: str
    group: str
    club_category: str | None
    label_ko: str
    label_en: str


@cache
def _load_keywords_by_id() -> dict[str, Keyword]:
    with (DATA_DIRECTORY / "vocabulary.csv").open(encoding="utf-8-sig", newline="") as file:
        return {
            row["id"]: Keyword(
                id=row["id"],
                group=row["group"],
                club_category=row["club_category"] or None,
                label_ko=row["label_ko"],
                label_en=row["label_en"],
            )
            for row in csv.DictReader(file)
        }


def list_vocabulary() -> list[Keyword]:
    """Return the canonical keywords in file order, which keeps each group together."""
    return list(_load_keywords_by_id().values())


def is_vocabulary_id(keyword_id: str) -> bool:
    return keyword_id in _load_keywords_by_id()


def is_valid_keyword_id(keyword_id: str) -> bool:
    """Return whether `keyword_id` is a vocabulary id or a well-formed free id.

    A well-formed free id can hold any word, so accept one from a client only if the extractor
    produced it for that member.
    """
    return is_vocabulary_id(keyword_id) or bool(_FREE_ID_PATTERN.fullmatch(keyword_id))


def get_keyword(keyword_id: str) -> Keyword:
    """Return the keyword of a vocabulary id or a free id; raise KeyError for any other id."""
    if not _FREE_ID_PATTERN.fullmatch(keyword_id):
        return _load_keywords_by_id()[keyword_id]
    label = keyword_id.removeprefix(FREE_ID_PREFIX).capitalize()
    return Keyword(
        id=keyword_id, group=FREE_GROUP, club_category="hobby", label_ko=label, label_en=label
    )
