"""Record device activity"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # Existing devices count as active today, since one that uses a saved place can have an old fix or none.
    op.add_column(
        "device", sa.Column("last_active_on", sa.Date(), server_default=sa.text("CURRENT_DATE"), nullable=False)
    )


def downgrade() -> None:
    op.drop_column("device", "last_active_on")
