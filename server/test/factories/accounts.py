import factory
from factory.django import DjangoModelFactory

from doran.accounts.consents import record_consents
from doran.accounts.models import Block, ConsentKind, Gender, User, UserStatus
from doran.core.neighborhoods import load_neighborhoods


def find_neighborhood(name):
    return next(row for row in load_neighborhoods().values() if row.name == name)


class UserFactory(DjangoModelFactory):
    """An active member with every consent. `is_new=True` gives one who has only signed in."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    class Params:
        neighborhood = find_neighborhood("불광1동")
        is_new = factory.Trait(
            status=UserStatus.ONBOARDING,
            nickname="",
            gender="",
            neighborhood_code="",
            neighborhood_name="",
            photo=None,
        )

    kakao_id = factory.Sequence(lambda index: str(9_000_000 + index))
    birth_year = 1962
    status = UserStatus.ACTIVE
    nickname = factory.Sequence(lambda index: f"회원{index}")
    gender = Gender.FEMALE
    photo = factory.SubFactory("test.factories.uploads.PhotoFactory", owner=None)
    neighborhood_code = factory.SelfAttribute("neighborhood.code")
    neighborhood_name = factory.SelfAttribute("neighborhood.name")
    lat = factory.SelfAttribute("neighborhood.lat")
    lng = factory.SelfAttribute("neighborhood.lng")

    @factory.post_generation
    def complete_profile(self, create, extracted):
        if create and self.photo:
            self.photo.owner = self
            self.photo.save()
            record_consents(user=self, kinds=ConsentKind.values)


class BlockFactory(DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
