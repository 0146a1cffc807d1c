"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "3f1c9a7d52be"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "offices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("directory_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("offices_pkey")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("groups_office_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("groups_pkey")),
        sa.UniqueConstraint("office_id", "name_key", name=op.f("groups_office_id_name_key_key")),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("invites_office_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("invites_pkey")),
        sa.UniqueConstraint("office_id", "email", name=op.f("invites_office_id_email_key")),
        sa.UniqueConstraint("token_hash", name=op.f("invites_token_hash_key")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("invite_token_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("one_time_codes_office_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("one_time_codes_pkey")),
    )
    op.create_index(
        op.f("one_time_codes_created_at_idx"), "one_time_codes", ["created_at"], unique=False
    )
    op.create_index(op.f("one_time_codes_email_idx"), "one_time_codes", ["email"], unique=False)
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("location_hint", sa.Text(), nullable=True),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("rooms_office_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("rooms_pkey")),
        sa.UniqueConstraint("office_id", "name_key", name=op.f("rooms_office_id_name_key_key")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("is_provider", sa.Boolean(), nullable=False),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_signed_in", sa.Boolean(), nullable=False),
        sa.Column("off_duty_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(email IS NULL) <> (room_id IS NULL)", name=op.f("members_identity_check")
        ),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("members_office_id_fkey")),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("members_room_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint("office_id", "email", name=op.f("members_office_id_email_key")),
        sa.UniqueConstraint("room_id", name=op.f("members_room_id_key")),
    )
    op.create_index(op.f("members_email_idx"), "members", ["email"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("auth_sessions_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("auth_sessions_office_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(
        op.f("auth_sessions_expires_at_idx"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("auth_sessions_member_id_idx"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "device_prefs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_kind", sa.Text(), nullable=False),
        sa.Column("notify", sa.Boolean(), nullable=False),
        sa.Column("vibration", sa.Text(), nullable=False),
        sa.Column("tone", sa.Text(), nullable=False),
        sa.Column("sound", sa.Boolean(), nullable=False),
        sa.Column("reduced_motion", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("device_prefs_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("device_prefs_office_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("device_prefs_pkey")),
        sa.UniqueConstraint(
            "member_id", "device_id", name=op.f("device_prefs_member_id_device_id_key")
        ),
    )
    op.create_table(
        "group_members",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("group_members_group_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("group_members_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("group_id", "member_id", name=op.f("group_members_pkey")),
    )
    op.create_table(
        "signal_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("urgency", sa.SmallInteger(), nullable=False),
        sa.Column("built_in", sa.Boolean(), nullable=False),
        sa.Column("default_target_kind", sa.Text(), nullable=True),
        sa.Column("default_target_member_id", sa.Uuid(), nullable=True),
        sa.Column("default_target_group_id", sa.Uuid(), nullable=True),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint("urgency BETWEEN 1 AND 4", name=op.f("signal_types_urgency_check")),
        sa.ForeignKeyConstraint(
            ["default_target_group_id"],
            ["groups.id"],
            name=op.f("signal_types_default_target_group_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["default_target_member_id"],
            ["members.id"],
            name=op.f("signal_types_default_target_member_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("signal_types_office_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("signal_types_pkey")),
        sa.UniqueConstraint(
            "office_id", "name_key", name=op.f("signal_types_office_id_name_key_key")
        ),
    )
    op.create_index(
        op.f("signal_types_default_target_group_id_idx"),
        "signal_types",
        ["default_target_group_id"],
        unique=False,
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("signal_type_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("urgency", sa.SmallInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("target_kind", sa.Text(), nullable=False),
        sa.Column("target_member_id", sa.Uuid(), nullable=True),
        sa.Column("target_group_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("is_fallback", sa.Boolean(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=True),
        sa.Column("offered_member_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("next_offer_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("released_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "transition_client_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status IN ('waiting', 'acknowledged')) = (ended_at IS NULL)",
            name=op.f("requests_ended_at_check"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("requests_assignee_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"], ["members.id"], name=op.f("requests_cancelled_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["members.id"], name=op.f("requests_candidate_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("requests_office_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["released_by_id"], ["members.id"], name=op.f("requests_released_by_id_fkey")
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("requests_room_id_fkey")),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["members.id"], name=op.f("requests_sender_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["signal_type_id"], ["signal_types.id"], name=op.f("requests_signal_type_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["target_group_id"], ["groups.id"], name=op.f("requests_target_group_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["target_member_id"], ["members.id"], name=op.f("requests_target_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("requests_pkey")),
        sa.UniqueConstraint(
            "client_id", "office_id", name=op.f("requests_client_id_office_id_key")
        ),
    )
    op.create_index(
        op.f("requests_ended_at_idx"),
        "requests",
        ["ended_at"],
        unique=False,
        postgresql_where="note IS NOT NULL",
    )
    op.create_index(
        op.f("requests_expires_at_idx"),
        "requests",
        ["expires_at"],
        unique=False,
        postgresql_where="expires_at IS NOT NULL",
    )
    op.create_index(
        op.f("requests_next_offer_at_idx"),
        "requests",
        ["next_offer_at"],
        unique=False,
        postgresql_where="next_offer_at IS NOT NULL",
    )
    op.create_index(
        op.f("requests_office_id_ended_at_idx"), "requests", ["office_id", "ended_at"], unique=False
    )
    op.create_index(
        op.f("requests_office_id_version_idx"), "requests", ["office_id", "version"], unique=False
    )
    op.create_index(op.f("requests_room_id_idx"), "requests", ["room_id"], unique=False)
    op.create_index(
        op.f("requests_sender_id_created_at_idx"),
        "requests",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("requests_signal_type_id_idx"), "requests", ["signal_type_id"], unique=False
    )
    op.create_index(
        op.f("requests_target_group_id_idx"),
        "requests",
        ["target_group_id"],
        unique=False,
        postgresql_where="target_group_id IS NOT NULL",
    )
    op.create_table(
        "request_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("subject_member_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("request_events_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("request_events_request_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["subject_member_id"],
            ["members.id"],
            name=op.f("request_events_subject_member_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("request_events_pkey")),
    )
    op.create_index(
        op.f("request_events_request_id_idx"), "request_events", ["request_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("request_events_request_id_idx"), table_name="request_events")
    op.drop_table("request_events")
    op.drop_index(
        op.f("requests_target_group_id_idx"),
        table_name="requests",
        postgresql_where="target_group_id IS NOT NULL",
    )
    op.drop_index(op.f("requests_signal_type_id_idx"), table_name="requests")
    op.drop_index(op.f("requests_sender_id_created_at_idx"), table_name="requests")
    op.drop_index(op.f("requests_room_id_idx"), table_name="requests")
    op.drop_index(op.f("requests_office_id_version_idx"), table_name="requests")
    op.drop_index(op.f("requests_office_id_ended_at_idx"), table_name="requests")
    op.drop_index(
        op.f("requests_next_offer_at_idx"),
        table_name="requests",
        postgresql_where="next_offer_at IS NOT NULL",
    )
    op.drop_index(
        op.f("requests_expires_at_idx"),
        table_name="requests",
        postgresql_where="expires_at IS NOT NULL",
    )
    op.drop_index(
        op.f("requests_ended_at_idx"), table_name="requests", postgresql_where="note IS NOT NULL"
    )
    op.drop_table("requests")
    op.drop_index(op.f("signal_types_default_target_group_id_idx"), table_name="signal_types")
    op.drop_table("signal_types")
    op.drop_table("group_members")
    op.drop_table("device_prefs")
    op.drop_index(op.f("auth_sessions_member_id_idx"), table_name="auth_sessions")
    op.drop_index(op.f("auth_sessions_expires_at_idx"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("members_email_idx"), table_name="members")
    op.drop_table("members")
    op.drop_table("rooms")
    op.drop_index(op.f("one_time_codes_email_idx"), table_name="one_time_codes")
    op.drop_index(op.f("one_time_codes_created_at_idx"), table_name="one_time_codes")
    op.drop_table("one_time_codes")
    op.drop_table("invites")
    op.drop_table("groups")
    op.drop_table("offices")
