"""Covering indexes that only the dashboard and the reports read."""

from sqlalchemy import DateTime, Index, func, text

from spokeline.models.billing import Payment
from spokeline.models.inventory import StockMovement

# A quantity was current at an instant if it began in an earlier week and ended later. For each
# such week that is one index range, where `created_at` alone would scan every later movement.
QUANTITY_START_WEEK = func.date_bin(
    text("'7 days'::interval"),
    StockMovement.previous_moved_at,
    text("to_timestamp(0)"),
    type_=DateTime(timezone=True),
)

Index(
    "ix_stock_movements_valuation",
    QUANTITY_START_WEEK,
    StockMovement.created_at,
    StockMovement.previous_moved_at,
    StockMovement.dealer_id,
    postgresql_include=["product_id", "qty_after", "delta"],
    postgresql_where=text("previous_moved_at IS NOT NULL"),
)
Index(
    "ix_payments_receivables",
    Payment.invoice_issue_date,
    Payment.paid_on,
    postgresql_include=["dealer_id", "invoice_due_date", "amount"],
)
