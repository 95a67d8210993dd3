import asyncio
import secrets

import bcrypt

BCRYPT_ROUNDS = 12
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_BYTES = 72

# Without the characters that are easily confused: i, l, o, 0 and 1.
_READABLE_CHARACTERS = "abcdefghjkmnpqrstuvwxyz23456789"


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"Use at most {MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji."
        )
    return password


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_ROUNDS)
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Cost one bcrypt run even if `password_hash` is None, so timing reveals no account."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())


def generate_readable_secret() -> str:
    """Return 59 random bits in the form `k7mq-x4td-9wre`."""
    groups = ("".join(secrets.choice(_READABLE_CHARACTERS) for _ in range(4)) for _ in range(3))
    return "-".join(groups)
