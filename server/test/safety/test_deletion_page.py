import pytest

from test.support import create_client


@pytest.mark.parametrize(
    ("query", "accepted_language", "heading"),
    [
        ("", "ko-KR", "도란 탈퇴와 정보 삭제"),
        ("?language=en", "ko-KR", "Delete your Doran account"),
        ("?language=xx", "fr", "Delete your Doran account"),
    ],
)
def test_the_public_page_follows_the_language(query, accepted_language, heading):
    headers = {"Accept-Language": accepted_language}

    html = create_client().get(f"/account-deletion{query}", headers=headers).content.decode()

    assert f"<h1>{heading}</h1>" in html


def test_the_public_page_links_the_operators_address():
    html = create_client().get("/account-deletion").content.decode()

    assert "mailto:help@doran.example" in html
