from clasp.auth.schemas import OneTimeCode
from clasp.schemas import ApiModel, Email


class EmailChangeRequest(ApiModel):
    email: Email


class EmailChange(EmailChangeRequest):
    code: OneTimeCode
