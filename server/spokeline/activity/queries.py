from sqlalchemy import select

from spokeline.activity.schemas import ActivityListParameters, ActivityResponse
from spokeline.core.clock import get_day_end, get_day_start
from spokeline.core.database import Transaction
from spokeline.core.pagination import Page, SortOrder, fetch_page
from spokeline.models.accounts import Admin
from spokeline.models.activity import ActivityEvent
from spokeline.models.dealers import Dealer

SELECT_ACTIVITIES = (
    select(
        ActivityEvent.__table__, Dealer.name.label("dealer_name"), Admin.name.label("admin_name")
    )
    .outerjoin(Dealer, Dealer.id == ActivityEvent.dealer_id)
    .outerjoin(Admin, Admin.id == ActivityEvent.admin_id)
)
NEWEST_FIRST = SortOrder([ActivityEvent.created_at, ActivityEvent.id], descending=True)


async def list_activities(
    transaction: Transaction, parameters: ActivityListParameters
) -> Page[ActivityResponse]:
    statement = SELECT_ACTIVITIES
    if parameters.dealer_id:
        statement = statement.where(ActivityEvent.dealer_id == parameters.dealer_id)
    if parameters.kind:
        statement = statement.where(ActivityEvent.kind.in_(parameters.kind))
    if parameters.from_date:
        start_time = get_day_start(parameters.from_date, transaction.time_zone)
        statement = statement.where(ActivityEvent.created_at >= start_time)
    if parameters.to_date:
        end_time = get_day_end(parameters.to_date, transaction.time_zone)
        statement = statement.where(ActivityEvent.created_at < end_time)
    return await fetch_page(transaction, statement, NEWEST_FIRST, parameters, ActivityResponse)
