"""The contract between the socket server and the domains that handle its events."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy.orm import Session

from clasp.errors import ErrorResponse
from clasp.schemas import ApiModel, Omittable
from clasp.users.models import User


class Acknowledgement(ApiModel):
    error: Omittable[ErrorResponse] = None


@dataclass(frozen=True)
class ClientEvent:
    """`handler` runs in one transaction, with the sender and a validated `payload_type`."""

    name: str
    payload_type: type[ApiModel]
    handler: Callable[[Session, User, Any], Acknowledgement]
    acknowledgement_type: type[Acknowledgement] = Acknowledgement


# Replaces the ids of a published payload with the content to emit; None drops the event.
PayloadLoader = Callable[[Session, Any], ApiModel | None]
