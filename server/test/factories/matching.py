import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from doran.matching.models import Like, Recommendation
from doran.matching.services import create_like
from test.factories.accounts import UserFactory
from test.factories.voice import VoiceProfileFactory


def create_member(self_keywords=("hiking",), ideal_keywords=(), **user_fields):
    """Returns an active member with a voice profile, as every matching route requires."""
    return VoiceProfileFactory(
        user=UserFactory(**user_fields),
        self_keywords=list(self_keywords),
        ideal_keywords=list(ideal_keywords),
    ).user


def create_match(user, partner):
    """Matches two members who have voice profiles, through their Likes."""
    create_like(sender=user, recipient_id=partner.id)
    return create_like(sender=partner, recipient_id=user.id)


class LikeFactory(DjangoModelFactory):
    class Meta:
        model = Like

    sender = factory.LazyFunction(create_member)
    recipient = factory.LazyFunction(create_member)


class RecommendationFactory(DjangoModelFactory):
    class Meta:
        model = Recommendation

    user = factory.LazyFunction(create_member)
    candidate = factory.LazyFunction(create_member)
    date = factory.LazyFunction(timezone.localdate)
    score = 0.5
