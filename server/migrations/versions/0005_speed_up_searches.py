"""Store the normalized text of events and venues, and index event and moderation lists."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def add_normalized_column(table_name: str, column_name: str) -> None:
    expression = sa.Computed(f"normalize_text({column_name})", persisted=True)
    op.add_column(
        table_name, sa.Column(f"normalized_{column_name}", sa.Text(), expression, nullable=False)
    )


def upgrade() -> None:
    add_normalized_column("events", "title")
    add_normalized_column("events", "city")
    add_normalized_column("venues", "name")
    add_normalized_column("venues", "city")
    op.drop_index("ix_events_start_at_id", "events")
    op.create_index("ix_events_start_at_id_end_at", "events", ["start_at", "id", "end_at"])
    op.create_index("ix_clubs_content_changed_at_id", "clubs", ["content_changed_at", "id"])
    op.create_index("ix_events_content_changed_at_id", "events", ["content_changed_at", "id"])
    op.create_index(
        "ix_users_suspended",
        "users",
        ["created_at", "id"],
        postgresql_where=sa.text("status = 'suspended'"),
    )
