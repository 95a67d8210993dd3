from email_validator import EmailNotValidError, validate_email
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from spokeline.core.schemas import Email

EMAIL_ADAPTER = TypeAdapter(Email)
LOCAL_PARTS = st.lists(
    st.sampled_from(["a", "B", "7", ".", "_", "+", "-", "é", "Sales", "x" * 32]), max_size=4
).map("".join)
LABELS = st.sampled_from(["a", "Shop", "1", "a-b", "ab--c", "-a", "xn--p1ai", "", "ö", "x" * 64])
TOP_LEVEL_LABELS = st.sampled_from(["com", "UK", "c", "test", "Local", "contest", "c1"])


@settings(derandomize=True, database=None, deadline=None, max_examples=1000)
@given(LOCAL_PARTS, st.lists(LABELS, max_size=2), TOP_LEVEL_LABELS)
def test_email_type_agrees_with_email_validator(local_part, labels, top_level_label):
    address = f"{local_part}@{'.'.join([*labels, top_level_label])}"
    try:
        expected = validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError:
        expected = None

    try:
        actual = EMAIL_ADAPTER.validate_python(address)
    except ValidationError:
        actual = None

    assert actual == expected
