"""Keyword vocabulary and extraction. Importing this package loads no language model."""

from doran.voice.keywords.extractor import extract_keywords
from doran.voice.keywords.korean_tokenizer import repair_spacing
from doran.voice.keywords.ranking import MAX_KEYWORD_COUNT, ExtractedKeyword
from doran.voice.keywords.vocabulary import (
    FREE_GROUP,
    MAX_KEYWORD_ID_LENGTH,
    Keyword,
    get_keyword,
    is_valid_keyword_id,
    is_vocabulary_id,
    list_vocabulary,
)

__all__ = [
    "FREE_GROUP",
    "MAX_KEYWORD_COUNT",
    "MAX_KEYWORD_ID_LENGTH",
    "ExtractedKeyword",
    "Keyword",
    "extract_keywords",
    "get_keyword",
    "is_valid_keyword_id",
    "is_vocabulary_id",
    "list_vocabulary",
    "repair_spacing",
]
