"""Allow a job run that completes no interval"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.alter_column("job_run", "interval_number", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM job_run WHERE interval_number IS NULL")
    op.alter_column("job_run", "interval_number", nullable=False)
