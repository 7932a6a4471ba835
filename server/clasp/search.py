"""Text search that ignores case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func

SearchText = str | SQLColumnExpression[Any]


def normalize_text(text: SearchText) -> ColumnElement[str]:
    return func.normalize_text(text, type_=Text)


def contains_text(column: SQLColumnExpression[Any], query: SearchText) -> ColumnElement[bool]:
    """Match `query` literally, anywhere in `column`; a trigram index on normalize_text applies."""
    return normalize_text(column).like(func.contains_pattern(query))
