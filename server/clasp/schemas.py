"""The base class and field types of request and response bodies."""

from typing import Annotated, Any, Self, TypeVar

import regex
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    model_validator,
)
from pydantic.alias_generators import to_camel

Value = TypeVar("Value")

GRAPHEME_PATTERN = regex.compile(r"\X")
# Above the longest emoji sequence; bounds text that stacks combining marks.
MAX_CODE_POINTS_PER_GRAPHEME = 16


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


def limit_text_length(max_length: int, *, min_length: int = 0) -> AfterValidator:
    """Validate user text, counting graphemes as the app does."""

    def validate_text(text: str) -> str:
        if "\x00" in text:
            raise ValueError("must not contain NUL characters")
        is_oversized = len(text) > max_length * MAX_CODE_POINTS_PER_GRAPHEME
        if is_oversized or not min_length <= len(GRAPHEME_PATTERN.findall(text)) <= max_length:
            raise ValueError(f"must have {min_length} to {max_length} characters")
        return text

    return AfterValidator(validate_text)


def remove_duplicates(values: list[Value]) -> list[Value]:
    return list(dict.fromkeys(values))


def normalize_email(value: Any) -> Any:
    return value.strip().lower() if isinstance(value, str) else value


# A response field that is absent, not null, when it has no value or is hidden from the viewer.
Omittable = Annotated[Value | None, Field(exclude_if=lambda value: value is None)]
Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CityName = Annotated[str, limit_text_length(100, min_length=1)]
SearchQuery = Annotated[str, limit_text_length(100)]
ClientId = Annotated[str, Field(pattern=r"^[\w.:-]{1,64}$")]


class OptionalCoordinates(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self
