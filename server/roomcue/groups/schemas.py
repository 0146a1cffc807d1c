from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from roomcue.schemas import OMITTED, ApiModel, Name, PatchModel, ResponseModel

MemberIds = Annotated[list[UUID], Field(description="People in the office; repeats are ignored.")]


class GroupCreate(ApiModel):
    name: Name
    member_ids: MemberIds


class GroupUpdate(PatchModel):
    name: Name = OMITTED
    member_ids: MemberIds = OMITTED
    added_member_ids: MemberIds = OMITTED
    removed_member_ids: MemberIds = OMITTED
    archived: StrictBool = OMITTED


class GroupResponse(ResponseModel):
    id: UUID
    office_id: UUID
    name: str
    member_ids: list[UUID]
    archived: bool
