from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from doran.accounts.models import User
from doran.clubs.models import Club
from doran.core.models import Entity


class MeetupKind(models.TextChoices):
    REGULAR = "regular"
    IMPROMPTU = "impromptu"


class MeetupState(models.TextChoices):
    OPEN = "open"
    FULL = "full"
    PAST = "past"
    CANCELLED = "cancelled"


class Meetup(Entity):
    club = models.ForeignKey(Club, models.CASCADE, related_name="meetups", db_index=False)
    creator = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    kind = models.TextField(choices=MeetupKind)
    title = models.TextField()
    starts_at = models.DateTimeField()
    place_name = models.TextField()
    # Both null when no pin was placed.
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    cost_krw = models.PositiveIntegerField()
    capacity = models.PositiveSmallIntegerField()
    attendee_count = models.PositiveSmallIntegerField(default=0)
    cancelled_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(attendee_count__lte=F("capacity")), name="meetup_within_capacity"
            ),
            models.CheckConstraint(
                condition=Q(lat=None, lng=None) | Q(lat__isnull=False, lng__isnull=False),
                name="meetup_pin_complete",
            ),
        ]
        indexes = [models.Index(fields=["club", "starts_at", "id"], name="meetup_schedule")]

    def __str__(self) -> str:
        return self.title

    @property
    def state(self) -> MeetupState:
        """Derived on every read, so no job has to keep it current."""
        if self.cancelled_at:
            return MeetupState.CANCELLED
        if self.starts_at <= timezone.now():
            return MeetupState.PAST
        return MeetupState.FULL if self.attendee_count >= self.capacity else MeetupState.OPEN


class Attendance(Entity):
    meetup = models.ForeignKey(Meetup, models.CASCADE, related_name="attendances", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["meetup", "user"], name="attendance_unique")]


class SeatRequest(models.Model):
    """Asks for a notice whenever a full meetup has a seat again. It reserves nothing."""

    meetup = models.ForeignKey(Meetup, models.CASCADE, related_name="seat_requests", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["meetup", "user"], name="seat_request_unique")
        ]
