"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "device_registrations",
        sa.Column("normalized_serial", sa.Text(), nullable=False),
        sa.Column(
            "protocol",
            sa.Enum(
                "airnook",
                "airgradient",
                "zigbee2mqtt",
                name="deviceprotocol",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "latest_report",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("normalized_serial", name=op.f("pk_device_registrations")),
    )
    op.create_index(
        op.f("ix_device_registrations_updated_at"),
        "device_registrations",
        ["updated_at"],
        unique=False,
    )
    op.create_table(
        "hourly_rollups",
        sa.Column("series_id", sa.Integer(), nullable=False),
        sa.Column("metric", sa.Text(), nullable=False),
        sa.Column("hour", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading_count", sa.Double(), nullable=False),
        sa.Column("first_time", sa.Double(), nullable=False),
        sa.Column("first_value", sa.Double(), nullable=False),
        sa.Column("min_time", sa.Double(), nullable=False),
        sa.Column("min_value", sa.Double(), nullable=False),
        sa.Column("max_time", sa.Double(), nullable=False),
        sa.Column("max_value", sa.Double(), nullable=False),
        sa.Column("last_time", sa.Double(), nullable=False),
        sa.Column("last_value", sa.Double(), nullable=False),
        sa.Column("weighted_sum", sa.Double(), nullable=False),
        sa.Column("covered_seconds", sa.Double(), nullable=False),
        sa.Column("good_seconds", sa.Double(), nullable=False),
        sa.Column("acceptable_seconds", sa.Double(), nullable=False),
        sa.Column("sensitive_good_seconds", sa.Double(), nullable=False),
        sa.Column("sensitive_acceptable_seconds", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "metric", "hour", name=op.f("pk_hourly_rollups")),
    )
    op.create_table(
        "ingest_heartbeats",
        sa.Column("partition_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("partition_count", sa.Integer(), nullable=False),
        sa.Column("caught_up_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("partition_index", name=op.f("pk_ingest_heartbeats")),
    )
    op.create_table(
        "readings",
        sa.Column("series_id", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pm25", sa.Double(), nullable=True),
        sa.Column("co2", sa.Double(), nullable=True),
        sa.Column("tvoc", sa.Double(), nullable=True),
        sa.Column("voc_index", sa.Double(), nullable=True),
        sa.Column("temp", sa.Double(), nullable=True),
        sa.Column("humidity", sa.Double(), nullable=True),
        sa.Column("battery", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("series_id", "at", name=op.f("pk_readings")),
        postgresql_partition_by="RANGE (at)",
    )
    op.create_table(
        "stale_hours",
        sa.Column("series_id", sa.Integer(), nullable=False),
        sa.Column("hour", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "hour", name=op.f("pk_stale_hours")),
    )
    op.create_index(op.f("ix_stale_hours_hour"), "stale_hours", ["hour"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.String(length=30), nullable=False),
        sa.Column(
            "temperature_unit",
            sa.Enum("celsius", "fahrenheit", name="temperatureunit", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("notify_alarm", sa.Boolean(), nullable=False),
        sa.Column("notify_offline", sa.Boolean(), nullable=False),
        sa.Column("notify_consumable", sa.Boolean(), nullable=False),
        sa.Column("notify_invite", sa.Boolean(), nullable=False),
        sa.Column("notify_outdoor", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_sessions_push_token")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_auth_sessions_socket_id")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "forecasts",
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_fetch_failed", sa.Boolean(), nullable=False),
        sa.Column("next_fetch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_forecasts_requester_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("lat", "lon", name=op.f("pk_forecasts")),
    )
    op.create_index(op.f("ix_forecasts_requester_id"), "forecasts", ["requester_id"], unique=False)
    op.create_table(
        "homes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=30), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lon IS NULL)", name=op.f("ck_homes_location")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_homes_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homes")),
    )
    op.create_index(op.f("ix_homes_owner_id"), "homes", ["owner_id"], unique=False)
    op.create_table(
        "password_reset_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_reset_codes")),
    )
    op.create_index(
        op.f("ix_password_reset_codes_user_id"), "password_reset_codes", ["user_id"], unique=False
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=20), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_groups_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_home_id"), "groups", ["home_id"], unique=False)
    op.create_table(
        "outdoor_warnings",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_outdoor_warnings_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("home_id", name=op.f("pk_outdoor_warnings")),
    )
    op.create_table(
        "scenarios",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=30), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "sleep",
                "morning",
                "away",
                "home",
                "cooking",
                "clean",
                "work",
                "pets",
                "baby",
                "magic",
                name="scenarioicon",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "trigger_type",
            sa.Enum("manual", "time", "metric", name="triggertype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("time", sa.String(length=5), nullable=True),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_scenarios_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scenarios")),
    )
    op.create_index(op.f("ix_scenarios_home_id"), "scenarios", ["home_id"], unique=False)
    op.create_index(op.f("ix_scenarios_next_run_at"), "scenarios", ["next_run_at"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("normalized_serial", sa.Text(), nullable=False),
        sa.Column(
            "protocol",
            sa.Enum(
                "airnook",
                "airgradient",
                "zigbee2mqtt",
                name="deviceprotocol",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(length=30), nullable=False),
        sa.Column("room", sa.String(length=30), nullable=True),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "purifier",
                "sensor",
                "humidifier",
                "protection",
                name="devicekind",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("metrics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("supported_commands", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("supported_modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("requires_polling", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_devices_group_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["home_id"], ["homes.id"], name=op.f("fk_devices_home_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_devices_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("normalized_serial", name=op.f("uq_devices_normalized_serial")),
        sa.UniqueConstraint("serial", name=op.f("uq_devices_serial")),
        sa.UniqueConstraint("series_id", name=op.f("uq_devices_series_id")),
    )
    op.create_index(op.f("ix_devices_group_id"), "devices", ["group_id"], unique=False)
    op.create_index(op.f("ix_devices_home_id"), "devices", ["home_id"], unique=False)
    op.create_index(op.f("ix_devices_owner_id"), "devices", ["owner_id"], unique=False)
    op.create_table(
        "runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("scenario_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "user", "scenario", "group", name="commandsource", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("automatic", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("running", "finished", name="runstatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_runs_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["scenario_id"], ["scenarios.id"], name=op.f("fk_runs_scenario_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
    )
    op.create_index(op.f("ix_runs_owner_id"), "runs", ["owner_id"], unique=False)
    op.create_index(
        "ix_runs_running",
        "runs",
        ["started_at"],
        unique=False,
        postgresql_where=sa.text("status = 'running'"),
    )
    op.create_index(
        op.f("ix_runs_scenario_id_started_at"), "runs", ["scenario_id", "started_at"], unique=False
    )
    op.create_table(
        "alarm_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("scenario_id", sa.Uuid(), nullable=True),
        sa.Column(
            "metric",
            sa.Enum(
                "pm25",
                "co2",
                "tvoc",
                "vocIndex",
                "temp",
                "humidity",
                "battery",
                name="metric",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("threshold", sa.Double(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("above", "below", name="direction", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("consecutive_count", sa.SmallInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("peak_value", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_alarm_rules_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["scenario_id"],
            ["scenarios.id"],
            name=op.f("fk_alarm_rules_scenario_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarm_rules")),
        sa.UniqueConstraint("scenario_id", name=op.f("uq_alarm_rules_scenario_id")),
    )
    op.create_index(op.f("ix_alarm_rules_device_id"), "alarm_rules", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_alarm_rules_device_id_metric"),
        "alarm_rules",
        ["device_id", "metric"],
        unique=True,
        postgresql_where=sa.text("scenario_id IS NULL"),
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "command",
            sa.Enum("power", "mode", "fanSpeed", name="commandname", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "done", "failed", name="commandstatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "user", "scenario", "group", name="commandsource", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_commands_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_commands_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(
        op.f("ix_commands_device_id_sent_at_id"),
        "commands",
        ["device_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_commands_pending",
        "commands",
        ["device_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_commands_sender_id"), "commands", ["sender_id"], unique=False)
    op.create_table(
        "consumables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("life_hours", sa.Integer(), nullable=False),
        sa.Column("used_hours", sa.Double(), nullable=False),
        sa.Column("installed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("default_buy_url", sa.Text(), nullable=True),
        sa.Column("custom_buy_url", sa.Text(), nullable=True),
        sa.Column("counter_hours", sa.Double(), nullable=True),
        sa.Column("counter_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("counted_running_hours", sa.Double(), nullable=False),
        sa.Column("total_hours", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("warned_percent", sa.SmallInteger(), nullable=True),
        sa.CheckConstraint("life_hours > 0", name=op.f("ck_consumables_life_hours")),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_consumables_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consumables")),
        sa.UniqueConstraint("device_id", "type", name=op.f("uq_consumables_device_id_type")),
    )
    op.create_table(
        "device_states",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_report_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("power", sa.Boolean(), nullable=True),
        sa.Column(
            "mode",
            sa.Enum("auto", "sleep", "manual", name="mode", native_enum=False, length=20),
            nullable=True,
        ),
        sa.Column("fan_speed", sa.SmallInteger(), nullable=True),
        sa.Column("wearing", sa.Boolean(), nullable=True),
        sa.Column("running_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("running_hours", sa.Double(), nullable=False),
        sa.Column("latest_readings", sa.JSON(), nullable=False),
        sa.Column("usage_counters", sa.JSON(), nullable=False),
        sa.Column("offline_alerted", sa.Boolean(), nullable=False),
        sa.Column("partition_index", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_device_states_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_device_states")),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "scenario_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scenario_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "command",
            sa.Enum("power", "mode", "fanSpeed", name="commandname", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_scenario_actions_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["scenario_id"],
            ["scenarios.id"],
            name=op.f("fk_scenario_actions_scenario_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scenario_actions")),
    )
    op.create_index(
        op.f("ix_scenario_actions_device_id"), "scenario_actions", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_scenario_actions_scenario_id"), "scenario_actions", ["scenario_id"], unique=False
    )
    op.create_table(
        "shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_email", sa.Text(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "revoked",
                name="sharestatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("invitee_id <> inviter_id", name=op.f("ck_shares_no_self_share")),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_shares_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invitee_id"], ["users.id"], name=op.f("fk_shares_invitee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_shares_inviter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shares")),
        sa.UniqueConstraint("code", name=op.f("uq_shares_code")),
    )
    op.create_index(op.f("ix_shares_device_id"), "shares", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_shares_device_id_invitee_email"),
        "shares",
        ["device_id", "invitee_email"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.create_index(
        op.f("ix_shares_device_id_invitee_id"),
        "shares",
        ["device_id", "invitee_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.create_index(op.f("ix_shares_invitee_id"), "shares", ["invitee_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "alarm",
                "offline",
                "consumable",
                "invite",
                "outdoor",
                name="alerttype",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("cause_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("home_id", sa.Uuid(), nullable=True),
        sa.Column("share_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "pm25",
                "co2",
                "tvoc",
                "vocIndex",
                "temp",
                "humidity",
                "battery",
                name="metric",
                native_enum=False,
                length=20,
            ),
            nullable=True,
        ),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("above", "below", name="direction", native_enum=False, length=20),
            nullable=True,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notification_due", sa.Boolean(), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_alerts_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_alerts_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["share_id"], ["shares.id"], name=op.f("fk_alerts_share_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_device_id"), "alerts", ["device_id"], unique=False)
    op.create_index(
        "ix_alerts_home",
        "alerts",
        ["home_id"],
        unique=False,
        postgresql_where=sa.text("home_id IS NOT NULL"),
    )
    op.create_index(
        "ix_alerts_mail_due",
        "alerts",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_alerts_notification_due",
        "alerts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("notification_due"),
    )
    op.create_index(
        "ix_alerts_share",
        "alerts",
        ["share_id"],
        unique=False,
        postgresql_where=sa.text("share_id IS NOT NULL"),
    )
    op.create_index(
        "ix_alerts_uncleared",
        "alerts",
        ["cause_id"],
        unique=False,
        postgresql_where=sa.text("cleared_at IS NULL"),
    )
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_alerts_user_id_created_at_id"),
        "alerts",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alerts_user_id_type_created_at_id"),
        "alerts",
        ["user_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "run_steps",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "command",
            sa.Enum("power", "mode", "fanSpeed", name="commandname", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("command_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "done",
                "offline",
                "failed",
                "unsupported",
                name="stepstatus",
                native_enum=False,
                length=20,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["command_id"],
            ["commands.id"],
            name=op.f("fk_run_steps_command_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_run_steps_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_run_steps_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", "index", name=op.f("pk_run_steps")),
    )
    op.create_index(op.f("ix_run_steps_command_id"), "run_steps", ["command_id"], unique=False)
    op.create_index(op.f("ix_run_steps_device_id"), "run_steps", ["device_id"], unique=False)
    op.create_table(
        "usage_samples",
        sa.Column("consumable_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("total_hours", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consumable_id"],
            ["consumables.id"],
            name=op.f("fk_usage_samples_consumable_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("consumable_id", "at", name=op.f("pk_usage_samples")),
    )
    op.create_index(op.f("ix_usage_samples_at"), "usage_samples", ["at"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_notifications_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_notifications_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_alert_id"), "notifications", ["alert_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_auth_session_id"), "notifications", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_sent_at"), "notifications", ["sent_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_sent_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_auth_session_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_alert_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_usage_samples_at"), table_name="usage_samples")
    op.drop_table("usage_samples")
    op.drop_index(op.f("ix_run_steps_device_id"), table_name="run_steps")
    op.drop_index(op.f("ix_run_steps_command_id"), table_name="run_steps")
    op.drop_table("run_steps")
    op.drop_index(op.f("ix_alerts_user_id_type_created_at_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_user_id_created_at_id"), table_name="alerts")
    op.drop_index("ix_alerts_unread", table_name="alerts", postgresql_where=sa.text("NOT read"))
    op.drop_index(
        "ix_alerts_uncleared", table_name="alerts", postgresql_where=sa.text("cleared_at IS NULL")
    )
    op.drop_index(
        "ix_alerts_share", table_name="alerts", postgresql_where=sa.text("share_id IS NOT NULL")
    )
    op.drop_index(
        "ix_alerts_notification_due",
        table_name="alerts",
        postgresql_where=sa.text("notification_due"),
    )
    op.drop_index(
        "ix_alerts_mail_due",
        table_name="alerts",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_alerts_home", table_name="alerts", postgresql_where=sa.text("home_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_alerts_device_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_shares_invitee_id"), table_name="shares")
    op.drop_index(
        op.f("ix_shares_device_id_invitee_id"),
        table_name="shares",
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.drop_index(
        op.f("ix_shares_device_id_invitee_email"),
        table_name="shares",
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.drop_index(op.f("ix_shares_device_id"), table_name="shares")
    op.drop_table("shares")
    op.drop_index(op.f("ix_scenario_actions_scenario_id"), table_name="scenario_actions")
    op.drop_index(op.f("ix_scenario_actions_device_id"), table_name="scenario_actions")
    op.drop_table("scenario_actions")
    op.drop_table("device_states")
    op.drop_table("consumables")
    op.drop_index(op.f("ix_commands_sender_id"), table_name="commands")
    op.drop_index(
        "ix_commands_pending", table_name="commands", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_commands_device_id_sent_at_id"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(
        op.f("ix_alarm_rules_device_id_metric"),
        table_name="alarm_rules",
        postgresql_where=sa.text("scenario_id IS NULL"),
    )
    op.drop_index(op.f("ix_alarm_rules_device_id"), table_name="alarm_rules")
    op.drop_table("alarm_rules")
    op.drop_index(op.f("ix_runs_scenario_id_started_at"), table_name="runs")
    op.drop_index(
        "ix_runs_running", table_name="runs", postgresql_where=sa.text("status = 'running'")
    )
    op.drop_index(op.f("ix_runs_owner_id"), table_name="runs")
    op.drop_table("runs")
    op.drop_index(op.f("ix_devices_owner_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_home_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_group_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_scenarios_next_run_at"), table_name="scenarios")
    op.drop_index(op.f("ix_scenarios_home_id"), table_name="scenarios")
    op.drop_table("scenarios")
    op.drop_table("outdoor_warnings")
    op.drop_index(op.f("ix_groups_home_id"), table_name="groups")
    op.drop_table("groups")
    op.drop_index(op.f("ix_password_reset_codes_user_id"), table_name="password_reset_codes")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_homes_owner_id"), table_name="homes")
    op.drop_table("homes")
    op.drop_index(op.f("ix_forecasts_requester_id"), table_name="forecasts")
    op.drop_table("forecasts")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_stale_hours_hour"), table_name="stale_hours")
    op.drop_table("stale_hours")
    op.drop_table("readings")
    op.drop_table("ingest_heartbeats")
    op.drop_table("hourly_rollups")
    op.drop_index(op.f("ix_device_registrations_updated_at"), table_name="device_registrations")
    op.drop_table("device_registrations")
