"""Add hand-overs, receipts, timed requests, the end of Busy, and answers on a room's computer."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "c51d0e7f9a24"
down_revision = "c5d81f3e60a9"

_TIME = sa.DateTime(timezone=True)
_UUID_ARRAY = ARRAY(sa.Uuid(), dimensions=1)

# Table, column and type. Each is added as nullable.
_COLUMNS = (
    ("members", "busy_until", _TIME),
    ("members", "status_tapped_at", _TIME),
    ("members", "status_session_id", sa.Uuid()),
    ("requests", "fallback_reason", sa.Text()),
    ("requests", "last_offer_at", _TIME),
    ("requests", "reassigned_by_id", sa.Uuid()),
    ("requests", "reassign_reason", sa.Text()),
    ("requests", "reassigned_at", _TIME),
    ("requests", "sent_at", _TIME),
    ("requests", "timer_ends_at", _TIME),
    ("requests", "late_at", _TIME),
    ("requests", "last_event_at", _TIME),
    ("request_events", "tapped_at", _TIME),
    ("request_events", "session_id", sa.Uuid()),
    ("request_events", "target_kind", sa.Text()),
    ("request_events", "target_member_id", sa.Uuid()),
    ("request_events", "target_group_id", sa.Uuid()),
    ("request_events", "room_id", sa.Uuid()),
    ("request_events", "computer_room_id", sa.Uuid()),
)
# Table, column, type and default. Each is NOT NULL.
_COLUMNS_WITH_DEFAULT = (
    ("rooms", "allows_answers", sa.Boolean(), "false"),
    ("requests", "receipts", JSONB(), "{}"),
    ("requests", "declined_member_ids", _UUID_ARRAY, "{}"),
    ("requests", "former_recipient_ids", _UUID_ARRAY, "{}"),
)
# Table, column and referenced table.
_FOREIGN_KEYS = (
    ("requests", "reassigned_by_id", "members"),
    ("request_events", "target_member_id", "members"),
    ("request_events", "target_group_id", "groups"),
    ("request_events", "room_id", "rooms"),
    ("request_events", "computer_room_id", "rooms"),
)
# Each index holds the rows in which its column is not NULL.
_PARTIAL_INDEXES = (
    ("members", "busy_until"),
    ("members", "off_duty_until"),
    ("requests", "timer_ends_at"),
    ("request_events", "target_group_id"),
    ("request_events", "room_id"),
    ("request_events", "computer_room_id"),
)

_FILL_REQUESTS = """
    UPDATE requests SET
        sent_at = created_at,
        late_at = created_at + interval '10 minutes',
        last_event_at = coalesce(
            ended_at,
            (SELECT max(at) FROM request_events WHERE request_id = requests.id),
            created_at
        ),
        last_offer_at = next_offer_at - interval '2 minutes',
        fallback_reason = CASE
            WHEN NOT is_fallback THEN NULL
            WHEN target_kind = 'next' THEN 'no_candidate'
            WHEN target_kind = 'group' THEN 'empty_group'
            ELSE 'deactivation'
        END,
        -- delivered_at identifies a member only if the request has had no other recipient.
        receipts = CASE
            WHEN delivered_at IS NOT NULL AND released_at IS NULL AND cardinality(recipient_ids) = 1
            THEN jsonb_build_object(recipient_ids[1], 'attended')
            ELSE '{}'
        END
"""
# Only an open request can still get another target or room.
_FILL_CREATED_EVENTS = """
    UPDATE request_events SET
        target_kind = requests.target_kind,
        target_member_id = requests.target_member_id,
        target_group_id = requests.target_group_id,
        room_id = requests.room_id
    FROM requests
    WHERE requests.id = request_id AND requests.ended_at IS NULL AND kind = 'created'
"""


def upgrade() -> None:
    for table, name, column_type in _COLUMNS:
        op.add_column(table, sa.Column(name, column_type))
    for table, name, value_type, default in _COLUMNS_WITH_DEFAULT:
        op.add_column(table, sa.Column(name, value_type, nullable=False, server_default=default))

    op.execute(_FILL_REQUESTS)
    op.execute(_FILL_CREATED_EVENTS)
    for name in ("sent_at", "late_at", "last_event_at"):
        op.alter_column("requests", name, nullable=False)
    op.drop_column("requests", "is_fallback")

    for table, name, referenced_table in _FOREIGN_KEYS:
        op.create_foreign_key(f"{table}_{name}_fkey", table, referenced_table, [name], ["id"])
    for table, name in _PARTIAL_INDEXES:
        op.create_index(
            f"{table}_{name}_idx", table, [name], postgresql_where=f"{name} IS NOT NULL"
        )


def downgrade() -> None:
    op.add_column("requests", sa.Column("is_fallback", sa.Boolean()))
    op.execute("UPDATE requests SET is_fallback = fallback_reason IS NOT NULL")
    op.alter_column("requests", "is_fallback", nullable=False)
    # Dropping a column also drops its foreign key and its index.
    op.drop_index("members_off_duty_until_idx")
    for table, name, *_ in (*_COLUMNS, *_COLUMNS_WITH_DEFAULT):
        op.drop_column(table, name)
