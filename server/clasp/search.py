"""Text search that ignores case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func
from sqlalchemy.dialects.postgresql import ARRAY

SearchText = str | SQLColumnExpression[Any]


def normalize_text(text: SearchText) -> ColumnElement[str]:
    return func.normalize_text(text, type_=Text)


def contains_text(column: SQLColumnExpression[Any], query: SearchText) -> ColumnElement[bool]:
    """Match `query` literally, anywhere in `column`."""
    return normalize_text(column).like(func.contains_pattern(query))


def contains_ngrams(
    normalized_column: SQLColumnExpression[Any], query: SearchText
) -> ColumnElement[bool]:
    """A condition that `contains_text` implies, for a column with a GIN index of its n-grams.

    Unlike pg_trgm, it also narrows a `query` of one or two characters, or of symbols only.
    """
    column_ngrams = func.extract_ngrams(normalized_column, type_=ARRAY(Text))
    return column_ngrams.contains(func.extract_ngrams(normalize_text(query)))
