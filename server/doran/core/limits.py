"""Input limits, read from the file that the app's forms also use."""

import json
from pathlib import Path

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "data"

LIMITS: dict[str, dict[str, int]] = json.loads((DATA_DIRECTORY / "limits.json").read_bytes())
