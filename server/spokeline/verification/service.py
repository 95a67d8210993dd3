"""Recomputes stored figures from their source rows."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from spokeline.verification.checks import CHECKS
from spokeline.verification.rollup_checks import ROLLUP_CHECKS

MAX_DIFFERENCES_PER_CHECK = 100


async def find_differences(connection: AsyncConnection) -> list[str]:
    """Return a message for each difference, at most MAX_DIFFERENCES_PER_CHECK of each kind.

    Each check is one statement and so reads one snapshot: concurrent writes cause no difference.
    """
    differences: list[str] = []
    for check in CHECKS + ROLLUP_CHECKS:
        # Materialized, so that the plan suits the usual case, in which every row is read.
        statement = text(f"WITH found AS MATERIALIZED ({check}) SELECT * FROM found LIMIT :limit")
        differences += await connection.scalars(statement, {"limit": MAX_DIFFERENCES_PER_CHECK})
    return differences
