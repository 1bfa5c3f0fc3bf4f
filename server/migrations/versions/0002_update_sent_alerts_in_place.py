"""Update sent alerts in place"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    _replace_pending_index("expires_at")
    op.execute("ALTER TABLE alert_event SET (fillfactor = 45)")


def downgrade() -> None:
    op.execute("ALTER TABLE alert_event RESET (fillfactor)")
    _replace_pending_index("sent_at")


def _replace_pending_index(column_name: str) -> None:
    op.drop_index("ix_alert_event_pending", table_name="alert_event")
    op.create_index(
        "ix_alert_event_pending",
        "alert_event",
        [column_name],
        postgresql_where=sa.text("acknowledged_at IS NULL AND NOT is_expired"),
    )
