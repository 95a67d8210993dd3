"""Bad values for an input: those at the edges of its own schema, and a sample of all others."""

import base64
import json
from decimal import Decimal

SAMPLE_SIZE = 4


class RawJson(str):
    """JSON text that `json.dumps` cannot produce. It is sent as it is."""


def _nest_lists(depth):
    return RawJson("[" * depth + "]" * depth)


def _encode_cursor(*values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


_UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"
_WRONG_TYPES = [None, True, 1.5, "text", [], [None], {}, {"a": {"b": 1}}]
_NUMBERS = [
    *(0, -1, 2**31, 2**63, -(2**63) - 1, 10**40, 1e308),
    *map(RawJson, ["NaN", "-Infinity", "1e999", "9" * 5000]),
    *("-0.01", "0.001", "NaN", "sNaN", "1e-999999999", "0e999999999", "１２", "1_0"),
]
_TEXTS = ["", " ", "\r\nBcc: a@example.com", "'; --", "%_\\", "%s {0} :name", "\u202e\uffff", "²"]
_DATES = ["0001-01-01", "9999-12-31", "1900-01-01", "2199-12-31"]
_TIMESTAMPS = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2199-12-31T23:59:59-23:59",
]
# Depths on both sides of the JSON parser's recursion limit.
_NESTED_LISTS = [_nest_lists(depth) for depth in (300, 900, 100_000)]
_ALL_VALUES = [
    *_WRONG_TYPES,
    *_NUMBERS,
    *_TEXTS,
    *_DATES,
    *_TIMESTAMPS,
    *_NESTED_LISTS,
    *("\x00", "\ud800", "2027-02-30", "2027-03-24T10:00:00", _UNKNOWN_ID),
]
_CURSORS = [
    "not base64",
    _encode_cursor(),
    _encode_cursor(_UNKNOWN_ID),
    _encode_cursor("\x00", _UNKNOWN_ID),
    _encode_cursor("0e999999999", _UNKNOWN_ID),
    _encode_cursor(_DATES[0], _UNKNOWN_ID),
    _encode_cursor(_TIMESTAMPS[1], _UNKNOWN_ID),
    _encode_cursor("\ud800", "", _UNKNOWN_ID),
    _encode_cursor(_DATES[2], 2**63 - 1, _UNKNOWN_ID),
]
_VALUES_BY_FORMAT = {"date": _DATES, "date-time": _TIMESTAMPS, "uuid": [_UNKNOWN_ID]}


def _list_edge_values(request_input, valid_value):
    schema = request_input.schema
    if request_input.keys[-1] == "cursor":
        return _CURSORS
    if "enum" in schema:
        return schema["enum"]
    if "format" in schema:
        return _VALUES_BY_FORMAT[schema["format"]]
    if "x-maximum" in schema:
        maximum = Decimal(schema["x-maximum"])
        return ["-0.01", "0", str(maximum), str(maximum + Decimal("0.01"))]
    match schema["type"]:
        case "integer":
            minimum, maximum = int(schema["minimum"]), int(schema["maximum"])
            return [minimum - 1, minimum, maximum, maximum + 1]
        case "array":
            return [[], (valid_value or ["text"]) * (schema["maxItems"] + 1)]
        case "string":
            length = schema.get("maxLength", 1000)
            return ["a\x00b", "a\ud800b", "😀" * length, "a" * (length + 1)]
        case "object":
            return [None, *_NESTED_LISTS, RawJson("{")]
    return [True, False]


def list_bad_values(request_input, valid_value, random):
    return _list_edge_values(request_input, valid_value) + random.sample(_ALL_VALUES, SAMPLE_SIZE)
