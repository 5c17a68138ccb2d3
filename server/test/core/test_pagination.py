import pytest

from doran.accounts.models import User
from doran.core.errors import InvalidInputError
from doran.core.pagination import get_page
from test.factories.accounts import UserFactory

pytestmark = pytest.mark.django_db


def read_all_pages(ordering, *, between_pages=lambda: None):
    rows, cursor = [], None
    while True:
        page = get_page(User.objects.all(), cursor=cursor, ordering=ordering, page_size=2)
        rows += page.results
        if not (cursor := page.next_cursor):
            return rows
        between_pages()


def test_ties_are_neither_skipped_nor_repeated():
    for birth_year in [1960, 1950, 1960, 1960, 1970]:
        UserFactory(birth_year=birth_year)

    assert read_all_pages(("birth_year", "-id")) == list(User.objects.order_by("birth_year", "-id"))


def test_rows_added_while_paging_do_not_shift_the_pages():
    expected_users = UserFactory.create_batch(5)[::-1]

    assert read_all_pages(("-created_at", "-id"), between_pages=UserFactory) == expected_users


def test_cursor_of_another_list_is_refused():
    UserFactory.create_batch(2)
    cursor = get_page(User.objects.all(), cursor=None, page_size=1).next_cursor

    with pytest.raises(InvalidInputError):
        get_page(User.objects.all(), cursor=cursor, ordering=("birth_year", "id"))
