"""Serves the app's web export."""

from pathlib import Path, PurePath

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import RedirectResponse, Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

# Expo puts a content hash in the name of every file in these directories.
_HASHED_DIRECTORIES = ("_expo", "assets")

_SECURITY_HEADERS = {
    "Content-Security-Policy": "; ".join(
        [
            "default-src 'self'",
            # React Native Web writes its styles inline.
            "style-src 'self' 'unsafe-inline'",
            "img-src 'self' data: blob:",
            "font-src 'self' data:",
            "media-src 'self' data: blob:",
            "object-src 'none'",
            "base-uri 'self'",
            "frame-ancestors 'none'",
        ]
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class SinglePageApp(StaticFiles):
    """Serves index.html for a path without a file extension, which is a route of the app."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        file_path = PurePath(path if PurePath(path).suffix else "index.html")
        response = await super().get_response(str(file_path), scope)
        response.headers.update(_SECURITY_HEADERS)
        is_hashed = file_path.parts[0] in _HASHED_DIRECTORIES
        cache_control = "public, max-age=31536000, immutable" if is_hashed else "no-cache"
        response.headers["Cache-Control"] = cache_control
        return response


def mount_web_app(app: FastAPI, directory: Path) -> None:
    app.mount("/app", GZipMiddleware(SinglePageApp(directory=directory), compresslevel=5))

    @app.get("/", include_in_schema=False)
    async def redirect_to_app() -> RedirectResponse:
        return RedirectResponse("/app/")
