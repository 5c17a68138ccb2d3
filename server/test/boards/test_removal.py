from django.utils import timezone

from doran.albums.models import AlbumPhoto
from doran.boards.models import Comment, Post, PostHeart
from doran.boards.services import remove_post
from doran.boards.tasks import delete_closed_club_content
from doran.uploads.models import Media
from doran.uploads.services import create_photo
from test.factories.albums import AlbumPhotoFactory
from test.factories.boards import CommentFactory, PostFactory, PostHeartFactory, PostPhotoFactory
from test.factories.clubs import ClubFactory
from test.factories.uploads import create_image_file


def has_media(media_id):
    return Media.objects.filter(id=media_id).exists()


def test_removal_erases_text_comments_and_hearts(post):
    CommentFactory(post=post, parent=CommentFactory(post=post))
    PostHeartFactory(post=post)

    remove_post(post=post)

    assert list(Post.objects.values_list("body", "search_key")) == [("", "")]
    assert (Comment.objects.count(), PostHeart.objects.count()) == (0, 0)


def test_deleting_a_post_deletes_its_files(host_client, post, commit):
    PostPhotoFactory(post=post, media=create_photo(owner=post.author, file=create_image_file()))
    [photo] = host_client.get(f"/posts/{post.id}").json()["photos"]

    with commit():
        host_client.delete(f"/posts/{post.id}")

    assert host_client.get(photo["url"]).status_code == 404


def test_photo_that_is_also_in_the_album_outlives_the_post(club, post, commit):
    media = PostPhotoFactory(post=post).media
    AlbumPhotoFactory(club=club, media=media)

    with commit():
        remove_post(post=post)

    assert has_media(media.id)


def test_editing_deletes_only_the_removed_photo(host_client, post, commit):
    kept, removed = PostPhotoFactory.create_batch(2, post=post)

    with commit():
        host_client.put(f"/posts/{post.id}", {"body": "", "photoIds": [kept.media_id]})

    assert (has_media(kept.media_id), has_media(removed.media_id)) == (True, False)


def test_sweep_erases_only_the_content_of_closed_clubs(club, post):
    closed_club = ClubFactory(archived_at=timezone.now())
    PostFactory(club=closed_club)
    AlbumPhotoFactory(club=closed_club)
    open_club_photo = AlbumPhotoFactory(club=club)

    delete_closed_club_content()

    assert list(Post.objects.filter(is_deleted=False)) == [post]
    assert list(AlbumPhoto.objects.all()) == [open_club_photo]
