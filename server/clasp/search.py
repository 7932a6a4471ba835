"""Text search that ignores case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, select
from sqlalchemy.dialects.postgresql import ARRAY

SearchText = str | SQLColumnExpression[Any]


def normalize_text(text: SearchText) -> ColumnElement[str]:
    return func.normalize_text(text, type_=Text)


def contains_normalized_text(
    normalized_column: SQLColumnExpression[Any], query: SearchText
) -> ColumnElement[bool]:
    """Match `query` literally, anywhere in a column that stores `normalize_text` of another."""
    # A subquery, which a generic plan evaluates once and not for each row.
    return normalized_column.like(select(func.contains_pattern(query)).scalar_subquery())


def contains_text(column: SQLColumnExpression[Any], query: SearchText) -> ColumnElement[bool]:
    """Normalizes `column` in every row, which suits up to about a thousand rows."""
    return contains_normalized_text(normalize_text(column), query)


def contains_ngrams(
    normalized_column: SQLColumnExpression[Any], query: SearchText
) -> ColumnElement[bool]:
    """A condition that `contains_normalized_text` implies and a GIN index of n-grams answers.

    Unlike pg_trgm, it also narrows a `query` of one or two characters, or of symbols only.
    """
    column_ngrams = func.extract_ngrams(normalized_column, type_=ARRAY(Text))
    return column_ngrams.contains(func.extract_ngrams(normalize_text(query)))
