"""Add presence."""

import sqlalchemy as sa
from alembic import op

revision = "8b27e4d1c650"
down_revision = "8b42d6e1a7c3"


def upgrade() -> None:
    op.add_column(
        "members",
        sa.Column("is_connected", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_table(
        "presence_leases",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("presence_leases_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("presence_leases_pkey")),
    )


def downgrade() -> None:
    op.drop_table("presence_leases")
    op.drop_column("members", "is_connected")
