import uuid

import factory
from django.db.models import F
from factory.django import DjangoModelFactory

from doran.chat.models import Channel, ChannelKind, Message, MessageKind
from doran.chat.services import create_channel
from test.factories.accounts import UserFactory


class ChannelFactory(DjangoModelFactory):
    """A club's channel. `members=[...]` fills it."""

    class Meta:
        model = Channel

    kind = ChannelKind.CLUB
    subject_id = factory.LazyFunction(uuid.uuid4)

    @classmethod
    def _create(cls, model_class, **field_values):
        return create_channel(**field_values)


class MatchChannelFactory(ChannelFactory):
    kind = ChannelKind.MATCH


class MessageFactory(DjangoModelFactory):
    """The next message of `channel`, stored without being published."""

    class Meta:
        model = Message

    channel = factory.SubFactory(ChannelFactory)
    sender = factory.SubFactory(UserFactory)
    kind = MessageKind.TEXT
    body = "안녕하세요"

    @factory.lazy_attribute
    def sequence(self):
        Channel.objects.filter(id=self.channel.id).update(last_sequence=F("last_sequence") + 1)
        self.channel.refresh_from_db()
        return self.channel.last_sequence
