"""Receives the topics of all workers' commits on one LISTEN connection, and fans them out."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg
import structlog

from spokeline.auth.accounts import ACCESS_TOPIC
from spokeline.core.database import CHANGE_CHANNEL
from spokeline.models import metadata

logger = structlog.get_logger()

ALL_TOPICS = frozenset(
    table.info["topic"] for table in metadata.tables.values() if "topic" in table.info
)
RECONNECT_DELAY_SECONDS = 0.5


class Subscription:
    """Pending topics are a set, so a slow client neither blocks the listener nor grows a queue."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[str]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self) -> set[str]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Enter once the first connection attempt has succeeded or failed."""
        attempted = asyncio.Event()
        task = asyncio.create_task(self._keep_connection(attempted))
        try:
            await attempted.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    def _publish_topics(self, topics: Iterable[str]) -> None:
        for subscription in self._subscriptions:
            subscription.add_topics(topics)

    async def _keep_connection(self, attempted: asyncio.Event) -> None:
        while True:
            try:
                await self._receive_notifications(attempted)
            except psycopg.Error as error:
                logger.warning("change_listener_disconnected", error_type=type(error).__name__)
            attempted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self, attempted: asyncio.Event) -> None:
        # The connection never sends, so only TCP keepalives detect a host that has vanished.
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=3,
            keepalives_idle=10,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            attempted.set()
            # Any commit may have been missed while there was no connection.
            self._publish_topics(ALL_TOPICS | {ACCESS_TOPIC})
            async for notification in connection.notifies():
                self._publish_topics(notification.payload.split(","))
