from sqlalchemy import text

from spokeline.core.database import Transaction

# Text, because SQLAlchemy recompiles its ON CONFLICT construct on every execution.
_INCREMENT_COUNTER = text("""
    INSERT INTO number_counters (name, last_value) VALUES ('invoice', 1)
    ON CONFLICT (name) DO UPDATE SET last_value = number_counters.last_value + 1
    RETURNING last_value
""")


async def allocate_invoice_number(transaction: Transaction) -> str:
    """Return the next number. The counter stays locked until the commit, so call this late."""
    counter = await transaction.fetch_row(_INCREMENT_COUNTER)
    return f"INV-{counter.last_value:06}"
