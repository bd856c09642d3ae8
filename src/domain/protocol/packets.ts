const WHOLE = 0x7b;
const FIRMWARE = 0x01;
const PART = 0x02;
const LAST_PART = 0x03;

const ATT_OVERHEAD = 3;
const LARGEST_PACKET = 244;
const PART_HEADER = 3;
const FIRMWARE_ACK_SIZE = 9;
const OFFSET_SIZE = 4;

export const SMALLEST_MTU = 23;
export const FIRMWARE_HEADER = 1 + OFFSET_SIZE;

export interface MessagePart {
  kind: "part";
  message: number;
  index: number;
  last: boolean;
  bytes: Uint8Array;
}

export interface ChunkAck {
  kind: "ack";
  /** The offset the gateway wants next. */
  wanted: number;
  /** The offset of the chunk this answers. */
  answered: number;
}

type StatePacket = { kind: "whole" } | MessagePart | ChunkAck | { kind: "malformed" };

export function packetSizeFor(mtu: number): number {
  return Math.min(Math.max(mtu, SMALLEST_MTU) - ATT_OVERHEAD, LARGEST_PACKET);
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Cuts a message that is too long for one packet into numbered parts. */
export function splitIntoParts(
  bytes: Uint8Array,
  packetSize: number,
  number: number,
): Uint8Array[] {
  const room = packetSize - PART_HEADER;
  const count = Math.ceil(bytes.length / room);
  return Array.from({ length: count }, (_, index) => {
    const body = bytes.subarray(index * room, (index + 1) * room);
    const packet = new Uint8Array(PART_HEADER + body.length);
    packet.set([index === count - 1 ? LAST_PART : PART, number, index]);
    packet.set(body, PART_HEADER);
    return packet;
  });
}

export function firmwarePacket(offset: number, bytes: Uint8Array): Uint8Array {
  const packet = new Uint8Array(FIRMWARE_HEADER + bytes.length);
  packet[0] = FIRMWARE;
  viewOf(packet).setUint32(1, offset, true);
  packet.set(bytes, FIRMWARE_HEADER);
  return packet;
}

export function readStatePacket(packet: Uint8Array): StatePacket {
  const [first, message, index] = packet;
  if (first === WHOLE) return { kind: "whole" };
  if ((first === PART || first === LAST_PART) && message !== undefined && index !== undefined) {
    const bytes = packet.subarray(PART_HEADER);
    return { kind: "part", message, index, last: first === LAST_PART, bytes };
  }
  if (first === FIRMWARE && packet.length >= FIRMWARE_ACK_SIZE) {
    const view = viewOf(packet);
    return { kind: "ack", wanted: view.getUint32(1, true), answered: view.getUint32(5, true) };
  }
  return { kind: "malformed" };
}

/** The bytes of a layout read, provided that it has some and they start at `expectedOffset`. */
export function layoutBytesAt(packet: Uint8Array, expectedOffset: number): Uint8Array | null {
  const usable =
    packet.length > OFFSET_SIZE && viewOf(packet).getUint32(0, true) === expectedOffset;
  return usable ? packet.subarray(OFFSET_SIZE) : null;
}
