"""How names compare and sort."""

import re
import unicodedata


def build_name_key(name: str) -> str:
    """Return a key that is equal for names that differ only in letter case."""
    return unicodedata.normalize("NFKD", name).casefold()


def build_sort_key(name: str) -> list[str | int]:
    """Return a key that sorts "Room 2" before "Room 10"."""
    parts = re.split(r"(\d+)", build_name_key(name))
    return [int(part) if index % 2 else part for index, part in enumerate(parts)]
