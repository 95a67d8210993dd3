"""Runs actions in chronological order, each with its own past time as `transaction.now`."""

import heapq
import itertools
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field, replace
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from spokeline.core.clock import get_day_start
from spokeline.core.database import Actor, Database, Transaction

HISTORY_DAY_COUNT = 396
# The day offset on which dealers, products and stock are created.
SETUP_DAY = -HISTORY_DAY_COUNT - 10

_RANDOM_SEED = 7
_CLOSING_TIME = time(17, 30)
_BUSINESS_DAY_LENGTH = timedelta(hours=8)

Action = Callable[[Transaction], Awaitable[object]]


@dataclass
class StockItem:
    id: UUID
    product_id: UUID
    qty_on_hand: int
    reorder_level: int


@dataclass
class DemoDealer:
    id: UUID
    code: str
    city: str
    sales_weight: int
    active: bool = True
    customer_ids: list[UUID] = field(default_factory=list)
    bike_stock: list[StockItem] = field(default_factory=list)
    accessory_stock: list[StockItem] = field(default_factory=list)


class Simulation:
    """A `day` is an offset from today: 0 is today and -1 is yesterday."""

    def __init__(
        self, database: Database, admin: Actor, time_zone: ZoneInfo, now: datetime
    ) -> None:
        self.database = database
        self.admin = admin
        self.time_zone = time_zone
        self.now = now
        self.random = Random(_RANDOM_SEED)
        self.dealers: dict[str, DemoDealer] = {}
        self.current_day = SETUP_DAY
        self._day_fraction = 0.0
        self._sequence = itertools.count()
        self._queue: list[tuple[int, float, int, Action]] = []

    def get_date(self, day: int) -> date:
        return self.now.astimezone(self.time_zone).date() + timedelta(days=day)

    def get_time(self, day: int, day_fraction: float) -> datetime:
        """Return a time in the business hours of `day`. Today's hours are capped at `now`."""
        end_time = datetime.combine(self.get_date(day), _CLOSING_TIME, self.time_zone)
        if day == 0:
            end_time = min(end_time, self.now)
        day_start = get_day_start(self.get_date(day), self.time_zone)
        start_time = max(day_start, end_time - _BUSINESS_DAY_LENGTH)
        return start_time + (end_time - start_time) * day_fraction

    def choose_active_dealer(self) -> DemoDealer:
        dealers = [dealer for dealer in self.dealers.values() if dealer.active]
        return self.random.choices(dealers, [dealer.sales_weight for dealer in dealers])[0]

    def schedule_action(self, day: int, action: Action) -> None:
        """Queue `action` after the running one. A future action is dropped, so its work is open."""
        if day <= 0:
            minimum_fraction = self._day_fraction if day == self.current_day else 0
            day_fraction = self.random.uniform(minimum_fraction, 1)
            heapq.heappush(self._queue, (day, day_fraction, next(self._sequence), action))

    async def run_actions(self) -> None:
        # One database transaction, because a commit for each action adds three round trips.
        async with self.database.begin(actor=self.admin, now=self.now) as transaction:
            while self._queue:
                self.current_day, self._day_fraction, _, action = heapq.heappop(self._queue)
                now = self.get_time(self.current_day, self._day_fraction)
                await action(replace(transaction, now=now))
