"""Each check is a query that returns one message for each difference.

The rules are restated here in SQL on purpose: a check that shared code with the writes would
repeat their mistakes.
"""

STOCK_QUANTITIES = """
    SELECT format('inventory item %s: qty_on_hand is %s, its movements sum to %s',
                  item.id, item.qty_on_hand, coalesce(movements.qty, 0))
    FROM inventory_items item
    LEFT JOIN (SELECT inventory_item_id, sum(delta) AS qty FROM stock_movements GROUP BY 1)
        movements ON movements.inventory_item_id = item.id
    WHERE item.qty_on_hand <> coalesce(movements.qty, 0)
"""

# Ids and timestamps come from several hosts' clocks, so this check assumes no order. In a chain
# from 0 to qty_on_hand, each quantity is reached as often as it is left.
MOVEMENT_CHAINS = """
    SELECT DISTINCT format(
        'inventory item %s: the qty_after values of its movements do not form a chain', item_id)
    FROM (
        SELECT step.item_id, step.qty, step.sign
        FROM stock_movements, LATERAL (VALUES (inventory_item_id, qty_after, 1),
                                              (inventory_item_id, qty_after - delta, -1))
            step (item_id, qty, sign)
        UNION ALL SELECT id, 0, 1 FROM inventory_items
        UNION ALL SELECT id, qty_on_hand, -1 FROM inventory_items
    ) steps
    GROUP BY item_id, qty
    HAVING sum(sign) <> 0
"""

SALE_MOVEMENTS = """
    SELECT format('order %s, product %s: fulfilled qty is %s, sale movements removed %s',
                  order_id, product_id, coalesce(sold.qty, 0), coalesce(removed.qty, 0))
    FROM (
        SELECT line.order_id, orders.dealer_id, line.product_id, line.qty
        FROM order_lines line JOIN orders ON orders.id = line.order_id
        WHERE orders.status = 'fulfilled'
    ) sold
    FULL JOIN (
        SELECT movement.order_id, item.dealer_id, item.product_id, -sum(movement.delta) AS qty
        FROM stock_movements movement
        JOIN inventory_items item ON item.id = movement.inventory_item_id
        WHERE movement.reason = 'sale'
        GROUP BY 1, 2, 3
    ) removed USING (order_id, dealer_id, product_id)
    WHERE sold.qty IS DISTINCT FROM removed.qty
"""

LINE_TOTALS = """
    SELECT format('%s %s: line_total is %s, expected %s', kind, id, line_total, expected_total)
    FROM (
        SELECT 'order line' AS kind, id, qty, unit_price, tax_rate_pct, line_total FROM order_lines
        UNION ALL
        SELECT 'invoice line', id, qty, unit_price, tax_rate_pct, line_total FROM invoice_lines
    ) lines, round(qty * unit_price * (100 + tax_rate_pct) * 0.01, 2) expected_total
    WHERE line_total <> expected_total
"""

ORDER_TOTALS = """
    SELECT format('order %s: subtotal and total are %s and %s, its lines sum to %s and %s',
                  orders.number, orders.subtotal, orders.total, lines.subtotal, lines.total)
    FROM orders
    LEFT JOIN (
        SELECT order_id, sum(qty * unit_price) AS subtotal, sum(line_total) AS total
        FROM order_lines GROUP BY 1
    ) lines ON lines.order_id = orders.id
    WHERE (orders.subtotal, orders.total) IS DISTINCT FROM (lines.subtotal, lines.total)
"""

ORDER_INVOICES = """
    SELECT format('order %s: status is %s and total is %s, its invoice is %L with amount %L',
                  orders.number, orders.status, orders.total, invoice.number, invoice.amount)
    FROM orders LEFT JOIN invoices invoice ON invoice.order_id = orders.id
    WHERE (orders.status = 'fulfilled' OR invoice.id IS NOT NULL)
      AND (orders.dealer_id, orders.fulfilled_on, orders.subtotal, orders.total) IS DISTINCT FROM
          (invoice.dealer_id, invoice.issue_date, invoice.subtotal, invoice.amount)
"""

# An imported opening invoice may have an amount and no lines.
MANUAL_INVOICE_TOTALS = """
    SELECT format('invoice %s: subtotal and amount are %s and %s, its lines sum to %s and %s',
                  invoice.id, invoice.subtotal, invoice.amount, lines.subtotal, lines.total)
    FROM invoices invoice
    LEFT JOIN (
        SELECT invoice_id, sum(qty * unit_price) AS subtotal, sum(line_total) AS total
        FROM invoice_lines GROUP BY 1
    ) lines ON lines.invoice_id = invoice.id
    WHERE (lines.invoice_id IS NOT NULL
           OR invoice.order_id IS NULL AND invoice.external_number IS NULL)
      AND (invoice.subtotal, invoice.amount) IS DISTINCT FROM (lines.subtotal, lines.total)
"""

PAID_AMOUNTS = """
    SELECT format('invoice %s: paid_amount is %s, its payments sum to %s',
                  invoice.id, invoice.paid_amount, coalesce(paid.amount, 0))
    FROM invoices invoice
    LEFT JOIN (SELECT invoice_id, sum(amount) AS amount FROM payments GROUP BY 1) paid
        ON paid.invoice_id = invoice.id
    WHERE invoice.paid_amount <> coalesce(paid.amount, 0)
"""

INVOICE_STATUSES = """
    SELECT format('invoice %s: status is %s with %s of %s paid', id, status, paid_amount, amount)
    FROM invoices
    WHERE status <> CASE
        WHEN status IN ('draft', 'void') AND paid_amount = 0 THEN status
        WHEN paid_amount >= amount THEN 'paid'
        WHEN paid_amount > 0 THEN 'partially_paid'
        ELSE 'issued'
    END
"""

PAYMENT_INVOICES = """
    SELECT format('payment %s: a copied column or paid_on contradicts invoice %s',
                  payment.id, invoice.id)
    FROM payments payment JOIN invoices invoice ON invoice.id = payment.invoice_id
    WHERE (payment.dealer_id, payment.invoice_issue_date, payment.invoice_due_date)
          <> (invoice.dealer_id, invoice.issue_date, invoice.due_date)
       OR payment.invoice_number IS DISTINCT FROM coalesce(invoice.number, invoice.external_number)
       OR payment.paid_on < invoice.issue_date
"""

REVERSALS = """
    SELECT format('reversal %s: invoice_id, amount or paid_on does not match payment %s',
                  reversal.id, original.id)
    FROM payments reversal JOIN payments original ON original.id = reversal.reversed_payment_id
    WHERE (reversal.invoice_id, -reversal.amount, reversal.paid_on)
       <> (original.invoice_id, original.amount, original.paid_on)
"""

# The counter's next value ends the sequence, so a missing last invoice is a gap too.
INVOICE_NUMBERS = """
    SELECT format('invoice numbers: %s is followed by %s', previous_value, value)
    FROM (
        SELECT value, lag(value, 1, 0) OVER (ORDER BY value) AS previous_value
        FROM (
            SELECT substring(number FROM '[0-9]+$')::bigint FROM invoices WHERE number IS NOT NULL
            UNION ALL
            SELECT coalesce(max(last_value), 0) + 1 FROM number_counters WHERE name = 'invoice'
        ) numbers (value)
    ) pairs
    WHERE value <> previous_value + 1
"""

RECIPIENT_COUNTS = """
    SELECT format('notification %s: recipient_count is %s, it has %s recipients',
                  notification.id, notification.recipient_count, count(recipient.dealer_id))
    FROM notifications notification
    LEFT JOIN notification_recipients recipient ON recipient.notification_id = notification.id
    GROUP BY notification.id
    HAVING notification.recipient_count <> count(recipient.dealer_id)
"""

CHECKS = (
    STOCK_QUANTITIES,
    MOVEMENT_CHAINS,
    SALE_MOVEMENTS,
    LINE_TOTALS,
    ORDER_TOTALS,
    ORDER_INVOICES,
    MANUAL_INVOICE_TOTALS,
    PAID_AMOUNTS,
    INVOICE_STATUSES,
    PAYMENT_INVOICES,
    REVERSALS,
    INVOICE_NUMBERS,
    RECIPIENT_COUNTS,
)
