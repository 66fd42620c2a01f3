from enum import StrEnum, auto
from typing import Any

from pydantic import Field

from app.schemas import ResponseModel


class ErrorCode(StrEnum):
    CODE_WRONG = auto()
    CODE_EXPIRED = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    BATCH_TOO_LARGE = auto()
    RECORD_LIMIT_REACHED = auto()
    INVALID_REQUEST = auto()
    INVALID_RECORDS = auto()
    UNKNOWN_CURRENCY = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    RATES_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.CODE_WRONG: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.BATCH_TOO_LARGE: 413,
    ErrorCode.RECORD_LIMIT_REACHED: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_RECORDS: 422,
    ErrorCode.UNKNOWN_CURRENCY: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.RATES_UNAVAILABLE: 503,
}


class InvalidRecord(ResponseModel):
    index: int = Field(description="The record's index in the request's `records`")
    message: str


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str = Field(description="For developers; never contains the rejected input")
    invalid_records: list[InvalidRecord] | None = Field(
        default=None, description="Present with `invalid_records` only"
    )


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        headers: dict[str, str] | None = None,
        invalid_records: list[InvalidRecord] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, invalid_records=invalid_records)
        self.status_code = STATUS_BY_ERROR_CODE[code]
        self.headers = headers


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Returns a route's OpenAPI `responses` for codes, plus the error that any route can give."""
    codes_by_status: dict[int, list[str]] = {}
    for code in (*codes, ErrorCode.DATABASE_UNAVAILABLE):
        codes_by_status.setdefault(STATUS_BY_ERROR_CODE[code], []).append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }
