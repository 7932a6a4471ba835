from typing import Annotated

from pydantic import AfterValidator, Field

from clasp.schemas import ApiModel, Email
from clasp.users.models import Language


def remove_separators(code: str) -> str:
    return "".join(character for character in code if character.isalnum())


OneTimeCode = Annotated[str, Field(max_length=32), AfterValidator(remove_separators)]


class CodeRequest(ApiModel):
    email: Email
    language: Language = Language.EN


class VerifyRequest(CodeRequest):
    code: OneTimeCode


class RefreshRequest(ApiModel):
    refresh_token: str


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
