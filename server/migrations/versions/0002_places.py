"""Create the tables of places"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("place", sa.Column("client_id", sa.Uuid(), nullable=False))


def downgrade() -> None:
    op.drop_column("place", "client_id")
