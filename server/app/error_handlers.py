import logging
from collections.abc import Sequence

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import InterfaceError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.errors import ApiError, ErrorCode, InvalidRecord

logger = logging.getLogger(__name__)

ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def create_error_response(error: ApiError) -> Response:
    content = error.body.model_dump(by_alias=True, exclude_none=True)
    return JSONResponse(content, error.status_code, error.headers)


def describe_violation(violation: ErrorDetails) -> str:
    # Pydantic's message can quote the input, and so does the location of an unknown field.
    is_unknown_field = violation["type"] in ("extra_forbidden", "invalid_key")
    location = violation["loc"][:-1] if is_unknown_field else violation["loc"]
    return f"{'.'.join(map(str, location))}: {violation['type']}"


def convert_violations(violations: Sequence[ErrorDetails]) -> ApiError:
    invalid_records: dict[int, InvalidRecord] = {}
    for violation in violations:
        match violation["loc"]:
            case ("body", "records", int(index), *_):
                if index not in invalid_records:
                    message = describe_violation(violation)
                    invalid_records[index] = InvalidRecord(index=index, message=message)
            case ("body", "records") if violation["type"] == "too_long":
                max_count = violation["ctx"]["max_length"]
                return ApiError(ErrorCode.BATCH_TOO_LARGE, f"records exceeds {max_count} items")
            case _:
                return ApiError(ErrorCode.INVALID_REQUEST, describe_violation(violation))
    return ApiError(
        ErrorCode.INVALID_RECORDS,
        "The batch has invalid records, so none of it was stored",
        invalid_records=list(invalid_records.values()),
    )


def add_error_handlers(app: FastAPI) -> None:
    internal_error = ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request")

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return create_error_response(convert_violations(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        headers = dict(error.headers or {})
        return create_error_response(ApiError(code, error.detail, headers=headers))

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(request: Request, error: SQLAlchemyError) -> Response:
        # PostgreSQL's message can quote row values, so only the error's class is logged.
        error_name = type(error.__cause__ or error).__name__
        logger.error("%s %s failed with %s", request.method, request.url.path, error_name)
        if isinstance(error, OperationalError | InterfaceError | PoolTimeoutError):
            return create_error_response(
                ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database does not answer")
            )
        return create_error_response(internal_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        return create_error_response(internal_error)
