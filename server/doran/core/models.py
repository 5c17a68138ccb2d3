import uuid
from typing import TypeVar

from django.db import models
from django.utils import timezone

from doran.core.distance import Position
from doran.core.neighborhoods import Neighborhood

Row = TypeVar("Row", bound=models.Model)


class Entity(models.Model):
    """A row that the API addresses by a UUID."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class Located(models.Model):
    """A row in a neighborhood. It keeps the name, since a later list may drop the code."""

    neighborhood_code = models.CharField(max_length=10, blank=True)
    neighborhood_name = models.TextField(blank=True)
    lat = models.FloatField(default=0)
    lng = models.FloatField(default=0)

    class Meta:
        abstract = True

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)

    def set_neighborhood(self, neighborhood: Neighborhood) -> None:
        """Moves the row to the centroid of `neighborhood`, without saving."""
        self.neighborhood_code = neighborhood.code
        self.neighborhood_name = neighborhood.name
        self.lat = neighborhood.lat
        self.lng = neighborhood.lng
