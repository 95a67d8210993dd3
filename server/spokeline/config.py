"""Configuration from environment variables. Each command loads only the class that it needs."""

from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from babel.numbers import get_currency_precision, is_currency
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    business_time_zone: ZoneInfo
    business_currency: str
    payment_term_days: Annotated[int, Field(ge=0, le=3650)] = 30
    smtp_host: str
    smtp_port: int | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str
    trusted_proxies: str = "127.0.0.1,::1"

    @field_validator("business_currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"{currency} is not an ISO 4217 currency code")
        if get_currency_precision(currency) > 2:
            raise ValueError(f"{currency} has more than 2 decimals; amounts are stored with 2")
        return currency
