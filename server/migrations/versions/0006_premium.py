"""Create the entitlement table"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "entitlement",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("purchase_ref", sa.Text(), nullable=False),
        sa.Column("removes_ads", sa.Boolean(), nullable=False),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["device.id"], name=op.f("fk_entitlement_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_entitlement")),
    )


def downgrade() -> None:
    op.drop_table("entitlement")
