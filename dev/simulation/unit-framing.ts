export type WireMessage = Record<string, unknown>;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** The unit's side of packet framing, written apart from the app's so that each checks the other. */
export class UnitFraming {
  private sent = 0;
  private incoming: { number: number; parts: number; bytes: number[] | null } | null = null;

  constructor(readonly packetSize: number) {}

  frame(message: WireMessage): Uint8Array[] {
    const bytes = encoder.encode(JSON.stringify(message));
    if (bytes.length <= this.packetSize) return [bytes];
    const packets: Uint8Array[] = [];
    const number = this.sent++ & 0xff;
    for (let start = 0; start < bytes.length; start += this.packetSize - 3) {
      const end = start + this.packetSize - 3;
      packets.push(
        Uint8Array.of(
          end < bytes.length ? 2 : 3,
          number,
          packets.length,
          ...bytes.subarray(start, end),
        ),
      );
    }
    return packets;
  }

  /** The message that this packet completes, if it does. */
  unframe(packet: Uint8Array): WireMessage | null {
    const bytes = packet[0] === 0x7b ? packet : this.join(packet);
    try {
      return bytes && JSON.parse(decoder.decode(bytes));
    } catch {
      return null;
    }
  }

  private join([tag, number = 0, index = 0, ...body]: Uint8Array): Uint8Array | null {
    if (tag !== 2 && tag !== 3) return null;
    if (this.incoming?.number !== number) this.incoming = { number, parts: 0, bytes: [] };
    const message = this.incoming;
    if (index > message.parts) message.bytes = null;
    if (index !== message.parts || !message.bytes) return null;
    message.parts++;
    message.bytes.push(...body);
    return tag === 3 ? Uint8Array.from(message.bytes) : null;
  }
}
