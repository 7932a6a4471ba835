"""Index Discover's filters and the map, and move `last_active_at` to a table of its own."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

IS_ACTIVE = "status = 'active' AND profile_completed_at IS NOT NULL"


def create_functions() -> None:
    # The cost keeps the planner from evaluating it per row where the index can answer.
    op.execute("""
        CREATE FUNCTION extract_ngrams(value text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
        RETURN ARRAY(
            SELECT substr(value, start, size)
            FROM generate_series(1, 3) AS size,
                generate_series(1, length(value) - size + 1) AS start
        )
    """)
    # The centre of the cell at level 13 of the map's grid, whose rows are 360 / 2^13 degrees high.
    op.execute("""
        CREATE FUNCTION snap_map_lat(lat float8) RETURNS float8
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN (floor((lat + 90) / (360 / 2 ^ 13)) + 0.5) * (360 / 2 ^ 13) - 90
    """)
    op.execute("""
        CREATE FUNCTION snap_map_lng(lat float8, lng float8) RETURNS float8
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN (
            SELECT (floor((lng + 180) / 360 * column_count) + 0.5) * (360 / column_count) - 180
            FROM greatest(1, floor(2 ^ 13 * cos(radians(snap_map_lat(lat))))) AS column_count
        )
    """)


def move_last_active_at() -> None:
    op.create_table(
        "user_activity",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_activity_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_user_activity")),
    )
    op.execute(
        "INSERT INTO user_activity SELECT id, last_active_at FROM users WHERE status <> 'deleted'"
    )
    op.drop_column("users", "last_active_at")


def add_generated_columns() -> None:
    # One statement rewrites the table once.
    op.execute("""
        ALTER TABLE users
        ADD normalized_name text NOT NULL GENERATED ALWAYS AS (normalize_text(display_name)) STORED,
        ADD map_lat float8 GENERATED ALWAYS AS (snap_map_lat(home_lat)) STORED,
        ADD map_lng float8 GENERATED ALWAYS AS (snap_map_lng(home_lat, home_lng)) STORED,
        ADD distance_level text GENERATED ALWAYS AS (visibility ->> 'distance') STORED,
        ADD age_level text GENERATED ALWAYS AS (visibility ->> 'age') STORED,
        ADD kinks_level text GENERATED ALWAYS AS (visibility ->> 'kinks') STORED,
        ADD last_active_level text GENERATED ALWAYS AS (visibility ->> 'lastActive') STORED
    """)


def create_indexes() -> None:
    gin_options = {"postgresql_using": "gin", "postgresql_with": {"fastupdate": "off"}}
    op.create_index("ix_users_birthday", "users", ["birthday"])
    op.create_index("ix_users_kink_ids", "users", ["kink_ids"], **gin_options)
    op.create_index(
        "ix_users_name_ngrams",
        "users",
        [sa.text("extract_ngrams(normalized_name)")],
        **gin_options,
    )
    op.create_index(
        "ix_users_public_map_cell",
        "users",
        ["map_lat", "map_lng"],
        postgresql_where=sa.text(f"{IS_ACTIVE} AND distance_level = 'everyone'"),
    )
    op.create_index(
        "ix_users_discover_filters",
        "users",
        ["map_lat", "map_lng"],
        postgresql_include=[
            *("id", "home_lat", "home_lng", "member_until", "earned_rank", "birthday"),
            *("distance_level", "age_level", "last_active_level", "kinks_level", "kink_ids"),
        ],
        postgresql_where=sa.text(IS_ACTIVE),
    )


def upgrade() -> None:
    op.drop_index("ix_users_display_name_trigram")
    op.drop_index("ix_users_public_home")
    create_functions()
    move_last_active_at()
    add_generated_columns()
    create_indexes()
    # An index-only scan reads every heap page that has changed since the last vacuum.
    op.execute("""
        ALTER TABLE users SET (
            autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002
        )
    """)
    op.execute("ANALYZE users, user_activity")
