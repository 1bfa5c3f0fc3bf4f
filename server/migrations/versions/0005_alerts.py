"""Create the tables of alerts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "bulletin",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_bulletin")),
    )
    op.create_table(
        "matched_agency",
        sa.Column("agency", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("agency", name=op.f("pk_matched_agency")),
    )
    op.create_table(
        "storm_state",
        sa.Column("storm_id", sa.Text(), nullable=False),
        sa.Column("agency", sa.Text(), nullable=False),
        sa.Column("advisory_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("storm_id", name=op.f("pk_storm_state")),
    )
    op.create_table(
        "alert_event",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("bulletin_digest", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_expired", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("failed_send_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("read", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["device.id"], name=op.f("fk_alert_event_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_event")),
        sa.UniqueConstraint("kind", "source_id", "device_id", name=op.f("uq_alert_event_kind_source_id_device_id")),
    )
    op.create_index(
        op.f("ix_alert_event_device_id_sequence_number"), "alert_event", ["device_id", "sequence_number"], unique=False
    )
    op.create_index(
        "ix_alert_event_pending",
        "alert_event",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("acknowledged_at IS NULL AND NOT is_expired"),
    )
    op.create_index(op.f("ix_alert_event_sequence_number"), "alert_event", ["sequence_number"], unique=False)
    op.create_index(
        "uq_alert_event_pending_rain",
        "alert_event",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'rain' AND acknowledged_at IS NULL AND NOT is_expired"),
    )
    op.create_table(
        "alert_prefs",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("severe", sa.Boolean(), nullable=False),
        sa.Column("watches", sa.Boolean(), nullable=False),
        sa.Column("rain", sa.Boolean(), nullable=False),
        sa.Column("rain_lead_min", sa.Integer(), nullable=False),
        sa.Column("rain_min_intensity", sa.Text(), nullable=False),
        sa.Column("tropical_formed", sa.Boolean(), nullable=False),
        sa.Column("tropical_upgraded", sa.Boolean(), nullable=False),
        sa.Column("tropical_downgraded", sa.Boolean(), nullable=False),
        sa.Column("tropical_basins", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("quake", sa.Boolean(), nullable=False),
        sa.Column("quake_min_mag", sa.Double(), nullable=False),
        sa.Column("quake_radius_km", sa.Double(), nullable=False),
        sa.Column("quiet_hours", sa.Boolean(), nullable=False),
        sa.Column("quiet_start_min", sa.Integer(), nullable=False),
        sa.Column("quiet_end_min", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["device.id"], name=op.f("fk_alert_prefs_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_alert_prefs")),
    )
    op.create_table(
        "rain_suppression",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("dry_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["device.id"], name=op.f("fk_rain_suppression_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["alert_event.id"], name=op.f("fk_rain_suppression_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_rain_suppression")),
    )
    op.create_index(op.f("ix_rain_suppression_event_id"), "rain_suppression", ["event_id"], unique=False)
    op.add_column("job_run", sa.Column("is_mailed", sa.Boolean(), server_default="false", nullable=False))


def downgrade() -> None:
    op.drop_column("job_run", "is_mailed")
    op.drop_index(op.f("ix_rain_suppression_event_id"), table_name="rain_suppression")
    op.drop_table("rain_suppression")
    op.drop_table("alert_prefs")
    op.drop_index(
        "uq_alert_event_pending_rain",
        table_name="alert_event",
        postgresql_where=sa.text("kind = 'rain' AND acknowledged_at IS NULL AND NOT is_expired"),
    )
    op.drop_index(op.f("ix_alert_event_sequence_number"), table_name="alert_event")
    op.drop_index(
        "ix_alert_event_pending",
        table_name="alert_event",
        postgresql_where=sa.text("acknowledged_at IS NULL AND NOT is_expired"),
    )
    op.drop_index(op.f("ix_alert_event_device_id_sequence_number"), table_name="alert_event")
    op.drop_table("alert_event")
    op.drop_table("storm_state")
    op.drop_table("matched_agency")
    op.drop_table("bulletin")
