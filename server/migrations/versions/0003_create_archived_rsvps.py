"""Create the table of RSVPs that outlive their event."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "archived_rsvps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.Column(
            "event_type", postgresql.ENUM(name="eventtype", create_type=False), nullable=False
        ),
        sa.Column("status", postgresql.ENUM(name="rsvpstatus", create_type=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_archived_rsvps_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_archived_rsvps")),
    )
    op.create_index(op.f("ix_archived_rsvps_user_id"), "archived_rsvps", ["user_id"], unique=False)
