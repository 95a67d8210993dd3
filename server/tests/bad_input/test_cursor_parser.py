import base64
import json
from contextlib import suppress
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from spokeline.core.errors import FieldError
from spokeline.core.pagination import decode_cursor, encode_cursor

SETTINGS = settings(derandomize=True, deadline=None, database=None, max_examples=300)
VALUES_BY_TYPE = {
    str: st.text(st.characters(codec="utf-8", exclude_characters="\x00")),
    int: st.integers(-(2**63), 2**63 - 1),
    Decimal: st.decimals(-(10**20), 10**20, places=2),
    date: st.dates(date(1900, 1, 1), date(2199, 12, 31)),
    datetime: st.datetimes(
        datetime(1900, 1, 1),  # noqa: DTZ001
        datetime(2199, 12, 31),  # noqa: DTZ001
        timezones=st.just(UTC),
    ),
    UUID: st.uuids(),
}
KEY_TYPES = st.lists(st.sampled_from(list(VALUES_BY_TYPE)), min_size=1, max_size=2).map(tuple)
JSON_VALUES = st.recursive(
    st.none()
    | st.integers()
    | st.floats()
    | st.text(st.characters())
    | st.one_of(st.dates(), st.datetimes(), st.decimals(), st.uuids()).map(str),
    st.lists,
    max_leaves=3,
)
PAYLOADS = st.binary() | st.lists(JSON_VALUES, max_size=2).map(json.dumps).map(str.encode)
CURSORS = st.text() | PAYLOADS.map(base64.urlsafe_b64encode).map(bytes.decode)


@SETTINGS
@given(cursor=CURSORS, key_types=KEY_TYPES)
def test_any_cursor_decodes_to_the_key_types_or_is_a_field_error(cursor, key_types):
    with suppress(FieldError):
        assert tuple(map(type, decode_cursor(cursor, key_types))) == key_types


@SETTINGS
@given(data=st.data(), key_types=KEY_TYPES)
def test_encoded_cursor_decodes_to_the_same_values(data, key_types):
    values = tuple(data.draw(VALUES_BY_TYPE[key_type]) for key_type in key_types)

    assert decode_cursor(encode_cursor(values), key_types) == values
