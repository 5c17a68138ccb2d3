import factory
from factory.django import DjangoModelFactory

from doran.voice.models import RecordingState, VoiceProfile, VoiceRecording
from doran.voice.services import save_voice_profile
from test.factories.accounts import UserFactory
from test.factories.uploads import AudioFactory


class VoiceProfileFactory(DjangoModelFactory):
    class Meta:
        model = VoiceProfile

    user = factory.SubFactory(UserFactory)
    audio = factory.SubFactory(AudioFactory, owner=factory.SelfAttribute("..user"))
    transcript = "등산을 좋아해요. 다정한 분이면 좋겠어요."
    self_keywords = factory.LazyFunction(lambda: ["hiking"])
    ideal_keywords = factory.LazyFunction(lambda: ["kind"])

    @classmethod
    def _create(cls, model_class, **field_values):
        return save_voice_profile(**field_values)


class VoiceRecordingFactory(DjangoModelFactory):
    """A recording that awaits confirmation."""

    class Meta:
        model = VoiceRecording

    user = factory.SubFactory(UserFactory)
    audio = factory.SubFactory(AudioFactory, owner=factory.SelfAttribute("..user"))
    language = "ko"
    state = RecordingState.READY
    has_speech = True
    transcript = "분재를 배워요. 다정한 분이면 좋겠어요."
    keywords = factory.LazyFunction(
        lambda: [
            {"id": "free:분재", "side": "self", "start": 0, "end": 2},
            {"id": "kind", "side": "ideal", "start": 9, "end": 12},
        ]
    )
