from datetime import datetime
from typing import Annotated

from pydantic import Field

from clasp.schemas import ApiModel


class ReceiptSubmission(ApiModel):
    receipt: Annotated[str, Field(min_length=1)]


class Membership(ApiModel):
    is_member: bool
    member_until: datetime | None
