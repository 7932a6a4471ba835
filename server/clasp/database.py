"""Declarative base, column types and engine construction."""

import enum
import re
from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from psycopg import RawCursor
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Double,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    create_engine,
    event,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from clasp.clock import get_current_time

MAX_CONCURRENT_REQUESTS = 10
# Socket handlers and uploads open sessions outside the request limit.
POOL_SIZE = MAX_CONCURRENT_REQUESTS + 5
AFTER_COMMIT_KEY = "after_commit_callbacks"


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=get_enum_values),
    }


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def inline_constant(value: str) -> ColumnElement[Any]:
    """Render a program constant as an SQL literal.

    A prepared statement can use a partial index only when the index's constant is inline.
    """
    if not re.fullmatch(r"\w+", value):
        raise ValueError(f"value must be an identifier, got {value!r}")
    return literal_column(f"'{value}'")


def is_in_parameter(column: SQLColumnExpression[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Whether `column` is in the list of ids that is passed as `parameter_name`.

    The subquery hides the list's length, or PostgreSQL plans the statement anew for a short list.
    """
    ids = select(bindparam(parameter_name, type_=ARRAY(Uuid))).scalar_subquery()
    return column == any_(cast(ids, ARRAY(Uuid)))


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, is_autocommit: bool = False) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        isolation_level="AUTOCOMMIT" if is_autocommit else None,
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # The connection used last has the most prepared statements and the warmest caches.
        pool_use_lifo=True,
        hide_parameters=True,
        # With native $1 placeholders, psycopg does not parse long statements on every execution.
        paramstyle="numeric_dollar",
        connect_args={
            "cursor_factory": RawCursor,
            "connect_timeout": 5,
            # JIT compilation takes longer than any statement of this application runs.
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_pending_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(AFTER_COMMIT_KEY, []):
            callback()


@event.listens_for(Session, "after_transaction_end")
def discard_pending_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_KEY, None)
