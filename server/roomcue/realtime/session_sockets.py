from collections.abc import Iterable

from roomcue.errors import ApiError, ErrorCode

# For each process. The tabs of a browser share one session.
MAX_SOCKETS_PER_SESSION = 20


class SessionSockets:
    """Maps sessions to their Socket.IO connection ids (`sid`), from the start of the handshake."""

    def __init__(self) -> None:
        self._session_id_by_sid: dict[str, str] = {}
        self._sids_by_session_id: dict[str, list[str]] = {}

    def __contains__(self, sid: str) -> bool:
        return sid in self._session_id_by_sid

    def add_sid(self, sid: str, session_id: str) -> None:
        """Raise `count_limit` if the session already has `MAX_SOCKETS_PER_SESSION` sockets."""
        sids = self._sids_by_session_id.setdefault(session_id, [])
        if len(sids) >= MAX_SOCKETS_PER_SESSION:
            message = f"the session has reached its limit of {MAX_SOCKETS_PER_SESSION} sockets"
            raise ApiError(ErrorCode.COUNT_LIMIT, message)
        sids.append(sid)
        self._session_id_by_sid[sid] = session_id

    def discard_sid(self, sid: str) -> None:
        session_id = self._session_id_by_sid.pop(sid, None)
        if session_id is None:
            return
        self._sids_by_session_id[session_id].remove(sid)
        if not self._sids_by_session_id[session_id]:
            del self._sids_by_session_id[session_id]

    def pop_sids(self, session_ids: Iterable[str]) -> list[str]:
        """Remove the sessions, and return their connection ids."""
        sids = []
        for session_id in session_ids:
            sids += self._sids_by_session_id.pop(session_id, [])
        for sid in sids:
            del self._session_id_by_sid[sid]
        return sids

    def pop_all_sids(self) -> list[str]:
        return self.pop_sids(list(self._sids_by_session_id))
