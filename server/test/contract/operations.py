"""Builds and sends a request for an operation of openapi.yaml."""

from collections.abc import Callable
from dataclasses import dataclass, field
from urllib.parse import urlencode

import yaml
from django.conf import settings

from test.contract.policies import OK
from test.contract.world import Caller
from test.support import create_client

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"
OPENAPI = yaml.load(OPENAPI_PATH.read_bytes(), yaml.CSafeLoader)
ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Row:
    """A valid request, and what each caller gets for it.

    `body` and `query` are dictionaries, or functions of `(world, caller)` that return one.
    `path_ids` maps a path parameter to the key of `World.ids` that replaces its default.
    """

    operation_id: str
    policy: dict[Caller, str]
    body: dict | Callable | None = None
    query: dict | Callable | None = None
    path_ids: dict[str, str] = field(default_factory=dict)
    label: str = ""

    def __str__(self):
        return f"{self.operation_id}-{self.label}" if self.label else self.operation_id

    @property
    def method(self):
        return ROUTES[self.operation_id][0]

    def build_path_parameters(self, world):
        replacements = {name: world.ids[key] for name, key in self.path_ids.items()}
        return {**world.ids, "variant": "photo.jpg", **replacements}

    def build_input(self, world, caller):
        parts = {"body": self.body, "query": self.query}
        return {
            name: part(world, caller) if callable(part) else part for name, part in parts.items()
        }


def send_request(row, world, caller):
    request_input = row.build_input(world, caller)
    path = ROUTES[row.operation_id][1].format(**row.build_path_parameters(world))
    client = create_client()
    if caller in world.tokens:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {world.tokens[caller].access_token}")
    url = f"{path}?{urlencode(request_input['query'] or {})}"
    if row.method == "get":
        return client.get(url)
    body_format = "multipart" if row.operation_id == "uploadMedia" else "json"
    return getattr(client, row.method)(url, request_input["body"], format=body_format)


def get_outcome(response):
    return OK if response.status_code < 400 else response.json()["code"]
