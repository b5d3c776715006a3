"""The base of every request and response schema, and the field types that features share."""

import string
from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar

from fastapi import Query
from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tamnat.codes import normalize_code
from tamnat.errors import ErrorCode
from tamnat.money import to_satang
from tamnat.phone import parse_mobile_number, parse_phone_number
from tamnat.text import ZERO_WIDTH_CHARACTERS

MAX_AMOUNT_BAHT = 1_000_000
BLANK_CHARACTERS = string.whitespace + ZERO_WIDTH_CHARACTERS


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )

    def to_json(self) -> dict[str, Any]:
        return self.model_dump(mode="json", by_alias=True)


ModelT = TypeVar("ModelT", bound=ApiModel)
FromQuery = Annotated[ModelT, Query()]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class CountRead(ApiModel):
    count: int


def clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise ValueError("text must not contain a NUL character")
    return value.strip().strip(BLANK_CHARACTERS)


CleanText = BeforeValidator(clean_text)

Name = Annotated[str, Field(min_length=1, max_length=80), CleanText]
Reason = Annotated[str, Field(min_length=1, max_length=200), CleanText]
Paragraph = Annotated[str, Field(max_length=1000), CleanText]
SearchQuery = Annotated[str, Field(max_length=100), CleanText]
Token = Annotated[str, Field(max_length=4096, pattern=r"^[!-~]+$")]
Code = Annotated[str, Field(max_length=40), CleanText, AfterValidator(normalize_code)]
MobileNumber = Annotated[str, Field(max_length=40), CleanText, AfterValidator(parse_mobile_number)]
PhoneNumber = Annotated[str, Field(max_length=40), CleanText, AfterValidator(parse_phone_number)]

SerialId = Annotated[int, Field(ge=1, le=2**53)]
Baht = Annotated[int, Field(ge=0, le=MAX_AMOUNT_BAHT)]
Satang = Annotated[int, Field(ge=0, le=to_satang(MAX_AMOUNT_BAHT))]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

IsoWeekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday and 7 is Sunday.")]
# The bounds also refuse a Buddhist Era year.
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
