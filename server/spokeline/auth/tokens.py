import hmac
from collections.abc import Mapping
from datetime import datetime, timedelta
from functools import lru_cache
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


@lru_cache(maxsize=1024)
def _verify_signature(secret_key: str, token_type: TokenType, token: str) -> Mapping[str, Any]:
    """The result depends only on the arguments. Expiry and revocation are checked on each use."""
    try:
        return jwt.decode(
            token,
            secret_key,
            [_ALGORITHM],
            audience=token_type,
            options={"verify_exp": False, "require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise NotAdminError from None


def decode_token(
    settings: Settings, token_type: TokenType, token: str, now: datetime
) -> Mapping[str, Any]:
    """Return the claims of a `token_type` token that this server signed and that is unexpired."""
    claims = _verify_signature(settings.secret_key.get_secret_value(), token_type, token)
    if claims["exp"] <= now.timestamp():
        raise TokenExpiredError
    return claims


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Return an HMAC of `parts`, which a copy of the database alone cannot brute-force."""
    secret_key = settings.secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), "\n".join(parts).encode(), "sha256").hex()
