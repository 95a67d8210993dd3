"""Refreshes the planner's statistics after a large import.

Until autovacuum does so, up to a minute later, PostgreSQL plans for the former row counts, and a
report over the new rows can take seconds.
"""

from collections.abc import Collection

import structlog
from sqlalchemy import text

from spokeline.core.database import DATABASE_UNAVAILABLE_ERRORS, Database

logger = structlog.get_logger()

MIN_ANALYZED_ROW_COUNT = 500


async def analyze_tables(database: Database, table_names: Collection[str]) -> None:
    try:
        async with database.begin() as transaction:
            await transaction.execute(text(f"ANALYZE (SKIP_LOCKED) {', '.join(table_names)}"))
    except DATABASE_UNAVAILABLE_ERRORS:
        logger.warning("analyze_skipped", reason="database_unavailable")
