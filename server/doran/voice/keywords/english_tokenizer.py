"""Splits English text into words, ignoring case and apostrophes."""

import re
from functools import lru_cache

import simplemma

from doran.voice.keywords.tokens import NOUN_SLOT, Token

_TOKEN_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*|[.!?;,]")
_SENTENCE_ENDS = (".", "!", "?", ";")
_OBJECT_PRONOUNS = ("me", "my", "him", "his", "her", "us", "our", "them", "their")
# Forms that simplemma leaves as nouns or maps to archaic spellings ("playing" to "playe").
_LEMMA_OVERRIDES = {
    **{f"{verb}ing": verb for verb in ("play", "sing", "grow", "think", "fix", "swear", "build")},
    **{f"{verb}ing": verb for verb in ("cast", "feed", "gather", "hear", "hunt", "follow")},
    **{f"{verb[:-1]}ing": verb for verb in ("write", "carve", "serve", "trade", "live")},
    **{f"{verb}{verb[-1]}ing": verb for verb in ("sit", "cut", "travel")},
    "fixed": "fix",
    "gone": "go",
    "means": "mean",
    "telenovelas": "telenovela",
    "kdramas": "kdrama",
    # An object pronoun must not count as a subject, so it keeps its form.
    **{pronoun: pronoun for pronoun in _OBJECT_PRONOUNS},
}
_NEGATED_AUXILIARIES = "do does did is are was were have has had would could should must need"
_CONTRACTIONS = {
    **{f"{verb}nt": f"{verb} not" for verb in _NEGATED_AUXILIARIES.split()},
    **{f"{word}s": f"{word} is" for word in ("he", "she", "it", "that", "who", "there", "what")},
    **{f"{word}d": f"{word} would" for word in ("i", "he", "you", "they", "who", "it")},
    **{f"{word}ve": f"{word} have" for word in ("i", "we", "you", "they")},
    **{f"{word}ll": f"{word} will" for word in ("i", "you", "they", "who")},
    "im": "i am",
    "youre": "you are",
    "theyre": "they are",
    "cant": "can not",
    "cannot": "can not",
    "wont": "will not",
    "aint": "am not",
    "wanna": "want to",
    # Without the apostrophe these are other words.
    "we'd": "we would",
    "we'll": "we will",
    "we're": "we are",
    "she'd": "she would",
    "she'll": "she will",
    "he'll": "he will",
}


def tokenize_english(transcript: str) -> list[Token]:
    """Return the words and punctuation of `transcript`, with contractions expanded."""
    tokens: list[Token] = []
    for match in _TOKEN_PATTERN.finditer(transcript):
        written = match[0].lower().replace("’", "'")
        bare = written.replace("'", "")
        expanded = _CONTRACTIONS.get(written) or _CONTRACTIONS.get(bare, bare)
        for form in expanded.split():
            words = [form, f"={form}", _get_lemma(form), written.partition("'s")[0]]
            if form.endswith("ed") and _get_lemma(form) != form:
                words.append("-ed")
            if form == "be" and (not tokens or tokens[-1].is_sentence_end):
                words.append("-be")
            if match[0].islower():
                words.append(NOUN_SLOT)
            tokens.append(
                Token(
                    form=form,
                    tag="word" if form.isalnum() else "punctuation",
                    start=match.start(),
                    end=match.end(),
                    is_skippable=form == ",",
                    is_sentence_end=form in _SENTENCE_ENDS,
                    is_barrier=form in (*_SENTENCE_ENDS, "i"),
                    word_ends=dict.fromkeys(words, len(tokens) + 1),
                )
            )
    return tokens


@lru_cache(maxsize=20_000)
def _get_lemma(form: str) -> str:
    return _LEMMA_OVERRIDES.get(form) or simplemma.lemmatize(form, lang="en").lower()


def is_english_common_noun(form: str) -> bool:
    """Return whether `form` is in the dictionary, and is no proper noun, adjective or adverb.

    The dictionary has no parts of speech, so a pair such as "private, privately" marks both words.
    """
    paired_form = form.removesuffix("ly") if form.endswith("ly") else f"{form}ly"
    return (
        form.isalpha()
        and simplemma.is_known(form, lang="en")
        and (form.endswith("ing") or not simplemma.is_known(paired_form, lang="en"))
        and simplemma.lemmatize(form.capitalize(), lang="en").islower()
    )
