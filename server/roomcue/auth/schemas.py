import re
import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, Field

from roomcue.members.schemas import MemberResponse
from roomcue.schemas import ApiModel, Email, Name, ResponseModel


def _remove_separators(value: object) -> object:
    if not isinstance(value, str):
        return value
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", value))


class Activation(ApiModel):
    token: str
    email: Email
    display_name: Name


class SignIn(ApiModel):
    email: Email


class Verification(ApiModel):
    email: Email
    code: Annotated[
        str,
        Field(pattern=r"^[0-9]{6}$", description="Six digits. Spaces and hyphens are ignored."),
        BeforeValidator(_remove_separators),
    ]


class SessionResponse(ResponseModel):
    session_token: str
    member: MemberResponse
