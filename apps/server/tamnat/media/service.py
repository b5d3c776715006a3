import asyncio
import hashlib
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlmodel import col, delete

from tamnat.errors import ErrorCode, InvalidInputError
from tamnat.media.images import ConvertedImage
from tamnat.media.links import build_file_read
from tamnat.media.models import Media, MediaPurpose
from tamnat.media.schemas import FileRead, MediaVariant
from tamnat.transaction import Transaction

BINARY_MIME = "application/octet-stream"
UNATTACHED_LIFETIME = timedelta(days=30)
DOWNLOAD_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class NewFile:
    file_name: str
    mime: str
    content: bytes
    image: ConvertedImage | None = None


def get_storage_name(key: UUID, variant: MediaVariant) -> str:
    return f"{key}.{variant}"


async def save_media(
    transaction: Transaction, file: NewFile, *, uploader_id: UUID, purpose: MediaPurpose
) -> FileRead:
    lifetime = DOWNLOAD_LIFETIME if purpose == MediaPurpose.DOWNLOAD else UNATTACHED_LIFETIME
    digest = await asyncio.to_thread(hashlib.sha256, file.content)
    media = Media(
        uploader_id=uploader_id,
        purpose=purpose,
        file_name=file.file_name,
        mime=file.mime,
        size_bytes=len(file.content),
        sha256=digest.hexdigest(),
        created_at=transaction.now,
        expires_at=transaction.now + lifetime,
    )
    storage = transaction.context.media_storage
    await storage.save_file(get_storage_name(media.key, MediaVariant.ORIGINAL), file.content)
    if image := file.image:
        media.width, media.height = image.width, image.height
        await storage.save_file(
            get_storage_name(media.key, MediaVariant.THUMBNAIL), image.thumbnail
        )
    transaction.session.add(media)
    return build_file_read(transaction, media)


async def attach_media(
    transaction: Transaction, key: UUID, *, uploader_id: UUID, purpose: MediaPurpose
) -> Media:
    """Clears an upload's expiry. `key` is attached only once, so no two rows share a file."""
    media = await transaction.session.get(Media, key, with_for_update=True)
    if (
        media is None
        or media.uploader_id != uploader_id
        or media.purpose != purpose
        or media.expires_at is None
    ):
        message = f"key {key} is not an unattached {purpose} upload of this user"
        raise InvalidInputError(ErrorCode.MEDIA_UNAVAILABLE, message)
    media.expires_at = None
    return media


async def replace_photos(
    transaction: Transaction, *, old_keys: list[UUID], new_keys: list[UUID], uploader_id: UUID
) -> None:
    for key in sorted(set(new_keys) - set(old_keys)):
        await attach_media(transaction, key, uploader_id=uploader_id, purpose=MediaPurpose.PHOTO)
    await delete_media(transaction, set(old_keys) - set(new_keys))


async def delete_media(transaction: Transaction, keys: Collection[UUID]) -> None:
    if not keys:
        return
    await transaction.session.exec(delete(Media).where(col(Media.key).in_(keys)))
    delete_file = transaction.context.media_storage.delete_file
    for key in keys:
        for variant in MediaVariant:
            transaction.run_after_commit(partial(delete_file, get_storage_name(key, variant)))
