from typing import Annotated
from uuid import UUID

from fastapi import Path

EventId = Annotated[UUID, Path(alias="eventId")]
