"""Rewrites Pydantic's errors in the user's words. No message contains the input."""

from collections.abc import Mapping
from typing import Any

REQUIRED_MESSAGE = "This field is required."

_MESSAGES_BY_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": REQUIRED_MESSAGE,
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "Remove line breaks and control characters.",
    "string_unicode": "Remove the characters that are not valid text.",
    "too_short": "Add at least one item.",
    "too_long": "Use at most {max_length} entries.",
    "greater_than": "Must be more than {gt}.",
    "greater_than_equal": "Must be {ge} or more.",
    "less_than": "Must be less than {lt}.",
    "less_than_equal": "Must be {le} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimals.",
    "finite_number": "Enter a number.",
    "literal_error": "Choose {expected}.",
    "json_invalid": "The request is not valid JSON.",
    "value_error": "{error}",
}

_MESSAGES_BY_TYPE_PREFIX = {
    "bool": "Choose yes or no.",
    "datetime": "Enter a date and time with its time zone.",
    "timezone": "Enter a date and time with its time zone.",
    "date": "Enter a valid date.",
    "decimal": "Enter a number.",
    "int": "Enter a whole number.",
    "string": "Enter text.",
    "uuid": "Choose one from the list.",
}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Return the message for one item of `ValidationError.errors()`."""
    if error["type"] != "value_error" and error.get("input") in (None, ""):
        return REQUIRED_MESSAGE
    if template := _MESSAGES_BY_TYPE.get(error["type"]):
        return template.format_map(error.get("ctx", {}))
    return _MESSAGES_BY_TYPE_PREFIX.get(error["type"].split("_")[0], "This value is not valid.")
