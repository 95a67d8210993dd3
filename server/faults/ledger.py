"""Records each acknowledged write, and compares the records with the database."""

from collections import Counter, defaultdict

import psycopg

_SELECT_TRANSITIONS = """
    SELECT record_id::text FROM activity_events
    WHERE record_type = 'order' AND kind = 'status_changed' AND summary LIKE '% {status}'
"""

# For each kind of write: a query with one row, the write's identifier, each time it was applied.
_QUERIES = {
    "new customer": "SELECT name FROM customers",
    "customer edit": """
        SELECT field_changes -> 0 ->> 'new_value' FROM activity_events
        WHERE record_type = 'customer' AND kind = 'record_updated'
    """,
    "new order": "SELECT id::text FROM orders",
    "confirmation": _SELECT_TRANSITIONS.format(status="confirmed"),
    "cancellation": _SELECT_TRANSITIONS.format(status="cancelled"),
    "fulfilment": "SELECT order_id::text FROM invoices WHERE order_id IS NOT NULL",
    "adjustment": "SELECT note FROM stock_movements WHERE reason = 'correction'",
    "transfer": "SELECT note FROM stock_movements WHERE reason = 'transfer' AND delta < 0",
    "manual invoice": "SELECT description FROM invoice_lines",
    "payment": """
        SELECT reference || ' ' || sum(amount) FROM payments WHERE amount > 0
        GROUP BY receipt_id, reference
    """,
    "reversal": """
        SELECT reversal_reason FROM payments WHERE amount < 0 GROUP BY receipt_id, reversal_reason
    """,
    "notification": "SELECT title FROM notifications",
}


class Ledger:
    def __init__(self) -> None:
        self._identifiers: defaultdict[str, Counter[str]] = defaultdict(Counter)
        self.write_count = 0
        # Writes that got no response and were not retried, so either outcome is correct.
        self.unanswered_identifiers: set[str] = set()
        self.refusal_counts: Counter[str] = Counter()

    def record_write(self, kind: str, identifier: str) -> None:
        self._identifiers[kind][identifier] += 1
        self.write_count += 1

    def count_writes_by_kind(self) -> dict[str, int]:
        return {kind: self._identifiers[kind].total() for kind in _QUERIES}

    def count_mismatches(self, connection: psycopg.Connection) -> tuple[int, int]:
        """Return the number of missing writes, and of duplicate or unacknowledged ones."""
        missing_count = extra_count = 0
        for kind, query in _QUERIES.items():
            stored = Counter(identifier for (identifier,) in connection.execute(query))
            stored -= Counter(self.unanswered_identifiers)
            missing_count += (self._identifiers[kind] - stored).total()
            extra_count += (stored - self._identifiers[kind]).total()
        return missing_count, extra_count
