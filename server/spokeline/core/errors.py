"""Typed errors that services raise. core/problems.py turns them into responses."""

from typing import Any


class ApiError(Exception):
    """`detail` is shown to the user. `extensions` are added to the problem document."""

    def __init__(
        self,
        status: int,
        code: str,
        detail: str,
        *,
        field_messages: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
        extensions: dict[str, Any] | None = None,
    ) -> None:
        super().__init__(detail)
        self.status = status
        self.code = code
        self.detail = detail
        self.field_messages = field_messages or {}
        self.headers = headers or {}
        self.extensions = extensions or {}


class FieldError(ApiError):
    """`field_messages` maps dotted camelCase paths (`lines.1.qty`) to messages for the user."""

    def __init__(self, field_messages: dict[str, str], *, code: str = "validation_failed") -> None:
        detail = next(iter(field_messages.values()))
        super().__init__(422, code, detail, field_messages=field_messages)


class RuleError(ApiError):
    """A business rule refuses the request, and no single field is at fault."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(422, code, detail)


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "This record could not be found.")


class EditConflictError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "edit_conflict", "Someone else changed this record.")
