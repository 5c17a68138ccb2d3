"""Marks the clubs that fit a member's voice keywords."""

import re
from functools import lru_cache

from doran.accounts.models import User
from doran.clubs.models import Club, ClubCategory
from doran.core.selectors import find_first
from doran.voice.keywords import Keyword, get_keyword
from doran.voice.models import VoiceProfile

# In other categories a shared category says too little: knitting and guitar are both hobbies.
NARROW_CATEGORIES = (ClubCategory.HIKING, ClubCategory.VOLUNTEERING)


def list_interests(user: User) -> list[Keyword]:
    """Returns `user`'s self keywords that name an activity, most important first."""
    profile = find_first(VoiceProfile.objects.filter(user=user).only("self_keywords"))
    keyword_ids = profile.self_keywords if profile else []
    return [keyword for keyword in map(get_keyword, keyword_ids) if keyword.club_category]


def find_matching_keyword(club: Club, interests: list[Keyword]) -> Keyword | None:
    """Prefers a keyword in the club's name, then one of its category that its text mentions."""
    same_category = [keyword for keyword in interests if keyword.club_category == club.category]
    matches = [keyword for keyword in interests if is_mentioned(keyword, club.name)]
    matches += [keyword for keyword in same_category if is_mentioned(keyword, club.description)]
    if club.category in NARROW_CATEGORIES:
        matches += same_category
    return next(iter(matches), None)


def is_mentioned(keyword: Keyword, text: str) -> bool:
    """Korean compounds have no spaces (통기타); a one-syllable label (시) must stand alone."""
    if len(keyword.label_ko) > 1 and keyword.label_ko.replace(" ", "") in text.replace(" ", ""):
        return True
    return compile_word_pattern(keyword.label_ko, keyword.label_en).search(text) is not None


@lru_cache(maxsize=1024)
def compile_word_pattern(*words: str) -> re.Pattern[str]:
    return re.compile(rf"\b({'|'.join(map(re.escape, words))})\b", re.IGNORECASE)
