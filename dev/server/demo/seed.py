"""Builds the demo network through the server's services, dated relative to `now`."""

from datetime import datetime
from zoneinfo import ZoneInfo

from demo.billing import schedule_manual_invoices
from demo.catalog import create_catalog
from demo.customers import create_customers
from demo.dealers import create_dealers, fit_targets_and_limits, schedule_suspensions
from demo.inventory import create_opening_stock, schedule_stock_reductions
from demo.notifications import schedule_notifications
from demo.orders import schedule_orders
from demo.simulation import SETUP_DAY, Simulation
from spokeline.core.database import Actor, Database

# The edits of targets and limits are backdated to this day, to keep them out of recent activity.
_TARGET_REVIEW_DAY = -62


async def seed_demo_network(
    database: Database, *, admin: Actor, time_zone: ZoneInfo, now: datetime
) -> None:
    simulation = Simulation(database, admin, time_zone, now)
    async with database.begin(actor=admin, now=simulation.get_time(SETUP_DAY, 0)) as transaction:
        await create_dealers(simulation, transaction)
        bike_ids, accessory_ids = await create_catalog(transaction)
        await create_opening_stock(simulation, transaction, bike_ids, accessory_ids)
        await create_customers(simulation, transaction)

    schedule_orders(simulation)
    schedule_suspensions(simulation)
    schedule_stock_reductions(simulation)
    schedule_manual_invoices(simulation)
    schedule_notifications(simulation)
    await simulation.run_actions()

    review_time = simulation.get_time(_TARGET_REVIEW_DAY, 0)
    async with database.begin(actor=admin, now=review_time) as transaction:
        await fit_targets_and_limits(simulation, transaction)
