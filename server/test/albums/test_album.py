import pytest
from django.utils import timezone

from doran.albums.models import AlbumPhoto
from doran.albums.services import delete_album_data
from doran.uploads.services import create_photo
from test.factories.accounts import BlockFactory
from test.factories.albums import AlbumPhotoFactory
from test.factories.clubs import ClubMemberFactory
from test.factories.uploads import AudioFactory, PhotoFactory, create_image_file
from test.support import count_queries, create_client, get_error


@pytest.fixture
def club(member):
    return ClubMemberFactory(user=member).club


@pytest.fixture
def own_photo(club, member):
    return AlbumPhotoFactory(club=club, uploader=member)


def get_album_page(client, club, **query):
    return client.get(f"/clubs/{club.id}/photos", query).json()


def add_photo(client, club, media):
    return client.post(f"/clubs/{club.id}/photos", {"mediaId": media.id})


def test_new_photo_is_first_in_the_album(client, club, member, own_photo):
    created_photo = add_photo(client, club, PhotoFactory(owner=member)).json()

    assert get_album_page(client, club)["results"][0] == created_photo


def test_retry_returns_the_same_photo(client, club, own_photo):
    assert add_photo(client, club, own_photo.media).json()["id"] == str(own_photo.id)
    assert AlbumPhoto.objects.count() == 1


def test_upload_of_another_member_is_refused(client, club):
    assert get_error(add_photo(client, club, PhotoFactory())) == (400, "media_not_found")


def test_audio_is_refused(client, club, member):
    response = add_photo(client, club, AudioFactory(owner=member))

    assert get_error(response) == (400, "media_not_found")


def test_paging_neither_skips_nor_repeats_while_others_upload(client, club):
    photos = AlbumPhotoFactory.create_batch(35, club=club, created_at=timezone.now())
    first_page = get_album_page(client, club)
    AlbumPhotoFactory(club=club)

    second_page = get_album_page(client, club, cursor=first_page["nextCursor"])

    listed_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(photo.id) for photo in photos)


def test_query_count_does_not_grow_with_the_page(client, club, own_photo):
    baseline_count = count_queries(lambda: get_album_page(client, club))
    for membership in ClubMemberFactory.create_batch(4, club=club):
        AlbumPhotoFactory(club=club, uploader=membership.user)

    assert count_queries(lambda: get_album_page(client, club)) == baseline_count


def test_uploader_sets_the_caption(client, club, own_photo):
    client.put(f"/photos/{own_photo.id}/caption", {"caption": " 백운대에서 "})

    assert get_album_page(client, club)["results"][0]["caption"] == "백운대에서"


def test_long_caption_is_refused(client, own_photo):
    response = client.put(f"/photos/{own_photo.id}/caption", {"caption": "가" * 201})

    assert response.json()["fields"] == {"caption": "max_length"}


def test_host_cannot_change_a_members_caption(club, own_photo):
    response = create_client(club.host).put(f"/photos/{own_photo.id}/caption", {"caption": "글"})

    assert get_error(response) == (403, "author_only")


def test_deleting_a_photo_deletes_its_files(client, club, member, commit):
    photo = add_photo(client, club, create_photo(owner=member, file=create_image_file())).json()

    with commit():
        client.delete(f"/photos/{photo['id']}")

    assert client.get(photo["photo"]["thumbnailUrl"]).status_code == 404


def test_host_deletes_a_members_photo(club, own_photo):
    create_client(club.host).delete(f"/photos/{own_photo.id}")

    assert not AlbumPhoto.objects.exists()


def test_member_cannot_delete_another_members_photo(client, club):
    photo = AlbumPhotoFactory(club=club)

    assert get_error(client.delete(f"/photos/{photo.id}")) == (403, "author_only")


def test_former_member_gets_no_photo_url(client, club, member, own_photo):
    club.memberships.filter(user=member).delete()

    responses = [
        client.get(f"/clubs/{club.id}/photos"),
        add_photo(client, club, own_photo.media),
        client.put(f"/photos/{own_photo.id}/caption", {"caption": ""}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_block_hides_the_uploaders_photos(client, club, member):
    BlockFactory(blocker=member, blocked=AlbumPhotoFactory(club=club).uploader)

    assert get_album_page(client, club)["results"] == []


def test_deleted_members_photo_stays_without_an_uploader(client, club):
    delete_album_data(user=AlbumPhotoFactory(club=club).uploader)

    assert [row["uploader"] for row in get_album_page(client, club)["results"]] == [None]
