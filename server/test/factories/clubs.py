import factory
from factory.django import DjangoModelFactory

from doran.chat.models import ChannelKind
from doran.chat.services import add_channel_member, create_channel
from doran.clubs.models import Club, ClubCategory, ClubMember, ClubRole
from test.factories.accounts import UserFactory, find_neighborhood


class ClubFactory(DjangoModelFactory):
    """A club whose only member is its `host`."""

    class Meta:
        model = Club

    class Params:
        neighborhood = find_neighborhood("불광1동")

    host = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"모임{index}")
    category = ClubCategory.HIKING
    member_limit = 30
    neighborhood_code = factory.SelfAttribute("neighborhood.code")
    neighborhood_name = factory.SelfAttribute("neighborhood.name")
    lat = factory.SelfAttribute("neighborhood.lat")
    lng = factory.SelfAttribute("neighborhood.lng")

    @classmethod
    def _create(cls, model_class, **fields):
        club = model_class(**fields)
        club.refresh_search_fields()
        club.chat_channel = create_channel(
            kind=ChannelKind.CLUB, subject_id=club.id, title=club.name, club_category=club.category
        )
        club.save()
        ClubMemberFactory(club=club, user=club.host, role=ClubRole.HOST)
        return club


class ClubMemberFactory(DjangoModelFactory):
    class Meta:
        model = ClubMember

    club = factory.SubFactory(ClubFactory)
    user = factory.SubFactory(UserFactory)

    @classmethod
    def _create(cls, model_class, **fields):
        membership = model_class.objects.create(**fields)
        membership.club.member_count = membership.club.memberships.count()
        membership.club.save(update_fields=["member_count"])
        add_channel_member(channel=membership.club.chat_channel, user=membership.user)
        return membership
