"""Speed up the dashboard, the stock list, two reports and the activity log"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "day_sales",
        sa.Column("fulfilled_on", sa.Date(), nullable=False),
        sa.Column("sales_total", sa.Numeric(20, 2), nullable=False),
        sa.PrimaryKeyConstraint("fulfilled_on", name="pk_day_sales"),
    )
    op.execute("""
        INSERT INTO day_sales
        SELECT fulfilled_on, sum(total) FROM orders WHERE fulfilled_on IS NOT NULL GROUP BY 1
    """)

    op.drop_constraint("fk_activity_events_dealer_id", "activity_events")
    op.drop_constraint("fk_activity_events_admin_id", "activity_events")

    op.drop_index("ix_inventory_items_product_id")
    op.create_index(
        "ix_inventory_items_product_id_dealer_id",
        "inventory_items",
        ["product_id", "dealer_id"],
        postgresql_include=["id"],
    )
    op.create_index("ix_products_inactive", "products", ["id"], postgresql_where="NOT active")

    op.drop_constraint("uq_order_lines_order_id_product_id", "order_lines")
    op.create_index(
        "uq_order_lines_order_id_product_id",
        "order_lines",
        ["order_id", "product_id"],
        unique=True,
        postgresql_include=["qty", "unit_price", "line_total"],
    )

    op.drop_index("ix_stock_movements_valuation")
    op.create_index(
        "ix_stock_movements_valuation",
        "stock_movements",
        [
            sa.text(
                "date_bin('7 days'::interval, previous_moved_at, to_timestamp(0::double precision))"
            ),
            "created_at",
            "previous_moved_at",
            "dealer_id",
        ],
        postgresql_include=["product_id", "qty_after", "delta"],
        postgresql_where="previous_moved_at IS NOT NULL",
    )
