"""Store the field changes of activity events as json instead of jsonb"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.alter_column("activity_events", "field_changes", type_=sa.JSON())
    op.execute("ANALYZE activity_events")
