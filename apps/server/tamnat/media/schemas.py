from enum import StrEnum, auto
from uuid import UUID

from tamnat.schemas import ApiModel, Token


class MediaVariant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()


class SignatureParams(ApiModel):
    expires: int
    signature: Token


class ImageRead(ApiModel):
    """The URLs are signed, expire, and are relative to the API's address."""

    key: UUID
    url: str
    thumbnail_url: str


class FileRead(ApiModel):
    """`thumbnailUrl`, `width` and `height` are null unless the file is an image."""

    key: UUID
    url: str
    thumbnail_url: str | None
    file_name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None
