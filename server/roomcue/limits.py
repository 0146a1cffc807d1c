"""Size and count limits that apply to every plan."""

MAX_BODY_BYTES = 64 * 1024
MAX_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 140
# Applies separately to an office's members, rooms, groups and open requests.
MAX_ITEM_COUNT = 500
# Applies separately to a sender's open requests, and to those that ended unrouted in 24 hours.
MAX_SENDER_REQUEST_COUNT = 400
# The transitions whose `clientId` one request stores.
MAX_TRANSITION_COUNT = 200
MAX_SNAPSHOT_REQUEST_COUNT = 5000
