import pytest
from pydantic import ValidationError

from spokeline.config import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "mysql://127.0.0.1/spokeline"),
        ("database_url", "postgresql://127.0.0.1:port/spokeline"),
        ("secret_key", "a" * 31),
        ("business_time_zone", "Mars/Olympus"),
        ("business_time_zone", "America"),
        ("business_currency", "DOLLAR"),
        ("smtp_password", "password without a username"),
        ("mail_from", "spokeline"),
        ("mail_from", "spokeline@example.com\nBcc: other@example.com"),
        ("trusted_proxies", "127.0.0.1,10.0.0/8"),
    ],
)
def test_invalid_value_is_reported_under_its_name(settings, name, value):
    with pytest.raises(ValidationError) as error:
        Settings(**vars(settings) | {name: value})

    assert [item["loc"] for item in error.value.errors()] == [(name,)]
