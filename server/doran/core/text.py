"""Normalization and length of the text that members type."""

import unicodedata

import regex

GRAPHEME_PATTERN = regex.compile(r"\X")
# Control characters other than tab and line feed, and overrides of the text direction.
CONTROL_PATTERN = regex.compile(r"[[\p{Cc}--[\t\n]]\u202a-\u202e\u2066-\u2069]", regex.V1)
VISIBLE_PATTERN = regex.compile(r"[^\s\p{Default_Ignorable_Code_Point}]")


def normalize_text(text: str, *, is_multiline: bool = True) -> str:
    """Returns `text` trimmed and in NFC, or "" when it has no visible character."""
    text = unicodedata.normalize("NFC", CONTROL_PATTERN.sub("", text))
    if not VISIBLE_PATTERN.search(text):
        return ""
    return text.strip() if is_multiline else " ".join(text.split())


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


def build_search_key(text: str) -> str:
    """Returns `text` in the form that searches compare: without spacing, case or width."""
    return "".join(unicodedata.normalize("NFKC", text).casefold().split())
