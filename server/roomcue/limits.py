"""Size and count limits that apply to every plan."""

MAX_BODY_BYTES = 64 * 1024
MAX_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 140
# Applies separately to an office's members, rooms, groups and open requests.
MAX_ITEM_COUNT = 500
