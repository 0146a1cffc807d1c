"""Add the client ids of a member's latest statuses."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "f29c4b8e60d7"
down_revision = "e7a90b3d5c18"


def upgrade() -> None:
    column_type = ARRAY(sa.Uuid(), dimensions=1)
    op.add_column(
        "members", sa.Column("status_client_ids", column_type, nullable=False, server_default="{}")
    )


def downgrade() -> None:
    op.drop_column("members", "status_client_ids")
