from doran.accounts.consents import CONSENT_VERSION


def test_consents_to_an_earlier_version_do_not_count(client, member):
    member.consents.update(version="2026-01-01")

    assert client.get("/me").json()["consents"] == []


def test_a_renewed_consent_keeps_the_earlier_record(client, member):
    member.consents.update(version="2026-01-01")

    client.post("/me/consents", {"kinds": ["terms"]})

    versions = member.consents.filter(kind="terms").values_list("version", flat=True)
    assert set(versions) == {"2026-01-01", CONSENT_VERSION}
