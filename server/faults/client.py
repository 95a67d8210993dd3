"""An API client that repeats a request, with the same Idempotency-Key, until it has a result."""

import asyncio
import random
from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import aiohttp

Json = dict[str, Any]

_MAX_RETRY_DELAY_SECONDS = 0.5


class UnexpectedResponseError(Exception):
    pass


@dataclass(frozen=True)
class Response:
    status: int
    body: Json


class RetryingClient:
    def __init__(self, session: aiohttp.ClientSession) -> None:
        self.session = session
        self.tokens: Json = {"accessToken": ""}
        self.retry_counts: Counter[str] = Counter()
        # By key, for retried requests only. A key that was stored earlier proves a replay.
        self.last_attempt_times: dict[str, datetime] = {}

    async def send_once(
        self, method: str, path: str, body: Json | None = None, key: str = ""
    ) -> Response:
        headers = {"Authorization": f"Bearer {self.tokens['accessToken']}", "Idempotency-Key": key}
        async with self.session.request(method, path, json=body, headers=headers) as response:
            return Response(response.status, await response.json())

    async def send_with_retries(self, method: str, path: str, body: Json | None = None) -> Response:
        key = str(uuid4())
        while True:
            try:
                response = await self.send_once(method, path, body, key)
            except (aiohttp.ClientConnectionError, aiohttp.ClientPayloadError):
                self.retry_counts["connection lost"] += 1
            except TimeoutError:
                self.retry_counts["timeout"] += 1
            else:
                if response.status != 503:
                    return response
                self.retry_counts["503"] += 1
            await asyncio.sleep(random.uniform(0, _MAX_RETRY_DELAY_SECONDS))
            self.last_attempt_times[key] = datetime.now(UTC)

    async def fetch_json(self, method: str, path: str, body: Json | None = None) -> Json:
        response = await self.send_with_retries(method, path, body)
        if response.status >= 300:
            raise UnexpectedResponseError(f"{method} {path}: {response}")
        return response.body

    async def sign_in(self, email: str, password: str) -> None:
        body = {"email": email, "password": password}
        self.tokens = await self.fetch_json("POST", "/auth/login", body)

    async def refresh_tokens_periodically(self) -> None:
        while True:
            await asyncio.sleep(self.tokens["expiresIn"] / 5)
            body = {"refreshToken": self.tokens["refreshToken"]}
            self.tokens = await self.fetch_json("POST", "/auth/refresh", body)
