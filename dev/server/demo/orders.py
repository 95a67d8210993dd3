from dataclasses import dataclass
from functools import partial
from uuid import UUID

from demo.billing import schedule_order_payments
from demo.dealers import OVER_LIMIT_CODES
from demo.inventory import reserve_stock
from demo.simulation import HISTORY_DAY_COUNT, DemoDealer, Simulation, StockItem
from spokeline.core.database import Transaction
from spokeline.models.orders import OrderStatus
from spokeline.orders.schemas import OrderCreate, OrderLineInput, OrderTransition
from spokeline.orders.service import create_order
from spokeline.orders.transitions import transition_order

_RECENT_DAY_COUNT = 60

# With the default payment term, these unpaid sales fill every ageing bucket.
_UNPAID_SALE_DAYS = {
    OVER_LIMIT_CODES[0]: (-44, -77, -103),
    OVER_LIMIT_CODES[1]: (-52, -68, -126),
    "MRL05": (-112, -171),
    "PIR06": (-83,),
}
# Bookings that stay pending: late, due today and upcoming.
_PENDING_BOOKING_DAYS = (-4, -1, 0, 0, 2, 5, 9, 16)
_PENDING_ORDER_DAYS = (-3, -2, -1, -1, 0, 0, 0)
_CONFIRMED_ORDER_DAYS = (-4, -2, -2, -1)

Lines = list[tuple[StockItem, int]]
Transitions = tuple[tuple[int, OrderStatus], ...]


@dataclass(frozen=True)
class OrderPlan:
    """`transitions` holds the day and status of each move. The default dealer is random."""

    transitions: Transitions = ()
    booking_day: int | None = None
    dealer: DemoDealer | None = None
    stays_unpaid: bool = False


def _choose_lines(simulation: Simulation, dealer: DemoDealer) -> Lines:
    random = simulation.random
    bikes = random.sample(dealer.bike_stock, random.choice((1, 1, 1, 2)))
    accessories = random.sample(dealer.accessory_stock, random.randint(0, 3))
    return [(item, random.choice((1, 1, 1, 2, 2, 3))) for item in bikes + accessories]


def _schedule_transition(
    simulation: Simulation, plan: OrderPlan, order_id: UUID, lines: Lines, index: int = 0
) -> None:
    if index == len(plan.transitions):
        return
    day, status = plan.transitions[index]

    async def apply_transition(transaction: Transaction) -> None:
        if status == "fulfilled":
            for item, qty in lines:
                await reserve_stock(simulation, transaction, item, qty)
            if not plan.stays_unpaid:
                schedule_order_payments(simulation, order_id)
        await transition_order(transaction, order_id, OrderTransition(status=status))
        _schedule_transition(simulation, plan, order_id, lines, index + 1)

    simulation.schedule_action(day, apply_transition)


async def _place_order(simulation: Simulation, plan: OrderPlan, transaction: Transaction) -> None:
    dealer = plan.dealer or simulation.choose_active_dealer()
    lines = _choose_lines(simulation, dealer)
    order = OrderCreate(
        dealer_id=dealer.id,
        customer_id=simulation.random.choice(dealer.customer_ids),
        type="order" if plan.booking_day is None else "booking",
        booking_date=None if plan.booking_day is None else simulation.get_date(plan.booking_day),
        lines=[OrderLineInput(product_id=item.product_id, qty=qty) for item, qty in lines],
    )
    _schedule_transition(simulation, plan, await create_order(transaction, order), lines)


def _schedule_order(simulation: Simulation, day: int, plan: OrderPlan) -> None:
    simulation.schedule_action(day, partial(_place_order, simulation, plan))


def _schedule_sale(simulation: Simulation, sale_day: int) -> None:
    random = simulation.random
    is_booking = random.random() < 0.15
    order_day = sale_day - (random.randint(5, 14) if is_booking else random.randint(0, 5))
    confirmation_day = min(sale_day, order_day + random.randint(0, 1))
    transitions: Transitions = ((confirmation_day, "confirmed"), (sale_day, "fulfilled"))
    _schedule_order(simulation, order_day, OrderPlan(transitions, sale_day if is_booking else None))


def schedule_orders(simulation: Simulation) -> None:
    random = simulation.random
    for day in range(-HISTORY_DAY_COUNT, -_RECENT_DAY_COUNT):
        if random.random() < 0.4:
            _schedule_sale(simulation, day)
    # Sales that fall after today leave confirmed orders and bookings open.
    for day in range(-_RECENT_DAY_COUNT, 8):
        for _ in range(random.randint(2, 4)):
            _schedule_sale(simulation, day)
    for index, day in enumerate(range(-3, -HISTORY_DAY_COUNT, -23)):
        booking_day = day + 7 if index % 3 == 1 else None
        _schedule_order(simulation, day - 2, OrderPlan(((day, "cancelled"),), booking_day))
    for code, days in _UNPAID_SALE_DAYS.items():
        for day in days:
            transitions: Transitions = ((day - 1, "confirmed"), (day, "fulfilled"))
            plan = OrderPlan(transitions, dealer=simulation.dealers[code], stays_unpaid=True)
            _schedule_order(simulation, day - 2, plan)
    for day in _PENDING_BOOKING_DAYS:
        _schedule_order(simulation, min(day, 0) - random.randint(1, 6), OrderPlan(booking_day=day))
    for day in _PENDING_ORDER_DAYS:
        _schedule_order(simulation, day, OrderPlan())
    for day in _CONFIRMED_ORDER_DAYS:
        _schedule_order(simulation, day - 1, OrderPlan(((day, "confirmed"),)))
