from functools import partial

import pytest

from doran.albums.services import create_album_photo
from doran.uploads.models import Media
from doran.uploads.services import delete_media_if_unattached
from test.factories.clubs import ClubFactory
from test.factories.uploads import PhotoFactory
from test.support import run_overlapping


@pytest.mark.django_db(transaction=True)
def test_media_that_is_being_attached_is_not_deleted(member):
    photo = PhotoFactory(owner=member)
    club = ClubFactory(host=member)

    run_overlapping(
        partial(create_album_photo, uploader=member, club_id=club.id, media_id=photo.id),
        partial(delete_media_if_unattached, [photo.id]),
    ).result()

    assert Media.objects.filter(id=photo.id).exists()
