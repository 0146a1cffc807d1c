"""The opaque cursor of `GET /requests`: an office version and the epoch in which it was read.

After a restore the office's counter repeats its values for different writes. The epoch tells those
histories apart. It derives from the start time of the database server, which a physical restore
or a failover changes, and from the file of the offices table, which a logical restore replaces.
"""

import hashlib
import re
from datetime import datetime

from sqlalchemy import cast, func
from sqlalchemy.dialects.postgresql import REGCLASS

from roomcue.offices.models import Office

MAX_CURSOR_LAG = 2000

# The arguments of `build_epoch`.
EPOCH_COLUMNS = (
    func.pg_postmaster_start_time().label("server_started_at"),
    func.pg_relation_filepath(cast(Office.__tablename__, REGCLASS)).label("table_path"),
)


def build_epoch(server_started_at: datetime, table_path: str) -> str:
    return hashlib.sha256(f"{server_started_at} {table_path}".encode()).hexdigest()[:12]


def encode_cursor(epoch: str, version: int) -> str:
    return f"{epoch}.{version}"


def decode_cursor(cursor: str, epoch: str, current_version: int) -> int | None:
    """Return the version in `cursor`, or None if its holder needs a snapshot."""
    match = re.fullmatch(r"(\w+)\.([0-9]{1,18})", cursor)
    if match is None or match[1] != epoch:
        return None
    version = int(match[2])
    return version if 0 <= current_version - version <= MAX_CURSOR_LAG else None
