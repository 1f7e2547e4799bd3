import contextlib

import socketio


class RoomlessManager(socketio.AsyncManager):  # type: ignore[misc]
    """Relies on the relay addressing one socket at a time, without rooms or ack callbacks."""

    async def emit(
        self, event: str, data: tuple[object, ...], namespace: str, room: str, **kwargs: object
    ) -> None:
        """Send to the socket id `room`. The base class creates and awaits a task per packet."""
        if eio_sid := self.eio_sid_from_sid(room, namespace):
            event_packet = self.server.packet_class(socketio.packet.EVENT, [event, *data])
            await self.server.eio.send(eio_sid, event_packet.encode())

    def basic_disconnect(self, sid: str, namespace: str, **kwargs: object) -> None:
        """The base class scans the room of every socket, so its mass disconnect is quadratic."""
        # The room None holds every socket of the namespace.
        for room in (sid, None):
            self.basic_leave_room(sid, namespace, room)
        for pending_sids in (self.pending_connect, self.pending_disconnect):
            with contextlib.suppress(KeyError, ValueError):
                pending_sids[namespace].remove(sid)
