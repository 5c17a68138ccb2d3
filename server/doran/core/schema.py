"""Additions to the generated OpenAPI document."""

from typing import Any

STRING_MAP_SCHEMA = {"type": "object", "additionalProperties": {"type": "string"}}

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Stable identifier, such as `club_full`."},
        "message": {"type": "string", "description": "Technical English; not for display."},
        "fields": {**STRING_MAP_SCHEMA, "description": "The error code of each invalid field."},
        "details": STRING_MAP_SCHEMA,
    },
    "required": ["code", "message"],
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Declares the one error component as the default response of every operation."""
    result["components"]["schemas"]["ApiError"] = ERROR_SCHEMA
    result["components"]["responses"] = {
        "Failure": {
            "description": "The request was refused or failed.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
        }
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Failure"}
    return result
