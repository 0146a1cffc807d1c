"""Every operation of the API, with who may call it and a valid call."""

from typing import NamedTuple
from uuid import uuid4

from tests.support.clients import get_invite_token

ACCESS_BY_OPERATION = {
    "GET /health": "public",
    "GET /server-info": "public",
    "POST /invites/lookup": "public",
    "POST /activate": "public",
    "POST /sign-in": "public",
    "POST /verify": "public",
    "POST /pair": "public",
    "POST /sign-out": "member",
    "POST /sign-out-others": "member",
    "GET /office": "member",
    "GET /directory": "member",
    "GET /members": "member",
    "GET /members/me": "member",
    "PATCH /members/me": "member",
    "PATCH /members/{id}": "admin",
    "POST /members/{id}/pairing-code": "admin",
    "GET /members/{id}/issued-access": "admin",
    "GET /invites": "admin",
    "POST /invites": "admin",
    "POST /invites/{id}/resend": "admin",
    "DELETE /invites/{id}": "admin",
    "GET /rooms": "member",
    "POST /rooms": "admin",
    "PATCH /rooms/{id}": "admin",
    "DELETE /rooms/{id}": "admin",
    "POST /rooms/{id}/computer": "admin",
    "POST /rooms/{id}/pairing-code": "admin",
    "GET /groups": "member",
    "POST /groups": "admin",
    "PATCH /groups/{id}": "admin",
    "DELETE /groups/{id}": "admin",
    "GET /signals": "member",
    "POST /signals": "admin",
    "PATCH /signals/{id}": "admin",
    "DELETE /signals/{id}": "admin",
    "GET /prefs": "member",
    "PUT /prefs/{deviceId}": "member",
    "DELETE /prefs/{deviceId}": "member",
    "POST /prefs/{deviceId}/test-alert": "member",
    "GET /requests": "member",
    "POST /requests": "member",
    "GET /requests/recent": "member",
    "GET /requests/{id}": "member",
    "POST /requests/{id}/transition": "member",
    "POST /requests/{id}/receipt": "member",
    "GET /reports/wait-times": "admin",
    "GET /reports/requests.csv": "admin",
}


class Call(NamedTuple):
    method: str
    path: str
    body: dict | None


async def create_path_id(office, operation):
    """Return the id of a row of `office` that fits the operation's path."""
    match operation.split("/")[1]:
        case "members":
            return office.staff.id
        case "rooms":
            return office.room["id"]
        case "groups":
            return office.group["id"]
        case "invites":
            return (await office.create_invite(f"{uuid4().hex}@example.com"))["id"]
        case "signals":
            return (await office.create_signal(uuid4().hex))["id"]
        case "requests":
            return (await office.send_request())["id"]


async def build_valid_body(harness, office, operation):
    name = uuid4().hex
    email = f"{name}@example.com"
    match operation:
        case "POST /invites/lookup" | "POST /activate":
            token = get_invite_token(await office.create_invite(email))
            return {"token": token, "email": email, "displayName": name}
        case "POST /sign-in":
            return {"email": office.staff.email}
        case "POST /verify":
            code = await harness.request_code(office.staff.email)
            return {"email": office.staff.email, "code": code}
        case "POST /pair":
            path = f"/members/{office.staff.id}/pairing-code"
            return {"code": (await office.admin.create_item(path))["code"]}
        case "POST /invites":
            return {"email": email, "role": "staff"}
        case "PATCH /members/me":
            return {"available": False}
        case "PATCH /members/{id}":
            return {"role": "provider"}
        case "POST /rooms" | "PATCH /rooms/{id}":
            return {"name": name}
        case "POST /groups" | "PATCH /groups/{id}":
            members = await office.admin.fetch_json("/members")
            return {
                "name": name,
                "memberIds": [member["id"] for member in members if member["email"]],
            }
        case "POST /signals" | "PATCH /signals/{id}":
            return {"label": name, "colour": "#5E35B1", "urgency": 2}
        case "PUT /prefs/{deviceId}":
            return {"deviceKind": "phone"}
        case "POST /requests":
            return office.build_request_body("group")
        case "POST /requests/{id}/transition":
            return {"clientId": str(uuid4()), "action": "cancel"}


async def build_valid_call(harness, office, operation):
    path_id = await create_path_id(office, operation) if "{id}" in operation else None
    method, path = operation.format(id=path_id, deviceId="phone").split()
    query = "?startDate=2026-01-01&endDate=2026-01-31" if path.startswith("/reports/") else ""
    return Call(method, path + query, await build_valid_body(harness, office, operation))
