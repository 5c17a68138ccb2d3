"""Turns a transcript into ranked self and ideal keywords."""

import gc
from functools import cache

from doran.voice.keywords.context_model import ContextModel, get_model_path
from doran.voice.keywords.features import build_features
from doran.voice.keywords.mentions import LANGUAGES, parse_transcript
from doran.voice.keywords.ranking import SIDES, ExtractedKeyword, Side, rank_keywords
from doran.voice.keywords.tokens import FloatArray
from doran.voice.keywords.vocabulary import get_keyword

# About five times the longest transcript of a 120 s recording.
MAX_TRANSCRIPT_LENGTH = 10_000
# Above even odds, because a keyword that the member ruled out is worse than a missing one.
_MIN_LOGIT = 1.5


def extract_keywords(transcript: str, language: str) -> list[ExtractedKeyword]:
    """Return the keywords of `transcript`, best first.

    Raise ValueError if `language` is unsupported or `transcript` exceeds MAX_TRANSCRIPT_LENGTH.
    """
    if language not in LANGUAGES:
        raise ValueError(f"language must be one of {sorted(LANGUAGES)}, not {language!r}")
    if len(transcript) > MAX_TRANSCRIPT_LENGTH:
        raise ValueError(
            f"transcript has {len(transcript)} characters; the limit is {MAX_TRANSCRIPT_LENGTH}"
        )
    parsed = parse_transcript(transcript, language)
    if not parsed.mentions:
        return []
    logits = _load_context_model(language).predict_logits(build_features(parsed))
    tokens = parsed.tokens
    accepted = [
        ExtractedKeyword(m.section, side, tokens[m.start].start, tokens[m.end - 1].end)
        for m, mention_logits in zip(parsed.mentions, logits, strict=True)
        for side in _select_sides(m.section, mention_logits)
    ]
    # A non-drinker's other mentions of alcohol are about the past or about other people.
    excluded = {(k.side, "social_drinking") for k in accepted if k.id == "non_drinker"}
    return rank_keywords([k for k in accepted if (k.side, k.id) not in excluded])


@cache
def _load_context_model(language: str) -> ContextModel:
    model = ContextModel(get_model_path(language))
    # The lexicon is loaded by now. A full collection that scanned it would pause an extraction.
    gc.freeze()
    return model


def _select_sides(keyword_id: str, logits: FloatArray) -> tuple[Side, ...]:
    """Return the sides on which a mention counts, given its row of `predict_logits`."""
    acceptance_logit, self_logit, ideal_logit = logits
    if acceptance_logit < _MIN_LOGIT:
        return ()
    if get_keyword(keyword_id).group == "relationship":
        return ("ideal",)
    if min(self_logit, ideal_logit) > 0:
        return SIDES
    return ("self",) if self_logit > ideal_logit else ("ideal",)
