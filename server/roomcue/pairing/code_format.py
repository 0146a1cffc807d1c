"""A pairing code is 12 characters of Crockford's Base32, which hold 60 random bits."""

import secrets
import textwrap

_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
_CODE_LENGTH = 12
_GROUP_LENGTH = 4
# The alphabet omits O, I and L, which people type in place of 0 and 1.
_DIGITS_BY_LETTER = str.maketrans("OIL", "011")


def generate_code() -> str:
    return "".join(secrets.choice(_ALPHABET) for _ in range(_CODE_LENGTH))


def format_code(code: str) -> str:
    return "-".join(textwrap.wrap(code, _GROUP_LENGTH))


def normalize_code(typed_code: str) -> str:
    """Return the generated form of `typed_code`, which has no separators."""
    return typed_code.upper().translate(_DIGITS_BY_LETTER)
