"""A member as one viewer sees them: their keywords, and what the two have in common."""

from dataclasses import dataclass
from functools import cached_property

from django.db.models import TextChoices

from doran.accounts.models import User
from doran.core.selectors import prefix_fields
from doran.profiles.selectors import MEMBER_FIELDS
from doran.uploads.models import Media
from doran.uploads.selectors import AUDIO_FIELDS
from doran.voice.keywords import get_keyword
from doran.voice.models import VoiceProfile

KEYWORD_FIELDS = ("self_keywords", "ideal_keywords")
# What `ProfileSummarySerializer` and `ProfileSerializer` read of a `User`.
PROFILE_SUMMARY_FIELDS = (*MEMBER_FIELDS, *prefix_fields("voice_profile", KEYWORD_FIELDS))
PROFILE_FIELDS = (*PROFILE_SUMMARY_FIELDS, *prefix_fields("voice_profile__audio", AUDIO_FIELDS))


class ReasonKind(TextChoices):
    # An activity that both named, on either side.
    SHARED_INTEREST = "shared_interest"
    # The remaining kinds concern personality, faith, lifestyle and relationship keywords.
    SHARED_TRAIT = "shared_trait"
    FITS_VIEWER_IDEAL = "fits_viewer_ideal"
    FITS_MEMBER_IDEAL = "fits_member_ideal"
    SHARED_IDEAL = "shared_ideal"


@dataclass(frozen=True)
class Reason:
    kind: ReasonKind
    keywords: list[str]


@dataclass(frozen=True)
class Profile:
    member: User
    viewer_profile: VoiceProfile

    @property
    def audio(self) -> Media:
        return self.member.voice_profile.audio

    @property
    def self_keywords(self) -> list[str]:
        return self.member.voice_profile.self_keywords

    @property
    def ideal_keywords(self) -> list[str]:
        return self.member.voice_profile.ideal_keywords

    @cached_property
    def shared_keyword_ids(self) -> list[str]:
        """Returns the keywords that both members named, on either side, in the member's order."""
        viewer_keywords = {*self.viewer_profile.self_keywords, *self.viewer_profile.ideal_keywords}
        member_keywords = dict.fromkeys(self.self_keywords + self.ideal_keywords)
        return [keyword_id for keyword_id in member_keywords if keyword_id in viewer_keywords]

    @property
    def reasons(self) -> list[Reason]:
        """Groups the shared keywords by why they matter, in the order of `ReasonKind`."""
        kinds = {
            keyword_id: self.classify_shared_keyword(keyword_id)
            for keyword_id in self.shared_keyword_ids
        }
        return [
            Reason(kind, keywords)
            for kind in ReasonKind
            if (keywords := [keyword_id for keyword_id in kinds if kinds[keyword_id] == kind])
        ]

    def classify_shared_keyword(self, keyword_id: str) -> ReasonKind:
        if get_keyword(keyword_id).club_category:
            return ReasonKind.SHARED_INTEREST
        describes_viewer = keyword_id in self.viewer_profile.self_keywords
        if keyword_id in self.self_keywords:
            return ReasonKind.SHARED_TRAIT if describes_viewer else ReasonKind.FITS_VIEWER_IDEAL
        return ReasonKind.FITS_MEMBER_IDEAL if describes_viewer else ReasonKind.SHARED_IDEAL


def build_profile(member: User, *, viewer: User) -> Profile:
    return Profile(member, viewer.voice_profile)
