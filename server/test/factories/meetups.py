from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from doran.meetups.models import Attendance, Meetup, MeetupKind
from test.factories.clubs import ClubFactory, ClubMemberFactory


class MeetupFactory(DjangoModelFactory):
    """An open meetup in three days, created by the club's host. `is_past=True` is yesterday's."""

    class Meta:
        model = Meetup

    class Params:
        is_past = factory.Trait(
            starts_at=factory.LazyFunction(lambda: timezone.now() - timedelta(days=1))
        )

    club = factory.SubFactory(ClubFactory)
    creator = factory.SelfAttribute("club.host")
    kind = MeetupKind.REGULAR
    title = "둘레길 8구간 걷기"
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))
    place_name = "불광역 2번 출구"
    lat = 37.6105
    lng = 126.9298
    cost_krw = 5000
    capacity = 12


class AttendanceFactory(DjangoModelFactory):
    """Without `user`, the attendee is a new member of the meetup's club."""

    class Meta:
        model = Attendance

    meetup = factory.SubFactory(MeetupFactory)
    user = factory.LazyAttribute(lambda row: ClubMemberFactory(club=row.meetup.club).user)

    @classmethod
    def _create(cls, model_class, **fields):
        attendance = model_class.objects.create(**fields)
        attendance.meetup.attendee_count = attendance.meetup.attendances.count()
        attendance.meetup.save(update_fields=["attendee_count"])
        return attendance
