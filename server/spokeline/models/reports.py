"""Covering indexes that only the dashboard and the reports read."""

from sqlalchemy import Index, text

from spokeline.models.billing import Invoice
from spokeline.models.inventory import StockMovement

Index(
    "ix_stock_movements_valuation",
    StockMovement.created_at,
    StockMovement.previous_moved_at,
    StockMovement.dealer_id,
    postgresql_include=["product_id", "qty_after", "delta"],
    postgresql_where=text("previous_moved_at IS NOT NULL"),
)
Index(
    "ix_invoices_receivables",
    Invoice.issue_date,
    Invoice.updated_at,
    postgresql_include=["id", "dealer_id", "due_date"],
)
