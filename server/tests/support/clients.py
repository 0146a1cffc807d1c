"""An office and its members, acting through the HTTP API."""

from dataclasses import dataclass
from uuid import UUID, uuid4


def expect_success(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, None if response.is_success else response.json()["code"]


def get_field_error(response):
    return *get_error(response), response.json().get("field")


def get_invite_token(invite):
    return invite["activationUrl"].partition("#token=")[2]


class MemberClient:
    def __init__(self, http_client, session):
        self._http_client = http_client
        self.token = session["sessionToken"]
        self.member = session["member"]
        self.id = self.member["id"]
        self.email = self.member["email"]

    async def request(self, method, path, body=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return await self._http_client.request(method, path, json=body, headers=headers, **options)

    async def get(self, path):
        return await self.request("GET", path)

    async def post(self, path, **body):
        return await self.request("POST", path, body)

    async def put(self, path, **body):
        return await self.request("PUT", path, body)

    async def patch(self, path, **body):
        return await self.request("PATCH", path, body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def fetch_json(self, path):
        return expect_success(await self.get(path))

    async def create_item(self, path, **body):
        return expect_success(await self.post(path, **body))

    async def update_member(self, member, **changes):
        return expect_success(await self.patch(f"/members/{member.id}", **changes))

    async def post_transition(self, request, action, client_id=None, **payload):
        path = f"/requests/{request['id']}/transition"
        return await self.post(path, clientId=client_id or str(uuid4()), action=action, **payload)

    async def apply_transition(self, request, action, client_id=None, **payload):
        return expect_success(await self.post_transition(request, action, client_id, **payload))

    async def send_receipt(self, request, **body):
        expect_success(
            await self.request("POST", f"/requests/{request['id']}/receipt", body or None)
        )

    async def update_status(self, **changes):
        return expect_success(await self.patch("/members/me", **changes))


@dataclass
class OfficeClient:
    id: UUID
    admin: MemberClient
    staff: MemberClient
    # The first provider has the older `lastActiveAt`. Both are in the group.
    first_provider: MemberClient
    second_provider: MemberClient
    room: dict
    group: dict
    signal_ids: dict

    def build_request_body(self, target_kind="person", **fields):
        return {
            "clientId": str(uuid4()),
            "signalTypeId": self.signal_ids["Patient seated"],
            "roomId": self.room["id"],
            "targetKind": target_kind,
            "targetMemberId": self.first_provider.id if target_kind == "person" else None,
            "targetGroupId": self.group["id"] if target_kind == "group" else None,
        } | fields

    async def post_request(self, target_kind="person", *, sender=None, **fields):
        body = self.build_request_body(target_kind, **fields)
        return await (sender or self.staff).post("/requests", **body)

    async def send_request(self, target_kind="person", **fields):
        return expect_success(await self.post_request(target_kind, **fields))

    async def fetch_request(self, request):
        return await self.admin.fetch_json(f"/requests/{request['id']}")

    async def fetch_recipient_ids(self, request):
        return set((await self.fetch_request(request))["recipientIds"])

    async def fetch_history(self, request):
        """Return each event's reason, or its kind if it has no reason."""
        events = (await self.fetch_request(request))["events"]
        return [event["reason"] or event["kind"] for event in events]

    async def fetch_queue(self, cursor=""):
        return await self.admin.fetch_json(f"/requests?since={cursor}")

    async def set_group_members(self, *members):
        member_ids = [member.id for member in members]
        expect_success(await self.admin.patch(f"/groups/{self.group['id']}", memberIds=member_ids))

    async def post_signal(self, label="X-rays ready", **fields):
        body = {"label": label, "colour": "#5E35B1", "urgency": 2} | fields
        return await self.admin.post("/signals", **body)

    async def create_signal(self, label="X-rays ready", **fields):
        return expect_success(await self.post_signal(label, **fields))

    async def create_invite(self, email="sam@example.com", role="staff"):
        return await self.admin.create_item("/invites", email=email, role=role)
