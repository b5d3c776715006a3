"""Accepts an uploaded file. No database connection is held while an image is converted."""

import asyncio
import mimetypes
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import PurePosixPath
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
# At 3 bytes a Thai character, a name stays within a file system's 255 bytes.
MAX_STEM_LENGTH = 70
MAX_SUFFIX_LENGTH = 10
# Control characters, those that file systems reserve, and bidirectional overrides.
UNSAFE_CHARACTER_PATTERN = re.compile(r'[\x00-\x1f\x7f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]')

# Few threads, because a decoded image takes up to 200 MB.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def check_upload_rate(transaction: Transaction, uploader_id: UUID) -> None:
    statement = select(func.count()).where(
        Media.uploader_id == uploader_id,
        Media.purpose != MediaPurpose.DOWNLOAD,
        Media.created_at > transaction.now - timedelta(hours=1),
    )
    if (await transaction.session.exec(statement)).one() >= MAX_UPLOADS_PER_HOUR:
        message = f"the limit is {MAX_UPLOADS_PER_HOUR} uploads an hour per user"
        raise RateLimitError(ErrorCode.UPLOAD_RATE_LIMITED, message)


def sanitize_file_name(file_name: str) -> str:
    """A long name keeps its beginning and its extension."""
    path = PurePosixPath(UNSAFE_CHARACTER_PATTERN.sub("_", file_name).strip(". ") or "file")
    return path.stem[:MAX_STEM_LENGTH] + path.suffix[:MAX_SUFFIX_LENGTH]


async def prepare_upload(*, content: bytes, file_name: str, purpose: MediaPurpose) -> NewFile:
    get_upload_limit(purpose).check_size(len(content))
    if not content:
        raise InvalidInputError(ErrorCode.FILE_EMPTY, "file must not be empty")

    # A photo is public, and the name of its source file is not meant to be.
    safe_name = sanitize_file_name(file_name) if purpose == MediaPurpose.CHAT else "image"
    image = await asyncio.get_running_loop().run_in_executor(image_executor, convert_image, content)
    if image:
        return NewFile(f"{PurePosixPath(safe_name).stem}.jpg", "image/jpeg", image.content, image)
    if purpose != MediaPurpose.CHAT:
        message = f"file must be a JPEG, PNG, WebP or HEIC image for purpose {purpose}"
        raise InvalidInputError(ErrorCode.IMAGE_INVALID, message)
    return NewFile(safe_name, mimetypes.guess_type(safe_name)[0] or BINARY_MIME, content)
