"""Upgrades of a database that already holds members."""

import os
from datetime import UTC, datetime

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import select, text

from clasp.database import create_database_engine
from clasp.migrate import ALEMBIC_CONFIG_PATH
from clasp.users.models import User, UserActivity
from dev.databases import create_database, drop_database, replace_database_name

LAST_ACTIVE_AT = datetime(2026, 5, 4, 3, 2, tzinfo=UTC)
INSERT_USER_AT_0002 = text("""
    INSERT INTO users (
        id, status, age_status, is_moderator, language, display_name, pronouns, bio, city,
        home_lat, home_lng, photo_keys, kink_ids, message_policy, visibility, earned_rank,
        created_at, last_active_at
    )
    VALUES (
        gen_random_uuid(), 'active', 'passed', false, 'en', 'László', '', '', 'Berlin',
        52.525, 13.405, '{}', '{}', 'everyone', '{"distance": "friends"}', 0,
        now(), :last_active_at
    )
""")


@pytest.fixture(scope="module")
def upgraded_connection(database_url):
    url = replace_database_name(database_url, f"clasp_test_upgrade_{os.getpid()}")
    create_database(url)
    engine = create_database_engine(url)
    try:
        with engine.begin() as connection:
            config = Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection})
            command.upgrade(config, "0002")
            connection.execute(INSERT_USER_AT_0002, {"last_active_at": LAST_ACTIVE_AT})
            command.upgrade(config, "head")
            yield connection
    finally:
        engine.dispose()
        drop_database(url)


def test_upgrade_keeps_the_last_activity(upgraded_connection):
    assert upgraded_connection.scalar(select(UserActivity.last_active_at)) == LAST_ACTIVE_AT


@pytest.mark.parametrize(
    ("column", "expected_value"),
    [
        (User.normalized_name, "laszlo"),
        (User.distance_level, "friends"),
        (User.kinks_level, None),
        (User.map_lat, pytest.approx(52.525, abs=0.022)),
        (User.map_lng, pytest.approx(13.405, abs=0.037)),
    ],
)
def test_upgrade_fills_the_generated_columns(upgraded_connection, column, expected_value):
    assert upgraded_connection.scalar(select(column)) == expected_value
