"""Configuration from environment variables. Each command loads only the class that it needs."""

from contextlib import suppress
from email.utils import parseaddr
from ipaddress import ip_network
from typing import Annotated, Literal
from zoneinfo import ZoneInfo, available_timezones

from babel.numbers import get_currency_precision, is_currency
from pydantic import Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(repr=False)]

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(database_url).drivername in ("postgresql", "postgres"):
                return database_url
        raise ValueError("expected the form postgresql://user:password@host:port/database")


class Settings(DatabaseSettings):
    secret_key: SecretStr
    business_time_zone: ZoneInfo
    business_currency: str
    payment_term_days: Annotated[int, Field(ge=0, le=3650)] = 30
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str
    trusted_proxies: str = "127.0.0.1,::1"

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(
                f"expected at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate them with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("business_time_zone", mode="before")
    @classmethod
    def validate_time_zone(cls, time_zone: object) -> object:
        # ZoneInfo raises IsADirectoryError for a region such as "America".
        if str(time_zone) not in available_timezones():
            raise ValueError(f"{time_zone} is not an IANA time zone such as Europe/London")
        return time_zone

    @field_validator("business_currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"{currency} is not an ISO 4217 currency code")
        if get_currency_precision(currency) > 2:
            raise ValueError(f"{currency} has more than 2 decimals; amounts are stored with 2")
        return currency

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_password(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if bool(password) != bool(info.data.get("smtp_username")):
            raise ValueError("set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return password

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, sender: str) -> str:
        if not sender.isprintable() or "@" not in parseaddr(sender)[1]:
            raise ValueError("expected the form name@example.com or Name <name@example.com>")
        return sender

    @field_validator("trusted_proxies")
    @classmethod
    def validate_trusted_proxies(cls, proxies: str) -> str:
        # uvicorn would accept a mistyped network and never match it.
        for network in proxies.split(","):
            ip_network(network.strip())
        return proxies
