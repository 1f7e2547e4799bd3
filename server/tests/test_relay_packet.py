import msgpack
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from socketio import packet

from pipit.relay import schemas
from pipit.relay.packet import EVENT_CODES, MALFORMED_EVENT, CompactPacket

PROPERTY_SETTINGS = settings(
    max_examples=300, derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)

SCALARS = (
    st.none()
    | st.booleans()
    | st.integers(-(2**63), 2**63)
    | st.floats(allow_nan=False)
    | st.text()
    | st.binary()
)
VALUES = st.recursive(
    SCALARS,
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=8,
)
ARGUMENTS = st.lists(VALUES, max_size=4)
ARRAY_FRAMES = st.builds(
    lambda code, fields: msgpack.packb([code, *fields]), st.integers(-1, 20) | VALUES, ARGUMENTS
)


@PROPERTY_SETTINGS
@given(st.binary(min_size=1) | ARRAY_FRAMES)
@example(b"\x91" * schemas.MAX_FRAME_BYTES).via("deep nesting")
@example(b"\xdd\xff\xff\xff\xff").via("an array of 4 billion elements")
@example(b"\x81\x90\x00").via("an unhashable map key")
@example(b"\xc7\x0c\xff" + b"\xff" * 12).via("a timestamp out of range")
def test_any_frame_decodes_to_a_packet_that_the_relay_handles(frame):
    decoded = CompactPacket(encoded_packet=frame)
    if decoded.packet_type == packet.EVENT:
        assert decoded.data[0] in {*EVENT_CODES, MALFORMED_EVENT}
    else:
        assert decoded.packet_type in {packet.CONNECT, packet.DISCONNECT}


@PROPERTY_SETTINGS
@given(st.sampled_from(sorted(EVENT_CODES)), st.none() | st.integers(0, 2**32), ARGUMENTS)
def test_event_survives_a_round_trip(event, ack_id, arguments):
    frame = CompactPacket(packet.EVENT, [event, *arguments], id=ack_id).encode()
    decoded = CompactPacket(encoded_packet=frame)
    assert (decoded.id, decoded.data) == (ack_id, [event, *arguments])
