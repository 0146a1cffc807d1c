from importlib.metadata import version

from fastapi import APIRouter

from roomcue.dependencies import Context
from roomcue.schemas import ResponseModel

SERVER_VERSION = version("roomcue")
# The oldest app that can read every response and event of this server.
MINIMUM_APP_VERSION = "1.1.0"

router = APIRouter(tags=["server"])


class ServerInfoResponse(ResponseModel):
    version: str
    minimum_app_version: str
    android_app_url: str | None


@router.get("/server-info")
async def get_server_info(context: Context) -> ServerInfoResponse:
    """Requires neither a session nor the database."""
    android_app_url = context.settings.android_app_url
    return ServerInfoResponse(
        version=SERVER_VERSION,
        minimum_app_version=MINIMUM_APP_VERSION,
        android_app_url=str(android_app_url) if android_app_url else None,
    )
