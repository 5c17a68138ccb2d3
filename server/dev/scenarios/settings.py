"""The only settings that expose the scenario functions over HTTP."""

from dev.sandbox.settings import *  # noqa: F403

ROOT_URLCONF = "dev.scenarios.urls"
