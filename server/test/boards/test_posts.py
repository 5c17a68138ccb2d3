from uuid import uuid4

import pytest

from doran.albums.models import AlbumPhoto
from doran.boards.models import Post
from test.factories.boards import PostFactory, PostPhotoFactory
from test.factories.clubs import ClubFactory
from test.factories.uploads import PhotoFactory
from test.support import create_client, get_error, run_concurrently


def send_post(client, club, **fields):
    return client.post(f"/clubs/{club.id}/posts", {"id": uuid4(), "body": "안녕하세요", **fields})


def create_photo_ids(owner, count):
    return [str(photo.id) for photo in PhotoFactory.create_batch(count, owner=owner)]


def list_photo_ids(response):
    return [photo["id"] for photo in response.json()["photos"]]


def test_new_post_is_first_on_the_board(client, club, post):
    created_post = send_post(client, club).json()

    assert client.get(f"/clubs/{club.id}/posts").json()["results"][0] == created_post


def test_photos_keep_their_order(client, club, member):
    photo_ids = create_photo_ids(member, 5)

    assert list_photo_ids(send_post(client, club, photoIds=photo_ids)) == photo_ids


def test_post_may_hold_only_photos(client, club, member):
    response = send_post(client, club, body="", photoIds=create_photo_ids(member, 1))

    assert response.status_code == 201


def test_length_limit_counts_graphemes(client, club):
    assert send_post(client, club, body="👨‍👩‍👧" * 2000).status_code == 201


@pytest.mark.parametrize(("body", "code"), [("가" * 2001, "max_length"), (" \n ", "blank")])
def test_invalid_body_is_refused(client, club, body, code):
    assert send_post(client, club, body=body).json()["fields"] == {"body": code}


def test_sixth_photo_is_refused(client, club, member):
    response = send_post(client, club, photoIds=create_photo_ids(member, 6))

    assert response.json()["fields"] == {"photoIds": "max_length"}


def test_duplicate_photo_is_refused(client, club, member):
    response = send_post(client, club, photoIds=create_photo_ids(member, 1) * 2)

    assert response.json()["fields"] == {"photoIds": "duplicate"}


def test_photo_of_another_member_is_refused_and_nothing_is_posted(client, club, peer):
    response = send_post(client, club, photoIds=create_photo_ids(peer, 1))

    assert get_error(response) == (400, "media_not_found")
    assert not Post.objects.exists()


def test_retry_keeps_one_post_with_the_latest_text(client, club):
    post_id = uuid4()
    send_post(client, club, id=post_id, body="처음")

    send_post(client, club, id=post_id, body="고친 글")

    assert [post.body for post in Post.objects.all()] == ["고친 글"]


def test_concurrent_retries_create_one_post(transactional_db):
    club = ClubFactory()
    fields = {"id": uuid4(), "photoIds": create_photo_ids(club.host, 2), "addToAlbum": True}
    clients = [create_client(club.host) for _ in range(4)]

    responses = run_concurrently(
        [lambda client=client: send_post(client, club, **fields) for client in clients]
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert (Post.objects.count(), AlbumPhoto.objects.count()) == (1, 2)


def test_id_of_another_members_post_is_refused(client, club, post):
    assert get_error(send_post(client, club, id=post.id)) == (409, "id_conflict")


def test_late_retry_does_not_restore_a_deleted_post(client, club):
    post_id = uuid4()
    send_post(client, club, id=post_id)
    client.delete(f"/posts/{post_id}")

    assert get_error(send_post(client, club, id=post_id)) == (409, "id_conflict")


def test_add_to_album_lists_the_photos_in_post_order(client, club, member):
    photo_ids = create_photo_ids(member, 3)

    send_post(client, club, photoIds=photo_ids, addToAlbum=True)

    album = client.get(f"/clubs/{club.id}/photos").json()["results"]
    assert [row["photo"]["id"] for row in album] == photo_ids


def test_photos_stay_out_of_the_album_by_default(client, club, member):
    send_post(client, club, photoIds=create_photo_ids(member, 1))

    assert not AlbumPhoto.objects.exists()


def test_author_edits_text_and_photo_order(client, club, member):
    post = PostFactory(club=club, author=member)
    photo_ids = [str(row.media_id) for row in PostPhotoFactory.create_batch(2, post=post)][::-1]

    response = client.put(f"/posts/{post.id}", {"body": "고친 글", "photoIds": photo_ids})

    assert (response.json()["body"], list_photo_ids(response)) == ("고친 글", photo_ids)
    assert response.json()["editedAt"] is not None


def test_saving_without_a_change_does_not_mark_the_post_edited(host_client, post):
    assert host_client.put(f"/posts/{post.id}", {"body": post.body}).json()["editedAt"] is None


def test_host_cannot_edit_a_members_post(host_client, club, member):
    post = PostFactory(club=club, author=member)

    assert get_error(host_client.put(f"/posts/{post.id}", {"body": "글"})) == (403, "author_only")


def test_member_cannot_delete_another_members_post(client, post):
    assert get_error(client.delete(f"/posts/{post.id}")) == (403, "author_only")


def test_host_deletes_a_members_post(host_client, client, club, member):
    post = PostFactory(club=club, author=member)

    host_client.delete(f"/posts/{post.id}")

    assert client.get(f"/posts/{post.id}").status_code == 404
