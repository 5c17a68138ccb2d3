"""Turns a transcript into ranked self and ideal keywords."""

import re
from dataclasses import dataclass
from typing import Literal

from doran.voice.keywords.vocabulary import list_vocabulary

MAX_KEYWORD_COUNT = 10

_IDEAL_CUE_PATTERN = re.compile(r"좋겠|분이면|만나고 싶|I want|someone|looking for", re.IGNORECASE)


@dataclass(frozen=True)
class ExtractedKeyword:
    """A keyword whose words are `transcript[start:end]`."""

    id: str
    side: Literal["self", "ideal"]
    start: int
    end: int


def extract_keywords(transcript: str, language: str) -> list[ExtractedKeyword]:
    """Return the ranked keywords of `transcript`; `language` is "ko" or "en"."""
    keywords = []
    for sentence in re.finditer(r"[^.!?]+", transcript):
        is_ideal = _IDEAL_CUE_PATTERN.search(sentence[0])
        for keyword in list_vocabulary():
            label = keyword.label_ko if language == "ko" else keyword.label_en
            match = re.search(rf"\b{re.escape(label)}", sentence[0], re.IGNORECASE)
            if match:
                start, end = (sentence.start() + offset for offset in match.span())
                keywords.append(
                    ExtractedKeyword(keyword.id, "ideal" if is_ideal else "self", start, end)
                )
    return list({(k.side, k.id): k for k in keywords}.values())[:MAX_KEYWORD_COUNT]
