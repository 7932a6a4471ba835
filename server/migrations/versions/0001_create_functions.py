"""Create the extensions and the SQL functions for search and distance."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("cube", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is not immutable, so an index needs this wrapper with a fixed dictionary.
    op.execute("""
        CREATE FUNCTION normalize_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent'::regdictionary, value))
    """)
    op.execute(r"""
        CREATE FUNCTION contains_pattern(query text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN '%' || regexp_replace(normalize_text(query), '([%_\\])', '\\\1', 'g') || '%'
    """)
    # float8smaller clamps rounding errors like least(), but returns NULL for a NULL coordinate.
    op.execute("""
        CREATE FUNCTION haversine_km(lat_a float8, lng_a float8, lat_b float8, lng_b float8)
        RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN 2 * 6371.0088 * asin(sqrt(float8smaller(1,
            (1 - cos(radians(lat_b - lat_a))) / 2
            + cos(radians(lat_a)) * cos(radians(lat_b)) * (1 - cos(radians(lng_b - lng_a))) / 2
        )))
    """)
