from clasp.schemas import ApiModel
from clasp.users.models import AgeStatus


class AgeCheckHandOff(ApiModel):
    url: str


class AgeCheckResult(ApiModel):
    status: AgeStatus
