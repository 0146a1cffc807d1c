"""Add a key, an icon and timers to the signal types."""

import sqlalchemy as sa
from alembic import op

revision = "8b42d6e1a7c3"
down_revision = "3f1c9a7d52be"

# The definition and the value for existing rows of each new NOT NULL column.
_NEW_COLUMNS = (
    ("icon", sa.Text(), "notifications"),
    ("late_after_minutes", sa.SmallInteger(), "10"),
    ("alert_delay_minutes", sa.SmallInteger(), "0"),
)


def upgrade() -> None:
    for name, column_type, value in _NEW_COLUMNS:
        column = sa.Column(name, column_type, nullable=False, server_default=value)
        op.add_column("signal_types", column)
        op.alter_column("signal_types", name, server_default=None)
    op.create_check_constraint(
        op.f("signal_types_late_after_minutes_check"),
        "signal_types",
        "late_after_minutes BETWEEN 1 AND 240",
    )
    op.create_check_constraint(
        op.f("signal_types_alert_delay_minutes_check"),
        "signal_types",
        "alert_delay_minutes BETWEEN 0 AND 120",
    )

    op.add_column("signal_types", sa.Column("built_in_key", sa.Text(), nullable=True))
    op.execute(
        """
        UPDATE signal_types SET built_in_key = known.key, icon = known.icon
        FROM (VALUES
            ('Ready for check', 'ready_for_check', 'search'),
            ('Patient seated', 'patient_seated', 'person'),
            ('Step out first', 'step_out_first', 'exit'),
            ('Urgent', 'urgent', 'alert-circle')
        ) AS known (label, key, icon)
        WHERE signal_types.built_in AND signal_types.label = known.label
        """
    )
    op.drop_column("signal_types", "built_in")

    # A new `directory_version` makes every device fetch the signal types again.
    op.execute("UPDATE offices SET version = version + 1, directory_version = version + 1")


def downgrade() -> None:
    op.add_column("signal_types", sa.Column("built_in", sa.Boolean(), nullable=True))
    op.execute("UPDATE signal_types SET built_in = built_in_key IS NOT NULL")
    op.alter_column("signal_types", "built_in", nullable=False)
    op.drop_column("signal_types", "built_in_key")
    for name, _, _ in _NEW_COLUMNS:
        op.drop_column("signal_types", name)
