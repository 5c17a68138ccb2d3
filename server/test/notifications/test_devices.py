from doran.notifications.models import DeviceToken
from test.factories.accounts import UserFactory
from test.support import create_client

DEVICE = {"token": "installation-1", "platform": "android"}


def test_a_device_token_belongs_to_the_last_account_that_registered_it(client):
    next_member = UserFactory()
    client.post("/devices", DEVICE)

    create_client(next_member).post("/devices", DEVICE)

    assert DeviceToken.objects.get().session.user == next_member


def test_a_new_token_replaces_the_previous_one_of_its_session(client):
    client.post("/devices", DEVICE)

    client.post("/devices", {**DEVICE, "token": "installation-2"})

    assert DeviceToken.objects.get().token == "installation-2"


def test_sign_out_deletes_the_device_token(client):
    assert client.post("/devices", DEVICE).status_code == 204

    client.post("/auth/sign-out")

    assert not DeviceToken.objects.exists()
