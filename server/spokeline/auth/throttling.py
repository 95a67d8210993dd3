"""Limits attempts per client address, and per pair of account and address.

Nothing is counted per account alone, so failures at one address lock out no other address.
"""

import asyncio
import ipaddress
import math
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy import bindparam, delete, select, text

from spokeline.auth.tokens import compute_keyed_hash
from spokeline.config import Settings
from spokeline.core.database import Transaction
from spokeline.core.errors import ApiError
from spokeline.models.auth import AuthThrottle

Action = Literal["login", "forgot", "reset"]

# The number of attempts after which delays begin.
PAIR_ATTEMPT_LIMITS: dict[Action, int] = {"login": 5, "forgot": 5, "reset": 10}
ADDRESS_ATTEMPT_LIMIT = 20
INITIAL_DELAY = timedelta(seconds=15)
MAX_DELAY = timedelta(minutes=15)
COUNTER_LIFETIME = timedelta(hours=1)

MAX_CONCURRENT_ATTEMPTS = 2
QUEUE_TIMEOUT_SECONDS = 8

_SELECT_COUNTERS = select(AuthThrottle).where(
    AuthThrottle.key.in_([bindparam("address_key"), bindparam("pair_key")])
)
_INCREMENT_COUNTERS = text("""
    INSERT INTO auth_throttles AS stored (key, attempt_count, attempted_at)
    VALUES (:address_key, 1, :now), (:pair_key, 1, :now)
    ON CONFLICT (key) DO UPDATE
    SET attempted_at = excluded.attempted_at,
        attempt_count = CASE WHEN stored.attempted_at > :cutoff THEN stored.attempt_count + 1
                             ELSE 1 END
""")
_DELETE_PAIR_COUNTER = delete(AuthThrottle).where(AuthThrottle.key == bindparam("pair_key"))


class RateLimitedError(ApiError):
    def __init__(self, delay_seconds: int) -> None:
        minutes = math.ceil(delay_seconds / 60)
        duration = f"{minutes} minutes" if minutes > 1 else "a minute"
        super().__init__(
            429,
            "rate_limited",
            f"Too many attempts. Try again in {duration}.",
            headers={"Retry-After": str(delay_seconds)},
        )


def _calculate_delay(attempt_count: int, attempt_limit: int) -> timedelta:
    exponent = min(attempt_count - attempt_limit, 16)
    return min(INITIAL_DELAY * (1 << exponent), MAX_DELAY)


@dataclass(frozen=True)
class Throttle:
    action: Action
    client_address: str
    email: str

    def _build_keys(self, settings: Settings) -> dict[str, str]:
        parts = (self.action, self.client_address)
        return {
            "address_key": compute_keyed_hash(settings, *parts),
            "pair_key": compute_keyed_hash(settings, *parts, self.email.casefold()),
        }

    async def check_limits(self, transaction: Transaction) -> None:
        """Raise RateLimitedError until the delay after the last recorded attempt has elapsed."""
        keys = self._build_keys(transaction.settings)
        limits = {
            keys["address_key"]: ADDRESS_ATTEMPT_LIMIT,
            keys["pair_key"]: PAIR_ATTEMPT_LIMITS[self.action],
        }
        retry_times = [
            counter.attempted_at + _calculate_delay(counter.attempt_count, limits[counter.key])
            for counter in await transaction.fetch_rows(_SELECT_COUNTERS, keys)
            if counter.attempt_count >= limits[counter.key]
        ]
        delay = max(retry_times, default=transaction.now) - transaction.now
        if delay > timedelta():
            raise RateLimitedError(math.ceil(delay.total_seconds()))

    async def record_attempt(self, transaction: Transaction) -> None:
        times = {"now": transaction.now, "cutoff": transaction.now - COUNTER_LIFETIME}
        keys = self._build_keys(transaction.settings)
        await transaction.execute(_INCREMENT_COUNTERS, keys | times)

    async def clear_attempts(self, transaction: Transaction) -> None:
        """Keep the address's counter, which any valid login could otherwise reset."""
        await transaction.execute(_DELETE_PAIR_COUNTER, self._build_keys(transaction.settings))


def normalize_address(host: str) -> str:
    """Return `host`, or its /64 network for IPv6, because one subscriber owns a whole /64."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


async def _admit_client(request: Request) -> AsyncIterator[str]:
    semaphore: asyncio.Semaphore = request.app.state.attempt_semaphore
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise RateLimitedError(QUEUE_TIMEOUT_SECONDS) from None
    try:
        yield normalize_address(request.client.host if request.client else "")
    finally:
        semaphore.release()


# The client's address, once fewer than MAX_CONCURRENT_ATTEMPTS attempts run in this worker. That
# bounds the threads and connections that a flood takes, and the attempts that overshoot a limit.
AdmittedAddress = Annotated[str, Depends(_admit_client, scope="function")]
