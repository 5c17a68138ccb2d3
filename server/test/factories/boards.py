import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from doran.boards.models import Comment, Post, PostHeart, PostPhoto
from doran.core.text import build_search_key
from test.factories.accounts import UserFactory
from test.factories.clubs import ClubFactory
from test.factories.uploads import PhotoFactory


class PostFactory(DjangoModelFactory):
    """A post by the club's host, unless `author` is given."""

    class Meta:
        model = Post

    club = factory.SubFactory(ClubFactory)
    author = factory.SelfAttribute("club.host")
    body = "오늘 함께해 주셔서 고맙습니다."
    search_key = factory.LazyAttribute(lambda post: build_search_key(post.body))


class PostPhotoFactory(DjangoModelFactory):
    class Meta:
        model = PostPhoto

    post = factory.SubFactory(PostFactory)
    media = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..post.author"))
    index = factory.LazyAttribute(lambda attachment: attachment.post.attachments.count())


class PostHeartFactory(DjangoModelFactory):
    class Meta:
        model = PostHeart

    post = factory.SubFactory(PostFactory)
    user = factory.SubFactory(UserFactory)


class CommentFactory(DjangoModelFactory):
    """A comment by the post's author, unless `author` is given."""

    class Meta:
        model = Comment

    post = factory.SubFactory(PostFactory)
    parent = None
    author = factory.SelfAttribute("post.author")
    body = "즐거웠어요."
    created_at = factory.LazyFunction(timezone.now)
    thread_started_at = factory.LazyAttribute(lambda row: (row.parent or row).created_at)
