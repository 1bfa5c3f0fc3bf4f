"""Create the tables of radar"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "radar_demand",
        sa.Column("region_column", sa.Integer(), nullable=False),
        sa.Column("region_row", sa.Integer(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("region_column", "region_row", name=op.f("pk_radar_demand")),
    )
    op.create_table(
        "radar_request_batch",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_radar_request_batch")),
    )


def downgrade() -> None:
    op.drop_table("radar_request_batch")
    op.drop_table("radar_demand")
