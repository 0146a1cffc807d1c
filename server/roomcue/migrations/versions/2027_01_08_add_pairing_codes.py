"""Add pairing codes, and record who issued an invite or paired a session."""

import sqlalchemy as sa
from alembic import op

revision = "c5d81f3e60a9"
down_revision = "8b27e4d1c650"


def upgrade() -> None:
    op.create_table(
        "pairing_codes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("office_id", sa.Uuid(), sa.ForeignKey("offices.id"), nullable=False),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("issuer_id", sa.Uuid(), sa.ForeignKey("members.id")),
        sa.Column("code_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("used_at", sa.DateTime(timezone=True)),
        sa.Column("client_id", sa.Uuid()),
        sa.Column("session_id", sa.Uuid()),
    )

    op.add_column(
        "auth_sessions", sa.Column("paired_by_id", sa.Uuid(), sa.ForeignKey("members.id"))
    )
    op.add_column("auth_sessions", sa.Column("device_id", sa.Text()))
    op.add_column("auth_sessions", sa.Column("key_fingerprint", sa.Text()))

    op.alter_column("one_time_codes", "office_id", nullable=True)
    op.add_column("one_time_codes", sa.Column("client_id", sa.Uuid()))
    op.add_column("one_time_codes", sa.Column("session_id", sa.Uuid()))
    op.add_column(
        "one_time_codes",
        sa.Column("is_cancelled", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.alter_column("one_time_codes", "is_cancelled", server_default=None)

    op.add_column("invites", sa.Column("issuer_id", sa.Uuid(), sa.ForeignKey("members.id")))
    op.add_column(
        "invites", sa.Column("resend_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.alter_column("invites", "resend_count", server_default=None)
    op.add_column(
        "invites", sa.Column("email_sent", sa.Boolean(), nullable=False, server_default="true")
    )
    op.alter_column("invites", "email_sent", server_default=None)


def downgrade() -> None:
    for column_name in ("issuer_id", "resend_count", "email_sent"):
        op.drop_column("invites", column_name)
    for column_name in ("client_id", "session_id", "is_cancelled"):
        op.drop_column("one_time_codes", column_name)
    op.execute("DELETE FROM one_time_codes WHERE office_id IS NULL")
    op.alter_column("one_time_codes", "office_id", nullable=False)
    for column_name in ("paired_by_id", "device_id", "key_fingerprint"):
        op.drop_column("auth_sessions", column_name)
    op.drop_table("pairing_codes")
