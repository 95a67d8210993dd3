"""Speed up three reports, the stock list and imports"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def _create_product_sales(table_name: str, date_name: str) -> None:
    op.create_table(
        table_name,
        sa.Column(date_name, sa.Date(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_cents", sa.BigInteger(), nullable=False),
        sa.Column("sales_total_cents", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(date_name, "product_id", name=f"pk_{table_name}"),
    )


def _replace_product_sales() -> None:
    op.drop_table("product_month_sales")
    _create_product_sales("product_month_sales", "month")
    _create_product_sales("product_day_sales", "fulfilled_on")
    op.execute("""
        INSERT INTO product_day_sales
        SELECT fulfilled_on, product_id, sum(qty), sum(qty * unit_price) * 100, sum(line_total) * 100
        FROM order_lines WHERE fulfilled_on IS NOT NULL GROUP BY 1, 2 ORDER BY 1, 2
    """)
    op.execute("""
        INSERT INTO product_month_sales
        SELECT date_trunc('month', fulfilled_on::timestamp), product_id, sum(qty),
               sum(subtotal_cents), sum(sales_total_cents)
        FROM product_day_sales GROUP BY 1, 2 ORDER BY 1, 2
    """)
    op.drop_column("order_lines", "fulfilled_on")


def _copy_invoice_dates_to_payments() -> None:
    op.add_column("payments", sa.Column("invoice_issue_date", sa.Date()))
    op.add_column("payments", sa.Column("invoice_due_date", sa.Date()))
    op.execute("""
        UPDATE payments SET invoice_issue_date = issue_date, invoice_due_date = due_date
        FROM invoices WHERE invoices.id = invoice_id
    """)
    op.alter_column("payments", "invoice_issue_date", nullable=False)
    op.alter_column("payments", "invoice_due_date", nullable=False)
    op.create_index(
        "ix_payments_receivables",
        "payments",
        ["invoice_issue_date", "paid_on"],
        postgresql_include=["dealer_id", "invoice_due_date", "amount"],
    )
    op.drop_index("ix_invoices_receivables")


def upgrade() -> None:
    _replace_product_sales()
    _copy_invoice_dates_to_payments()
    op.add_column(
        "products",
        sa.Column(
            "unit_price_cents", sa.BigInteger(), sa.Computed("unit_price * 100"), nullable=False
        ),
    )
    op.create_index(
        "ix_dealers_suspended", "dealers", ["id"], postgresql_where="status = 'suspended'"
    )
    op.drop_constraint("fk_stock_movements_admin_id", "stock_movements")
    # An import can edit every row of a page in one transaction. With room for the new versions on
    # that page, PostgreSQL writes no index entries unless an indexed column changes.
    for table_name in ("dealers", "products", "customers"):
        op.execute(f"ALTER TABLE {table_name} SET (fillfactor = 50)")
