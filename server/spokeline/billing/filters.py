"""The filters that the invoice and payment lists share."""

from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select

from spokeline.core.database import Transaction
from spokeline.core.pagination import ExportableListParameters
from spokeline.core.schemas import Day
from spokeline.core.text_search import TRIGRAM_LENGTH, match_number_text, match_search_text
from spokeline.core.writes import match_ids
from spokeline.models.billing import Invoice, Payment
from spokeline.models.dealers import Dealer

# With a limit of 1, the planner would expect an early match and scan the table.
_TEXT_PROBE_LIMIT = 500


class BillingListParameters(ExportableListParameters):
    dealer_id: UUID | None = None
    from_date: Day | None = Field(default=None, alias="from")
    to_date: Day | None = Field(default=None, alias="to")


async def _match_search(
    transaction: Transaction, model: type[Invoice] | type[Payment], query: str
) -> ColumnElement[bool]:
    """Match a row's own text or its dealer's. No index serves an OR across two tables."""
    matches_text = match_number_text(model.search_text, query)
    dealers = await transaction.fetch_rows(
        select(Dealer.id).where(match_search_text(Dealer.search_text, query))
    )
    if not dealers:
        return matches_text
    # Without the OR, one dealer's index returns its rows in sort order.
    if len(dealers) == 1 and len(query) >= TRIGRAM_LENGTH:
        statement = select(model.id).where(matches_text).limit(_TEXT_PROBE_LIMIT)
        if not await transaction.fetch_rows(statement):
            dealer_id: UUID = dealers[0].id
            return model.dealer_id == dealer_id
    return matches_text | match_ids(model.dealer_id, [dealer.id for dealer in dealers])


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
        statement = statement.where(await _match_search(transaction, model, parameters.q))
    return statement
