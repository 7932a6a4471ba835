from typing import Annotated

from pydantic import AfterValidator

from clasp.kinks.catalog import KINK_GROUPS
from clasp.kinks.models import KinkGroup
from clasp.schemas import ApiModel, remove_duplicates


def check_kink_id(kink_id: str) -> str:
    if kink_id not in KINK_GROUPS:
        raise ValueError("is not the id of a kink")
    return kink_id


KinkId = Annotated[str, AfterValidator(check_kink_id)]
KinkIds = Annotated[list[KinkId], AfterValidator(remove_duplicates)]


class KinkResponse(ApiModel):
    id: str
    name_key: str
    group: KinkGroup
