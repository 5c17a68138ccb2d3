import io
import json

import pytest
from django.core.management import CommandError, call_command


def run_command(monkeypatch, text):
    monkeypatch.setattr("sys.stdin", io.StringIO(text))
    output = io.StringIO()
    call_command("extract_keywords", stdout=output)
    return [json.loads(line) for line in output.getvalue().splitlines()]


def test_each_input_line_gives_one_output_line(monkeypatch):
    records = [
        {"id": "a", "language": "ko", "transcript": "산에 다녀요. 다정한 분이 좋아요."},
        {"id": 2, "language": "en", "transcript": ""},
    ]

    results = run_command(monkeypatch, "\n\n".join(map(json.dumps, records)))

    assert results == [
        {"id": "a", "self_keywords": ["hiking"], "ideal_keywords": ["kind"]},
        {"id": 2, "self_keywords": [], "ideal_keywords": []},
    ]


@pytest.mark.parametrize(
    "line",
    [
        "not json",
        "[]",
        '{"id": 1, "language": "en"}',
        '{"id": 1, "language": "en", "transcript": null}',
        '{"id": 1, "language": "fr", "transcript": ""}',
    ],
)
def test_invalid_line_is_reported_by_number(monkeypatch, line):
    with pytest.raises(CommandError, match="Line 2: "):
        run_command(monkeypatch, f"\n{line}\n")
