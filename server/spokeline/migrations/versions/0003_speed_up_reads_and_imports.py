"""Speed up stock lists, reports and imports"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_constraint("fk_activity_events_dealer_id", "activity_events")
    op.drop_constraint("fk_activity_events_admin_id", "activity_events")
