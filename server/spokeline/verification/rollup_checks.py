"""Checks of the copies and sums that exist for speed. See checks.py for the form of a check."""


def _compare_rollup(table_name: str, keys: str, sums: str, source_query: str) -> str:
    """`source_query` selects `keys` and then `sums`. A missing row equals a row of zeros."""
    differences = [
        f"coalesce(stored.{name}, 0) <> coalesce(expected.{name}, 0)" for name in sums.split(", ")
    ]
    return f"""
        SELECT format('{table_name}: the row is %L, its source rows sum to %L', stored, expected)
        FROM {table_name} stored FULL JOIN ({source_query}) expected ({keys}, {sums}) USING ({keys})
        WHERE {" OR ".join(differences)}
    """


def _compare_product_sales(table_name: str, date_name: str, date_expression: str) -> str:
    return _compare_rollup(
        table_name,
        f"{date_name}, product_id",
        "qty, subtotal_cents, sales_total_cents",
        f"""SELECT {date_expression}, product_id, sum(qty), sum(qty * unit_price) * 100,
                   sum(line_total) * 100
            FROM order_lines JOIN orders ON orders.id = order_id
            WHERE status = 'fulfilled' GROUP BY 1, 2""",
    )


DEALER_MONTH_SALES = _compare_rollup(
    "dealer_month_sales",
    "month, dealer_id",
    "order_count, subtotal, sales_total",
    """SELECT date_trunc('month', fulfilled_on)::date, dealer_id, count(*), sum(subtotal),
              sum(total)
       FROM orders WHERE status = 'fulfilled' GROUP BY 1, 2""",
)

PRODUCT_MONTH_SALES = _compare_product_sales(
    "product_month_sales", "month", "date_trunc('month', fulfilled_on)::date"
)

PRODUCT_DAY_SALES = _compare_product_sales("product_day_sales", "fulfilled_on", "fulfilled_on")

DAY_SALES = _compare_rollup(
    "day_sales",
    "fulfilled_on",
    "sales_total",
    "SELECT fulfilled_on, sum(total) FROM orders WHERE status = 'fulfilled' GROUP BY 1",
)

DEALER_BALANCES = _compare_rollup(
    "dealer_balances",
    "dealer_id",
    "unpaid_balance",
    """SELECT dealer_id, sum(amount - paid_amount)
       FROM invoices WHERE status IN ('issued', 'partially_paid') GROUP BY 1""",
)

DUE_DATE_BALANCES = _compare_rollup(
    "due_date_balances",
    "due_date",
    "invoice_count, unpaid_balance",
    """SELECT due_date, count(*), sum(amount - paid_amount)
       FROM invoices WHERE status IN ('issued', 'partially_paid') GROUP BY 1""",
)

# Of an item's movements at one instant, the one that starts at an earlier instant comes first.
MOVEMENT_COPIES = """
    SELECT format('movement %s: dealer_id, product_id or previous_moved_at contradicts item %s',
                  movement.id, item.id)
    FROM (
        SELECT *, lag(created_at) OVER (
            PARTITION BY inventory_item_id ORDER BY created_at, previous_moved_at NULLS FIRST
        ) AS expected_time
        FROM stock_movements
    ) movement
    JOIN inventory_items item ON item.id = movement.inventory_item_id
    WHERE (movement.dealer_id, movement.product_id, movement.previous_moved_at)
          IS DISTINCT FROM (item.dealer_id, item.product_id, movement.expected_time)
"""

ITEM_MOVEMENT_TIMES = """
    SELECT format('inventory item %s: moved_at is %L, its newest movement has %L',
                  item.id, item.moved_at, newest.created_at)
    FROM inventory_items item
    LEFT JOIN (
        SELECT inventory_item_id, max(created_at) AS created_at FROM stock_movements GROUP BY 1
    ) newest ON newest.inventory_item_id = item.id
    WHERE item.moved_at IS DISTINCT FROM newest.created_at
"""

ROLLUP_CHECKS = (
    DEALER_MONTH_SALES,
    PRODUCT_MONTH_SALES,
    PRODUCT_DAY_SALES,
    DAY_SALES,
    DEALER_BALANCES,
    DUE_DATE_BALANCES,
    MOVEMENT_COPIES,
    ITEM_MOVEMENT_TIMES,
)
