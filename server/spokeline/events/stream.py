"""Sends changed topics to one WebSocket for as long as its token belongs to an active admin."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from spokeline.auth.access import authenticate_admin
from spokeline.auth.accounts import ACCESS_TOPIC
from spokeline.auth.schemas import Secret
from spokeline.auth.tokens import NotAdminError, TokenExpiredError, decode_token
from spokeline.core.database import DATABASE_UNAVAILABLE_ERRORS, Database
from spokeline.core.schemas import Schema
from spokeline.events.listener import RECONNECT_DELAY_SECONDS, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 5.0
# Commits within this interval share one message.
MIN_MESSAGE_INTERVAL_SECONDS = 0.1


class TokenMessage(Schema):
    access_token: Secret


class TopicStream:
    def __init__(self, websocket: WebSocket, database: Database) -> None:
        self._websocket = websocket
        self._database = database
        self._access_token = ""

    async def receive_first_token(self) -> None:
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
                await self._receive_token()
        except TimeoutError:
            # Not NotAdminError, which would sign out an admin on a slow network.
            raise TokenExpiredError from None

    async def receive_renewed_tokens(self, subscription: Subscription) -> None:
        while True:
            await self._receive_token()
            subscription.add_topics([ACCESS_TOPIC])

    async def send_topics(self, subscription: Subscription) -> None:
        await self._check_access()
        await self._websocket.send_json({"topics": []})
        while True:
            try:
                async with asyncio.timeout(self._get_remaining_seconds()):
                    topics = await subscription.wait_for_topics()
            except TimeoutError:
                continue
            if ACCESS_TOPIC in topics:
                topics.remove(ACCESS_TOPIC)
                await self._check_access()
            if topics:
                await self._websocket.send_json({"topics": sorted(topics)})
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)

    async def _receive_token(self) -> None:
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        try:
            token_message = TokenMessage.model_validate_json(message.get("text") or "")
        except ValidationError:
            raise NotAdminError from None
        self._access_token = token_message.access_token

    def _get_remaining_seconds(self) -> float:
        """Return the time until the token expires. Raise if it is expired or invalid."""
        now = self._database.clock()
        claims = decode_token(self._database.settings, "access", self._access_token, now)
        return float(claims["exp"] - now.timestamp())

    async def _check_access(self) -> None:
        """Retry while the database is unavailable, until the token expires."""
        while self._get_remaining_seconds():
            try:
                async with self._database.begin() as transaction:
                    await authenticate_admin(transaction, self._access_token)
                return
            except DATABASE_UNAVAILABLE_ERRORS:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
