import contextlib

import socketio


class RoomlessManager(socketio.AsyncManager):  # type: ignore[misc]
    """Disconnects a socket in constant time, given that the relay creates no rooms or callbacks.

    The base class scans every room, and each socket has one, so a mass disconnect is quadratic.
    """

    def basic_disconnect(self, sid: str, namespace: str, **kwargs: object) -> None:
        # The room None holds every socket of the namespace.
        for room in (sid, None):
            self.basic_leave_room(sid, namespace, room)
        for pending_sids in (self.pending_connect, self.pending_disconnect):
            with contextlib.suppress(KeyError, ValueError):
                pending_sids[namespace].remove(sid)
