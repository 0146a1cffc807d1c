"""The ASGI middleware that applies to every HTTP call."""

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roomcue.deadline import DeadlineError, enforce_deadline
from roomcue.error_responses import build_error_response
from roomcue.limits import MAX_BODY_BYTES


class HttpPolicyMiddleware:
    """Limits a call's body and duration, and forbids caching its response by default."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        async def send_response(message: Message) -> None:
            if message["type"] == "http.response.start":
                # The deadline does not apply to a slow download.
                deadline.reschedule(None)
                # A browser's HTTP cache would keep notes and addresses after a sign-out.
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            async with enforce_deadline() as deadline:
                await self._app(scope, _limit_body(scope, receive), send_response)
        except DeadlineError as error:
            await build_error_response(error)(scope, receive, send)


def _limit_body(scope: Scope, receive: Receive) -> Receive:
    """Wrap `receive`. Starlette's own limiter responds in plain text, without an error code."""
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        if int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
            raise HTTPException(413)
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > MAX_BODY_BYTES:
            raise HTTPException(413)
        return message

    return receive_within_limit
