from dataclasses import dataclass

from tamnat.errors import ErrorCode, TooLargeError
from tamnat.media.models import MediaPurpose

MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class SizeLimit:
    max_bytes: int
    error_code: ErrorCode

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.max_bytes:
            message = f"the size limit is {self.max_bytes // MEGABYTE} MB"
            raise TooLargeError(self.error_code, message)


SLIP_LIMIT = SizeLimit(5 * MEGABYTE, ErrorCode.SLIP_TOO_LARGE)
FILE_LIMIT = SizeLimit(20 * MEGABYTE, ErrorCode.FILE_TOO_LARGE)


def get_upload_limit(purpose: str | None) -> SizeLimit:
    return SLIP_LIMIT if purpose == MediaPurpose.SLIP else FILE_LIMIT
