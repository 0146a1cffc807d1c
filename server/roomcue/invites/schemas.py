from datetime import datetime
from uuid import UUID

from roomcue.members.models import Role
from roomcue.schemas import ApiModel, Email, ResponseModel


class InviteCreate(ApiModel):
    email: Email
    role: Role


class InviteLookup(ApiModel):
    token: str


class InvitePreviewResponse(ResponseModel):
    office_name: str


class InviteResponse(ResponseModel):
    id: UUID
    email: str
    role: Role
    expires_at: datetime
    created_at: datetime
    email_sent: bool


class IssuedInviteResponse(InviteResponse):
    activation_url: str
