from clasp.schemas import ApiModel


class OperatorContact(ApiModel):
    name: str
    email: str
    address: str
