"""Store the member who answered a request first."""

import sqlalchemy as sa
from alembic import op

revision = "e7a90b3d5c18"
down_revision = "c51d0e7f9a24"


def upgrade() -> None:
    op.add_column("requests", sa.Column("first_answered_by_id", sa.Uuid(), nullable=True))
    op.execute(
        """
        UPDATE requests SET first_answered_by_id = first_answers.member_id
        FROM (
            SELECT DISTINCT ON (request_id) request_id, member_id FROM request_events
            WHERE kind IN ('ack', 'done') ORDER BY request_id, sequence_number
        ) AS first_answers
        WHERE first_answers.request_id = requests.id
        """
    )
    op.create_foreign_key(
        op.f("requests_first_answered_by_id_fkey"),
        "requests",
        "members",
        ["first_answered_by_id"],
        ["id"],
    )


def downgrade() -> None:
    op.drop_column("requests", "first_answered_by_id")
