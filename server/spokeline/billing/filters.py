"""The filters that the invoice and payment lists share."""

from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, SQLColumnExpression, select

from spokeline.core.database import Transaction
from spokeline.core.pagination import ExportableListParameters
from spokeline.core.schemas import Day
from spokeline.core.text_search import match_search_text
from spokeline.core.writes import match_ids
from spokeline.models.billing import Invoice, Payment
from spokeline.models.dealers import Dealer


class BillingListParameters(ExportableListParameters):
    dealer_id: UUID | None = None
    from_date: Day | None = Field(default=None, alias="from")
    to_date: Day | None = Field(default=None, alias="to")


async def apply_billing_filters(
    transaction: Transaction,
    statement: Select[Any],
    model: type[Invoice] | type[Payment],
    date_column: SQLColumnExpression[Any],
    parameters: BillingListParameters,
) -> Select[Any]:
    if parameters.dealer_id:
        statement = statement.where(model.dealer_id == parameters.dealer_id)
    if parameters.from_date:
        statement = statement.where(date_column >= parameters.from_date)
    if parameters.to_date:
        statement = statement.where(date_column <= parameters.to_date)
    if parameters.q:
        # Dealers are resolved first, because an OR across two tables can use no index.
        dealers = await transaction.fetch_rows(
            select(Dealer.id).where(match_search_text(Dealer.search_text, parameters.q))
        )
        condition = match_search_text(model.search_text, parameters.q)
        if dealers:
            condition |= match_ids(model.dealer_id, [dealer.id for dealer in dealers])
        statement = statement.where(condition)
    return statement
