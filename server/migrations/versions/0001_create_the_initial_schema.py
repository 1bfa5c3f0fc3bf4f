"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "bulletin",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_bulletin")),
    )
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lon", sa.Double(), nullable=True),
        sa.Column("last_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("use_saved_place_id", sa.Uuid(), nullable=True),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("temperature_unit", sa.Text(), server_default="celsius", nullable=False),
        sa.Column("speed_unit", sa.Text(), server_default="kmh", nullable=False),
        sa.Column("precipitation_unit", sa.Text(), server_default="mm", nullable=False),
        sa.Column("uses_24_hour_clock", sa.Boolean(), server_default="false", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device")),
    )
    op.create_index(op.f("ix_device_use_saved_place_id"), "device", ["use_saved_place_id"], unique=False)
    op.create_table(
        "feed_snapshot",
        sa.Column("feed_name", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("records_json", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("feed_name", name=op.f("pk_feed_snapshot")),
    )
    op.create_table(
        "job_run",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("interval_number", sa.BigInteger(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("is_mailed", sa.Boolean(), server_default="false", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_run")),
    )
    op.create_index(op.f("ix_job_run_job_name_id"), "job_run", ["job_name", "id"], unique=False)
    op.create_table(
        "matched_agency",
        sa.Column("agency", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("agency", name=op.f("pk_matched_agency")),
    )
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
    op.create_table(
        "storm_state",
        sa.Column("storm_id", sa.Text(), nullable=False),
        sa.Column("agency", sa.Text(), nullable=False),
        sa.Column("advisory_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("storm_id", name=op.f("pk_storm_state")),
    )
    op.create_table(
        "warning_zone",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("area_wkb", sa.LargeBinary(), nullable=True),
        sa.Column("next_download_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_warning_zone")),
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
    op.create_table(
        "place",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["device.id"], name=op.f("fk_place_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place")),
    )
    op.create_index(op.f("ix_place_device_id"), "place", ["device_id"], unique=False)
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
    # Added last, because device and place reference each other.
    op.create_foreign_key(
        op.f("fk_device_use_saved_place_id"), "device", "place", ["use_saved_place_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_device_use_saved_place_id"), "device")
    op.drop_index(op.f("ix_rain_suppression_event_id"), table_name="rain_suppression")
    op.drop_table("rain_suppression")
    op.drop_index(op.f("ix_place_device_id"), table_name="place")
    op.drop_table("place")
    op.drop_table("entitlement")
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
    op.drop_table("warning_zone")
    op.drop_table("storm_state")
    op.drop_table("radar_request_batch")
    op.drop_table("radar_demand")
    op.drop_table("matched_agency")
    op.drop_index(op.f("ix_job_run_job_name_id"), table_name="job_run")
    op.drop_table("job_run")
    op.drop_table("feed_snapshot")
    op.drop_index(op.f("ix_device_use_saved_place_id"), table_name="device")
    op.drop_table("device")
    op.drop_table("bulletin")
