from doran.uploads.serializers import AudioSerializer
from test.factories.voice import VoiceProfileFactory
from test.safety.support import upload_audio
from test.support import create_client


def test_the_voice_url_stops_working(client, member, commit):
    profile = VoiceProfileFactory(user=member, audio=upload_audio(member))
    url = AudioSerializer(profile.audio).data["url"]
    assert create_client().get(url).status_code == 200

    with commit():
        client.delete("/me")

    assert create_client().get(url).status_code == 404
