"""Create the tables of feed snapshots and warning zones"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "feed_snapshot",
        sa.Column("feed_name", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("records_json", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("feed_name", name=op.f("pk_feed_snapshot")),
    )
    op.create_table(
        "warning_zone",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("area_wkb", sa.LargeBinary(), nullable=True),
        sa.Column("next_download_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_warning_zone")),
    )


def downgrade() -> None:
    op.drop_table("warning_zone")
    op.drop_table("feed_snapshot")
