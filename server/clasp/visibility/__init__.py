"""SQL predicates that decide who may see whom. Each rule is written here once.

An id argument is a value, a column, or `VIEWER_ID` in a statement that is built once and executed
with `{"viewer_id": ...}`. Subqueries use private aliases and correlate everything else, so a
predicate works at any nesting depth.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, Uuid, bindparam

IdExpression = UUID | SQLColumnExpression[Any]

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
