"""Refusals that a client can act on. Each has a stable `code` that the app maps to text."""

from uuid import UUID


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, *, details: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class InvalidInputError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The one answer for an object that is missing and for one that the viewer may not see."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    status_code = 409


class IdConflictError(ConflictError):
    """A client-generated id that is not that of the caller's own earlier attempt."""

    def __init__(self, resource_name: str, row_id: UUID) -> None:
        super().__init__("id_conflict", f"{resource_name} id {row_id} is already in use")


class TooLargeError(ApiError):
    status_code = 413


class LimitReachedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
