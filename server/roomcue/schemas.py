"""The base of every API schema, and the text types that they share."""

import re
from typing import Annotated, Any

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from roomcue.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from roomcue.names import normalize_name

# The default of a field that may be left out but may not be null.
OMITTED: Any = None

# Control characters other than whitespace, and surrogates, which UTF-8 cannot encode.
_INVALID_CHARACTER = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
# Unicode normalization takes quadratic time in the number of combining marks. Longer text is
# not normalized, and fails the field's `max_length`.
_MAX_NORMALIZED_LENGTH = 1000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


class ResponseModel(ApiModel):
    """A response or an event payload, which can be built from a database row."""

    model_config = ConfigDict(from_attributes=True, validate_by_alias=False)


class PatchModel(ApiModel):
    """The body of a PATCH, in which an omitted field keeps its value."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, by_alias=False)


def _trim_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if match := _INVALID_CHARACTER.search(value):
        raise ValueError(f"contains the invalid character U+{ord(match.group()):04X}")
    return value.strip()


def _normalize_line(value: object) -> object:
    text = _trim_text(value)
    if isinstance(text, str) and len(text) <= _MAX_NORMALIZED_LENGTH:
        return normalize_name(text)
    return text


def _convert_empty_to_none(value: str | None) -> str | None:
    return value or None


def _normalize_email(value: str) -> str:
    if "=?" in value:
        # Mail software would decode it as an RFC 2047 word, giving a different address.
        raise ValueError('an email address cannot contain "=?"')
    address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Name = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), BeforeValidator(_normalize_line)
]
LocationHint = Annotated[
    Annotated[str, Field(max_length=MAX_NAME_LENGTH)] | None,
    BeforeValidator(_normalize_line),
    AfterValidator(_convert_empty_to_none),
]
Note = Annotated[
    Annotated[str, Field(max_length=MAX_NOTE_LENGTH)] | None,
    BeforeValidator(_trim_text),
    AfterValidator(_convert_empty_to_none),
]
Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    BeforeValidator(_normalize_line),
    AfterValidator(_normalize_email),
]
