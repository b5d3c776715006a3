from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from tamnat.database import Table, build_enum_type


class MediaPurpose(StrEnum):
    PHOTO = auto()
    SLIP = auto()
    CHAT = auto()
    DOWNLOAD = auto()


class Media(Table, table=True):
    """A stored file. It is deleted at `expires_at`, which attaching it clears."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "uploader_id", "created_at"),)

    key: UUID = Field(default_factory=uuid4, primary_key=True)
    uploader_id: UUID = Field(foreign_key="users.id")
    purpose: MediaPurpose = Field(sa_type=build_enum_type(MediaPurpose))
    file_name: str
    mime: str
    size_bytes: int
    sha256: str
    width: int | None = None
    height: int | None = None
    created_at: datetime
    expires_at: datetime | None = Field(index=True)

    @property
    def is_image(self) -> bool:
        return self.width is not None
