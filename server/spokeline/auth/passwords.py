import asyncio
import secrets

import bcrypt

BCRYPT_ROUNDS = 12

# Without the characters that are easily confused: i, l, o, 0 and 1.
_READABLE_CHARACTERS = "abcdefghjkmnpqrstuvwxyz23456789"


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_ROUNDS)
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), salt)).decode()


def generate_readable_secret() -> str:
    """Return 59 random bits in the form `k7mq-x4td-9wre`."""
    groups = ("".join(secrets.choice(_READABLE_CHARACTERS) for _ in range(4)) for _ in range(3))
    return "-".join(groups)
