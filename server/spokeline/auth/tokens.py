import hmac
from datetime import datetime, timedelta
from typing import Any, Literal
from uuid import UUID

import jwt

from spokeline.config import Settings
from spokeline.core.errors import ApiError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=5)

_ALGORITHM = "HS256"

TokenType = Literal["access", "refresh"]


class NotAdminError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "not_admin", "Not an authorised administrator.")


class TokenExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "token_expired", "Your session has ended. Sign in again.")


def encode_token(
    settings: Settings, token_type: TokenType, session_id: UUID, expires_at: datetime, **claims: int
) -> str:
    payload = {"aud": token_type, "sid": str(session_id), "exp": expires_at, **claims}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), _ALGORITHM)


def decode_token(
    settings: Settings, token_type: TokenType, token: str, now: datetime
) -> dict[str, Any]:
    """Return the claims of a `token_type` token that this server signed and that is unexpired."""
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            [_ALGORITHM],
            audience=token_type,
            options={"verify_exp": False, "require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise NotAdminError from None
    if claims["exp"] <= now.timestamp():
        raise TokenExpiredError
    return claims


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Return an HMAC of `parts`, which a copy of the database alone cannot brute-force."""
    secret_key = settings.secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), "\n".join(parts).encode(), "sha256").hex()
