// Socket.IO packets as MessagePack arrays. server/pipit/relay/packet.py is the other side.
//   Event: [event code, ack id or nil, ...arguments]
//   Ack:   [3, ack id, ...arguments]
//   Other: [packet type, data]
import { decode, encode } from '@msgpack/msgpack';
import EventEmitter from 'eventemitter3';

const EVENT_PACKET_TYPE = 2;
const ACK_PACKET_TYPE = 3;
const FIRST_EVENT_CODE = 8;
const EVENT_NAMES = [
  'msg:send',
  'msg:read',
  'msg:deliver',
  'msg:pending',
  'msg:request',
  'call:offer',
  'call:answer',
  'call:ice',
  'call:end',
  'pstn:state',
  'call:turn',
];

function convertToFields({ type, id = null, data = null }) {
  if (type !== EVENT_PACKET_TYPE) return [type, data];
  const [event, ...args] = data;
  return [FIRST_EVENT_CODE + EVENT_NAMES.indexOf(event), id, ...args];
}

function convertToPacket([code, ...fields]) {
  if (code >= FIRST_EVENT_CODE) {
    const event = EVENT_NAMES[code - FIRST_EVENT_CODE];
    return { type: EVENT_PACKET_TYPE, data: [event, ...fields.slice(1)] };
  }
  if (code === ACK_PACKET_TYPE) return { type: code, id: fields[0], data: fields.slice(1) };
  return { type: code, data: fields[0] };
}

class Encoder {
  encode(packet) {
    return [encode(convertToFields(packet)).slice()];
  }
}

class Decoder extends EventEmitter {
  add(frame) {
    this.emit('decoded', { nsp: '/', ...convertToPacket(decode(new Uint8Array(frame))) });
  }

  // Socket.IO calls this to discard a partial packet. Here each frame is a whole packet.
  destroy() {}
}

export const parser = { Encoder, Decoder };
