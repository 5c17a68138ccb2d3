import re

from doran.voice.keywords import extract_keywords


def detect_language(transcript):
    return "ko" if re.search("[가-힣]", transcript) else "en"


def extract_sides(transcript):
    """Return the self ids and the ideal ids of `transcript`, as two sets."""
    keywords = extract_keywords(transcript, detect_language(transcript))
    return tuple({k.id for k in keywords if k.side == side} for side in ("self", "ideal"))


def extract_ids(transcript):
    return set().union(*extract_sides(transcript))
