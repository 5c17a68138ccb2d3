import pytest
from django.urls import Resolver404, resolve


def test_release_urls_expose_no_scenario():
    with pytest.raises(Resolver404):
        resolve("/scenarios/base.reset_state", urlconf="config.urls")
