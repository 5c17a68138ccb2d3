"""Schemathesis against the application in this process: no 5xx, and every response in schema.

`FUZZ_EXAMPLE_COUNT` and `FUZZ_SEED` make the run longer or different.
"""

import os
from collections.abc import Mapping, MutableMapping
from contextlib import contextmanager

import pytest
import schemathesis
from django.core import signals
from django.core.cache import cache
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from test.contract.access_table import ROWS
from test.contract.operations import OPENAPI, ROUTES
from test.contract.policies import OK
from test.contract.world import Caller

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "0"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EDGE_VALUES = [
    "\x00",
    "도\x00란",
    "\u1103\u1169\u1105\u1161\u11ab" * 2,  # decomposed Hangul
    "👨‍👩‍👧‍👦🇰🇷",
    "%_\\'\"",
    "가" * 5000,
    "NaN",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    2**63,
    -(10**400),
    1e308,
]
# JSON can carry these; a URL or a form cannot.
JSON_EDGE_VALUES = [*EDGE_VALUES, "\ud800", ["\x00"], [2**128], {}, None, True]

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
# One row an operation: the first that some member can send successfully.
ROWS_BY_OPERATION_ID = {row.operation_id: row for row in reversed(ROWS)} | {
    row.operation_id: row for row in reversed(ROWS) if OK in row.policy.values()
}
ALL_ROWS = sorted(ROWS_BY_OPERATION_ID.values(), key=str)
INPUT_ROWS = [row for row in ALL_ROWS if row.body or row.query]


def get_operation(row):
    method, path = ROUTES[row.operation_id]
    return SCHEMA[path][method]


def list_field_names(row):
    """Returns the declared fields of the body, or else of the query."""
    method, path = ROUTES[row.operation_id]
    definition = OPENAPI["paths"][path][method]
    if not row.body:
        return [item["name"] for item in definition["parameters"] if item["in"] == "query"]
    (content,) = definition["requestBody"]["content"].values()
    component_name = content["schema"]["$ref"].rpartition("/")[2]
    return list(OPENAPI["components"]["schemas"][component_name]["properties"])


def choose_caller(row):
    return next((caller for caller in reversed(Caller) if row.policy[caller] == OK), Caller.HOST)


def build_valid_case(row, world):
    operation = get_operation(row)
    path_values = row.build_path_parameters(world)
    request_input = row.build_input(world, choose_caller(row))
    options = {name: dict(part) for name, part in request_input.items() if part}
    if file := options.get("body", {}).get("file"):
        options["body"]["file"] = file.read()
    path_parameters = {
        parameter.name: path_values[parameter.name] for parameter in operation.path_parameters
    }
    return operation.Case(path_parameters=path_parameters, **options)


@contextmanager
def roll_back():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


@pytest.fixture
def send_case(world):
    """Returns a function that sends a case, checks its response and undoes its writes."""
    application = get_wsgi_application()

    def send_and_check(case, row):
        cache.clear()
        headers = {"Authorization": f"Bearer {world.tokens[choose_caller(row)].access_token}"}
        with roll_back():
            response = case.call(app=application, headers=headers)
            connection.check_constraints()
        case.validate_response(response, checks=CHECKS)
        return response

    # As in Django's test client, a request must not close the connection of the test.
    request_signals = (signals.request_started, signals.request_finished)
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield send_and_check
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.mark.parametrize("row", ALL_ROWS, ids=str)
def test_a_valid_request(world, send_case, row):
    response = send_case(build_valid_case(row, world), row)

    assert (response.status_code < 400) == (OK in row.policy.values())


@pytest.mark.parametrize("row", INPUT_ROWS, ids=str)
def test_edge_values_in_each_field(world, send_case, row):
    valid_case = build_valid_case(row, world)
    is_json = valid_case.media_type == "application/json"
    fields = valid_case.body if row.body else valid_case.query
    valid_fields = dict(fields)
    for name in list_field_names(row):
        for value in JSON_EDGE_VALUES if is_json else map(str, EDGE_VALUES):
            fields.clear()
            fields.update(valid_fields | {name: value})
            send_case(valid_case, row)


@pytest.mark.parametrize("row", ALL_ROWS, ids=str)
def test_generated_requests(world, send_case, row):
    operation = get_operation(row)
    valid_case = build_valid_case(row, world)
    cases = strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in GenerationMode
    )

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, random=strategies.randoms())
    def send_generated_case(case, random):
        insert_valid_values(case, valid_case, random)
        send_case(case, row)

    send_generated_case()


def insert_valid_values(case, valid_case, random):
    """Generated ids match no row, so most of them are replaced to get a request past its 404."""
    for part_name, probability in (("path_parameters", 0.9), ("query", 0.5), ("body", 0.5)):
        part, valid_part = getattr(case, part_name), getattr(valid_case, part_name)
        if isinstance(part, MutableMapping) and isinstance(valid_part, Mapping):
            for name, value in valid_part.items():
                if random.random() < probability:
                    part[name] = value
