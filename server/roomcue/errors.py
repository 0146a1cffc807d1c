"""The API's error codes and the one exception that carries them."""

from enum import StrEnum, auto

from pydantic_core import ErrorDetails


class ErrorCode(StrEnum):
    SESSION_EXPIRED = auto()
    MEMBER_DEACTIVATED = auto()
    OFFICE_INACTIVE = auto()
    INVALID_CODE = auto()
    FORBIDDEN = auto()
    NOT_RECIPIENT = auto()
    BUILT_IN_SIGNAL = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ALREADY_ASSIGNED = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_REASSIGNED = auto()
    STATUS_CONFLICT = auto()
    ACTION_OBSOLETE = auto()
    DUPLICATE_NAME = auto()
    ALREADY_MEMBER = auto()
    ALREADY_INVITED = auto()
    PLAN_LIMIT = auto()
    COUNT_LIMIT = auto()
    LAST_ADMIN = auto()
    INVITE_INVALID = auto()
    PAIRING_CODE_INVALID = auto()
    BODY_TOO_LARGE = auto()
    INVALID_FIELD = auto()
    INVALID_REFERENCE = auto()
    NO_RECIPIENT = auto()
    EMAIL_NOT_INVITED = auto()
    CODE_LIMIT = auto()
    RESEND_LIMIT = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()


CODES_BY_STATUS = {
    401: (
        ErrorCode.SESSION_EXPIRED,
        ErrorCode.MEMBER_DEACTIVATED,
        ErrorCode.OFFICE_INACTIVE,
        ErrorCode.INVALID_CODE,
    ),
    403: (ErrorCode.FORBIDDEN, ErrorCode.NOT_RECIPIENT, ErrorCode.BUILT_IN_SIGNAL),
    404: (ErrorCode.NOT_FOUND,),
    405: (ErrorCode.METHOD_NOT_ALLOWED,),
    409: (
        ErrorCode.ALREADY_ASSIGNED,
        ErrorCode.REQUEST_CANCELLED,
        ErrorCode.REQUEST_REASSIGNED,
        ErrorCode.STATUS_CONFLICT,
        ErrorCode.ACTION_OBSOLETE,
        ErrorCode.DUPLICATE_NAME,
        ErrorCode.ALREADY_MEMBER,
        ErrorCode.ALREADY_INVITED,
        ErrorCode.PLAN_LIMIT,
        ErrorCode.COUNT_LIMIT,
        ErrorCode.LAST_ADMIN,
    ),
    410: (ErrorCode.INVITE_INVALID, ErrorCode.PAIRING_CODE_INVALID),
    413: (ErrorCode.BODY_TOO_LARGE,),
    422: (
        ErrorCode.INVALID_FIELD,
        ErrorCode.INVALID_REFERENCE,
        ErrorCode.NO_RECIPIENT,
        ErrorCode.EMAIL_NOT_INVITED,
    ),
    429: (ErrorCode.CODE_LIMIT, ErrorCode.RESEND_LIMIT),
    500: (ErrorCode.INTERNAL_ERROR,),
    503: (ErrorCode.DATABASE_UNAVAILABLE, ErrorCode.MAIL_UNAVAILABLE),
}
STATUS_BY_CODE = {code: status for status, codes in CODES_BY_STATUS.items() for code in codes}


class ApiError(Exception):
    """A rejected call. `details` are the optional fields of `ErrorResponse`."""

    def __init__(self, code: ErrorCode, message: str, **details: str | int | None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


def build_field_error(field: str, reason: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_FIELD, f"{field}: {reason}", field=field)


def build_reference_error(field: str, value: object) -> ApiError:
    message = f"{field}: {value} is unknown, archived or not selectable"
    return ApiError(ErrorCode.INVALID_REFERENCE, message, field=field)


def build_count_error(resource: str, limit: int) -> ApiError:
    message = f"the limit of {limit} {resource.replace('_', ' ')} is reached"
    return ApiError(ErrorCode.COUNT_LIMIT, message, limit=limit, resource=resource)


def get_validation_message(detail: ErrorDetails) -> str:
    """Return Pydantic's message without the prefix that it adds to a validator's `ValueError`."""
    return detail["msg"].removeprefix("Value error, ")
