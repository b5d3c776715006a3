"""Accepts an uploaded file. No database connection is held while an image is converted."""

import asyncio
import mimetypes
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy import func
from sqlmodel import select

from tamnat.errors import ErrorCode, InvalidInputError, RateLimitError
from tamnat.media.images import convert_image
from tamnat.media.limits import get_upload_limit
from tamnat.media.models import Media, MediaPurpose
from tamnat.media.service import BINARY_MIME, NewFile
from tamnat.transaction import Transaction

MAX_UPLOADS_PER_HOUR = 120
MAX_FILE_NAME_LENGTH = 80

# Few threads, because a decoded image takes up to 200 MB.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def check_upload_rate(transaction: Transaction, uploader_id: UUID) -> None:
    statement = select(func.count()).where(
        Media.uploader_id == uploader_id, Media.created_at > transaction.now - timedelta(hours=1)
    )
    if (await transaction.session.exec(statement)).one() >= MAX_UPLOADS_PER_HOUR:
        message = f"the limit is {MAX_UPLOADS_PER_HOUR} uploads an hour per user"
        raise RateLimitError(ErrorCode.UPLOAD_RATE_LIMITED, message)


def sanitize_file_name(file_name: str) -> str:
    """Decodes the percent-encoding of a multipart header. A long name keeps its extension."""
    safe_name = re.sub(r'[\x00-\x1f\x7f/\\:*?"<>|\u202a-\u202e]', "_", unquote(file_name))
    return safe_name[-MAX_FILE_NAME_LENGTH:].strip(". ") or "file"


async def prepare_upload(*, content: bytes, file_name: str, purpose: MediaPurpose) -> NewFile:
    get_upload_limit(purpose).check_size(len(content))
    if not content:
        raise InvalidInputError(ErrorCode.FILE_EMPTY, "file must not be empty")

    image = await asyncio.get_running_loop().run_in_executor(image_executor, convert_image, content)
    if image:
        return NewFile("image.jpg", "image/jpeg", image.content, image)
    if purpose != MediaPurpose.CHAT:
        message = f"file must be a JPEG, PNG, WebP or HEIC image for purpose {purpose}"
        raise InvalidInputError(ErrorCode.IMAGE_INVALID, message)

    safe_name = sanitize_file_name(file_name)
    return NewFile(safe_name, mimetypes.guess_type(safe_name)[0] or BINARY_MIME, content)
