"""Resolves an audience to dealers. The preview, an immediate send and the job share this."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from spokeline.core.database import Transaction
from spokeline.core.labels import match_label
from spokeline.core.writes import match_ids
from spokeline.models.dealers import Dealer
from spokeline.notifications.schemas import AudienceSelection

_EMPTY_AUDIENCE_ERRORS = {
    "all": ("audience", "There are no active dealers to send this to."),
    "region": ("region", "This region has no active dealers."),
    "selected": ("dealerIds", "Choose at least one dealer."),
}


def get_empty_audience_error(audience: str) -> tuple[str, str]:
    """Return the field and the message for an `audience` that has no recipients."""
    return _EMPTY_AUDIENCE_ERRORS[audience]


async def resolve_recipient_ids(
    transaction: Transaction, selection: AudienceSelection | Row[Any]
) -> list[UUID]:
    """Selected dealers may be suspended; the other audiences hold active dealers only."""
    if selection.audience == "selected":
        condition = match_ids(Dealer.id, selection.dealer_ids or ())
    else:
        condition = Dealer.status == "active"
    if selection.audience == "region":
        condition &= match_label(Dealer.region, selection.region or "")
    return [
        dealer.id for dealer in await transaction.fetch_rows(select(Dealer.id).where(condition))
    ]
