"""Limits on one WebSocket, for which python-socketio has no settings."""

import asyncio
import json
from contextlib import suppress

from starlette.types import ASGIApp, Message, Receive, Scope, Send

# The app's timeout for a handshake.
HANDSHAKE_TIMEOUT_SECONDS = 10
# Pongs are not counted. The app sends two messages: the handshake and the disconnection.
MAX_CLIENT_MESSAGE_COUNT = 20

# Engine.IO and Socket.IO packets.
_CLOSE, _PONG, _CONNECT, _DISCONNECT = "1", "3", "40", "41"


class SocketTransport:
    """A WebSocket that passes only the packets of the handshake and the heartbeat to Socket.IO.

    Socket.IO would log a traceback for each malformed message. It would also leave the WebSocket
    open after a rejected handshake or a disconnection.
    """

    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._message_count = 0
        self._close_task: asyncio.Task[None] | None = None

    async def receive_message(self) -> Message:
        while True:
            message = await self._receive()
            text = message.get("text") or ""
            if message["type"] != "websocket.receive" or text == _PONG:
                return message
            self._message_count += 1
            if self._message_count > MAX_CLIENT_MESSAGE_COUNT:
                return {"type": "websocket.disconnect"}
            if text in (_CLOSE, _DISCONNECT) or _is_connect_packet(text):
                return message

    def schedule_close(self, delay_seconds: float) -> None:
        self.cancel_close()
        self._close_task = asyncio.create_task(self._close_after(delay_seconds))

    def cancel_close(self) -> None:
        if self._close_task is not None:
            self._close_task.cancel()
            self._close_task = None

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        # Uvicorn raises one of these errors if the WebSocket is already closed.
        with suppress(OSError, RuntimeError):
            await self._send({"type": "websocket.close"})


class SocketTransportMiddleware:
    """Wraps each WebSocket in a `SocketTransport`, which is `scope["socket_transport"]`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        transport = SocketTransport(receive, send)
        scope["socket_transport"] = transport
        transport.schedule_close(HANDSHAKE_TIMEOUT_SECONDS)
        try:
            await self._app(scope, transport.receive_message, send)
        finally:
            transport.cancel_close()


def _is_connect_packet(text: str) -> bool:
    """Return whether `text` is a handshake for the default namespace, whose name is optional."""
    if not text.startswith(_CONNECT):
        return False
    try:
        json.loads(text.removeprefix(_CONNECT).removeprefix("/,") or "{}")
    except (ValueError, RecursionError):
        return False
    return True
