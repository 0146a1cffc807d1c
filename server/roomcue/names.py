"""How names are normalized, compared and sorted."""

import re
import unicodedata

# Invisible characters that come with pasted text: C1 controls, the soft hyphen, zero-width spaces,
# fillers, and direction controls, which would also reorder the text around a name.
_FORMATTING_CHARACTER = re.compile(
    "[\x80-\x84\x86-\x9f\xad\u061c\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f"
    "\u3164\ufeff\uffa0]"
)
# Invisible characters that change the rendering of their neighbours, in emoji and in scripts such
# as Persian: joiners, variation selectors and tags.
_SHAPING_CHARACTER = re.compile(
    "[\u034f\u180b-\u180f\u200c\u200d\ufe00-\ufe0f\U000e0000-\U000e0fff]"
)


def normalize_name(text: str) -> str:
    """Return `text` as one line in NFC, which is empty if `text` has no visible character."""
    name = _collapse_whitespace(_FORMATTING_CHARACTER.sub("", text))
    return unicodedata.normalize("NFC", name) if build_name_key(name) else ""


def build_name_key(name: str) -> str:
    """Return a key that ignores letter case, Unicode form and shaping characters."""
    key = unicodedata.normalize("NFKD", _SHAPING_CHARACTER.sub("", name)).casefold()
    return _collapse_whitespace(key)


def build_sort_key(name: str) -> list[str | int]:
    """Return a key that sorts "Room 2" before "Room 10"."""
    parts = re.split(r"(\d+)", build_name_key(name))
    return [int(part) if index % 2 else part for index, part in enumerate(parts)]


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
