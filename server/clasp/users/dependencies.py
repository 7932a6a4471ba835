from typing import Annotated
from uuid import UUID

from fastapi import Path

UserId = Annotated[UUID, Path(alias="userId")]
