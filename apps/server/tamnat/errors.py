"""The API's errors. `code` is stable, and the app maps it to Thai; `message` is for developers."""

from enum import StrEnum, auto

from starlette.exceptions import HTTPException


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    BODY_TOO_LARGE = auto()
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_RESEND_TOO_SOON = auto()
    CODE_RATE_LIMITED = auto()
    MAIL_UNAVAILABLE = auto()
    MAIL_RECIPIENT_REFUSED = auto()
    LINE_REJECTED = auto()
    LINE_TOKEN_EXPIRED = auto()
    LINE_UNAVAILABLE = auto()
    LINE_ACCOUNT_MISMATCH = auto()
    PROFILE_INCOMPLETE = auto()
    DELETION_BLOCKED = auto()

    SLIP_TOO_LARGE = auto()
    FILE_TOO_LARGE = auto()
    FILE_EMPTY = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_INVALID = auto()
    MEDIA_UNAVAILABLE = auto()
    UPLOAD_RATE_LIMITED = auto()

    STORE_CLOSED = auto()
    CLOSURE_BLOCKED = auto()
    CATALOG_LIMIT_REACHED = auto()
    INVITATION_INVALID = auto()
    ALREADY_OPERATOR = auto()
    SELF_SERVICE_FORBIDDEN = auto()

    SLOT_TAKEN = auto()
    SLOT_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()
    STAFF_UNAVAILABLE = auto()
    NO_FREE_TIME = auto()
    BOOKING_LIMIT_REACHED = auto()
    HOLD_EXISTS = auto()
    ACTION_NOT_ALLOWED = auto()
    QUEUE_DATE_FIXED = auto()
    AMOUNT_CHANGED = auto()
    DATE_NOT_FULL = auto()

    BANK_DETAILS_REQUIRED = auto()
    INSUFFICIENT_BALANCE = auto()
    WALLET_LIMIT_EXCEEDED = auto()
    SLIP_DUPLICATE = auto()
    TOPUP_ALREADY_REVIEWED = auto()
    INSUFFICIENT_POINTS = auto()
    REWARD_UNAVAILABLE = auto()
    VOUCHER_NOT_FOUND = auto()
    VOUCHER_USED = auto()
    VOUCHER_EXPIRED = auto()
    VOUCHER_NOT_APPLICABLE = auto()

    REVIEW_EXISTS = auto()
    MESSAGE_RATE_LIMITED = auto()


class AppError(HTTPException):
    status_code: int

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(self.status_code, message)
        self.code = code


class UnauthenticatedError(AppError):
    status_code = 401

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, message)


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    """Also raised for a row that the user may not know about."""

    status_code = 404

    def __init__(self, resource: str, identifier: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} {identifier} was not found")


class ConflictError(AppError):
    status_code = 409


class TooLargeError(AppError):
    status_code = 413


class InvalidInputError(AppError):
    status_code = 422


class RateLimitError(AppError):
    status_code = 429


class InternalError(AppError):
    status_code = 500


class UpstreamError(AppError):
    """A service that the server depends on failed; the request can be retried."""

    status_code = 503
