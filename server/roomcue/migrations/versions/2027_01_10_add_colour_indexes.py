"""Add the index of each person's avatar colour."""

import sqlalchemy as sa
from alembic import op

revision = "a4d7c2e91b36"
down_revision = "f29c4b8e60d7"


def upgrade() -> None:
    op.add_column("members", sa.Column("colour_index", sa.Integer(), nullable=True))
    # Active providers come first, so that they are the last to share a colour with each other.
    op.execute(
        """
        UPDATE members SET colour_index = people.row_number - 1
        FROM (
            SELECT id, row_number() OVER (
                PARTITION BY office_id ORDER BY active DESC, is_provider DESC, id
            )
            FROM members WHERE room_id IS NULL
        ) AS people
        WHERE people.id = members.id
        """
    )
    # Every device then fetches the directory again.
    op.execute("UPDATE offices SET version = version + 1, directory_version = version + 1")


def downgrade() -> None:
    op.drop_column("members", "colour_index")
