"""The arguments that a phone may send with each relay event."""

from typing import Annotated

from pydantic import Field, StrictBool, StrictBytes, TypeAdapter

from pipit.schemas import UserId

MAX_FRAME_BYTES = 64_000
MAX_ENVELOPE_BYTES = 40_000
MAX_ENTRIES_PER_EVENT = 256

Envelope = Annotated[StrictBytes, Field(min_length=1, max_length=MAX_ENVELOPE_BYTES)]
SendEntry = tuple[UserId, Envelope, StrictBool]
PendingEntry = tuple[UserId, StrictBool]

SendEntries = Annotated[list[SendEntry], Field(max_length=MAX_ENTRIES_PER_EVENT)]
PendingEntries = Annotated[list[PendingEntry], Field(max_length=MAX_ENTRIES_PER_EVENT)]
PeerIds = Annotated[list[UserId], Field(max_length=MAX_ENTRIES_PER_EVENT)]

NO_ARGUMENTS = TypeAdapter(tuple[()])
SEND_ARGUMENTS = TypeAdapter(tuple[SendEntries])
PENDING_ARGUMENTS = TypeAdapter(tuple[PendingEntries])
REQUEST_ARGUMENTS = TypeAdapter(tuple[PeerIds])
ENVELOPE_ARGUMENTS = TypeAdapter(tuple[UserId, Envelope])
