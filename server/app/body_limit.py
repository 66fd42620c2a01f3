from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BYTE_COUNT = 16 * 1024
# The limit of /sync holds any 250 valid records, the size of the app's first batch.
MAX_BYTE_COUNT_BY_PATH = {"/sync": 5 * 1024 * 1024}


class BodyLimitMiddleware:
    """Unlike FastAPI's max_body_size, which answers in plain text, uses the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        route_path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_byte_count = MAX_BYTE_COUNT_BY_PATH.get(route_path, DEFAULT_MAX_BYTE_COUNT)
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        def check_byte_count(byte_count: int) -> None:
            if byte_count > max_byte_count:
                raise HTTPException(413, f"The request body exceeds {max_byte_count} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_byte_count(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_byte_count(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)
