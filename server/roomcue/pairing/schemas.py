from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from roomcue.auth.schemas import SessionCreate, remove_separators
from roomcue.pairing.code_format import normalize_code
from roomcue.schemas import ResponseModel


class Pairing(SessionCreate):
    code: Annotated[
        str,
        Field(description="Letter case, spaces and hyphens are ignored."),
        BeforeValidator(remove_separators),
        AfterValidator(normalize_code),
    ]


class PairingCodeResponse(ResponseModel):
    code: str
    pairing_url: str
    expires_at: datetime
