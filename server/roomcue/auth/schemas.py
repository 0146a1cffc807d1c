import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from roomcue.members.schemas import MemberResponse
from roomcue.schemas import ApiModel, Email, Name, ResponseModel

MAX_TYPED_CODE_LENGTH = 100


def remove_separators(value: object) -> object:
    """Reduce a typed or pasted code to its letters and digits."""
    if not isinstance(value, str):
        return value
    # Checked first, because normalization takes quadratic time on a run of combining marks.
    if len(value) > MAX_TYPED_CODE_LENGTH:
        raise ValueError(f"expected at most {MAX_TYPED_CODE_LENGTH} characters")
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", value))


class Activation(ApiModel):
    token: str
    email: Email
    display_name: Name


class SignIn(ApiModel):
    email: Email


class SessionCreate(ApiModel):
    client_id: UUID | None = Field(
        default=None,
        description="A repeat with the same clientId and code returns the same session.",
    )
    device_id: str | None = Field(
        default=None,
        pattern=r"^[A-Za-z0-9_-]{1,100}$",
        description="The new session replaces the member's previous one with this deviceId.",
    )


class Verification(SessionCreate):
    email: Email
    code: Annotated[
        str,
        Field(pattern=r"^[0-9]{6}$", description="Six digits. Spaces and hyphens are ignored."),
        BeforeValidator(remove_separators),
    ]


class SessionResponse(ResponseModel):
    session_token: str
    member: MemberResponse
