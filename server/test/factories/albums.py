import factory
from factory.django import DjangoModelFactory

from doran.albums.models import AlbumPhoto
from test.factories.clubs import ClubFactory
from test.factories.uploads import PhotoFactory


class AlbumPhotoFactory(DjangoModelFactory):
    """A photo that the club's host uploaded, unless `uploader` is given."""

    class Meta:
        model = AlbumPhoto

    club = factory.SubFactory(ClubFactory)
    uploader = factory.SelfAttribute("club.host")
    media = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..uploader"))
