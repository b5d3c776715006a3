"""Signed, expiring URLs. Whoever builds one has already checked that the user may see the file."""

import hashlib
from uuid import UUID

from itsdangerous import Signer

from tamnat.errors import ErrorCode, ForbiddenError
from tamnat.media.models import Media
from tamnat.media.schemas import FileRead, ImageRead, MediaVariant, SignatureParams
from tamnat.transaction import Transaction

# A URL is the same throughout a window, so that it can be cached, and valid for one window more.
URL_WINDOW_SECONDS = 6 * 60 * 60


def create_signer(transaction: Transaction) -> Signer:
    return Signer(transaction.context.secret_key, salt="media", digest_method=hashlib.sha256)


def build_unsigned_url(key: UUID, variant: MediaVariant, expires: int) -> str:
    return f"/media/{key}/{variant}?expires={expires}"


def build_signed_url(transaction: Transaction, key: UUID, variant: MediaVariant) -> str:
    window_index = int(transaction.now.timestamp()) // URL_WINDOW_SECONDS
    url = build_unsigned_url(key, variant, expires=(window_index + 2) * URL_WINDOW_SECONDS)
    return f"{url}&signature={create_signer(transaction).get_signature(url).decode()}"


def verify_signature(
    transaction: Transaction, key: UUID, variant: MediaVariant, params: SignatureParams
) -> None:
    url = build_unsigned_url(key, variant, params.expires)
    is_authentic = create_signer(transaction).verify_signature(url, params.signature)
    if not is_authentic or params.expires <= transaction.now.timestamp():
        raise ForbiddenError(ErrorCode.FORBIDDEN, "signature is invalid or has expired")


def build_image_read(transaction: Transaction, key: UUID) -> ImageRead:
    return ImageRead(
        key=key,
        url=build_signed_url(transaction, key, MediaVariant.ORIGINAL),
        thumbnail_url=build_signed_url(transaction, key, MediaVariant.THUMBNAIL),
    )


def build_file_read(transaction: Transaction, media: Media) -> FileRead:
    links = build_image_read(transaction, media.key)
    return FileRead(
        **media.model_dump(),
        url=links.url,
        thumbnail_url=links.thumbnail_url if media.is_image else None,
    )
