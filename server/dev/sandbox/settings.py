"""The dev settings with a database, Redis prefix and media directory that belong to one run."""

import os
import secrets
import tempfile
from pathlib import Path

# Child processes inherit the variable and so share the sandbox of their parent.
SANDBOX_NAME = os.environ.setdefault("SANDBOX_NAME", f"doran_sandbox_{secrets.token_hex(4)}")
os.environ["REDIS_KEY_PREFIX"] = SANDBOX_NAME
os.environ["MEDIA_ROOT"] = str(Path(tempfile.gettempdir()) / SANDBOX_NAME)

from dev.settings import *  # noqa: E402, F403

DATABASES["default"]["NAME"] = SANDBOX_NAME  # noqa: F405
DEBUG = False
