import type { EventEmitter } from "eventemitter3";
import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import { UnitFraming, type WireMessage } from "./unit-framing";
import { infoReport, statusReport, type UnitBody, weighReport } from "./unit-reports";
import type { UnitConditions } from "./unit-spec";

const STATUS_EVERY_MS = 1000;
const STATUSES_PER_WEIGH = 10;

export interface PhoneSide {
  mtu: number;
  notify(packet: Uint8Array): void;
  /** The unit hangs up, which the phone hears at once. */
  hangUp(): void;
  /** The unit lost power, which the phone notices only later. */
  vanish(): void;
}

export interface UnitTraffic {
  received(message: WireMessage): void;
  sent(message: WireMessage): void;
  chunk(offset: number, wantedNext: number): void;
}

export interface SessionHost extends UnitBody {
  clock: Clock;
  traffic: EventEmitter<UnitTraffic>;
  set(changes: Partial<UnitConditions>): void;
  blink(): void;
}

/** What a unit keeps for one connected phone, and how it answers that phone. */
export class UnitSession {
  private readonly framing: UnitFraming;
  private readonly lastSetSeq = new Map<number, number>();
  private cursor: { offset: number; of: Uint8Array } | null = null;
  private stopStatuses: Cancel | null = null;

  constructor(
    private readonly unit: SessionHost,
    readonly phone: PhoneSide,
  ) {
    this.framing = new UnitFraming(Math.min(phone.mtu - 3, 244));
  }

  write(packet: Uint8Array): void {
    if (this.unit.flash.isBusy) return;
    if (packet[0] === 1) {
      this.takeChunk(packet);
      return;
    }
    const message = this.framing.unframe(packet);
    if (!message) return;
    this.unit.traffic.emit("received", message);
    this.answer(message);
  }

  /** Null while the read stalls. */
  read(): Uint8Array | null {
    const { cursor } = this;
    if (cursor && this.unit.conditions.stallLayout) return null;
    const offset = cursor?.offset ?? 0;
    const current = cursor?.of === this.unit.layout.bytes;
    const bytes = current ? cursor.of.subarray(offset, offset + this.framing.packetSize - 4) : [];
    if (cursor) cursor.offset += bytes.length;
    if (bytes.length > 0 && this.dropsAt(offset + bytes.length)) return null;
    return Uint8Array.of(...littleEndian(offset), ...bytes);
  }

  /** Unasked messages start after the first hello. */
  announce(message: WireMessage | null): void {
    if (message && this.stopStatuses && !this.unit.flash.isBusy) this.send(message);
  }

  end(): void {
    this.stopStatuses?.();
    this.stopStatuses = null;
    this.unit.outputs.dropLeasesOf(this);
  }

  private send(message: WireMessage): void {
    this.unit.traffic.emit("sent", message);
    for (const packet of this.framing.frame(message)) this.phone.notify(packet);
  }

  private answer(message: WireMessage): void {
    const { unit } = this;
    const { op, seq, ch, until } = message;
    const reply = (body: WireMessage): void => this.send({ ...body, seq });
    if (typeof seq !== "number" || typeof op !== "string") return;

    if (op === "hello") {
      unit.flash.confirmTrial();
      this.send(statusReport(unit));
      reply(infoReport(unit, this.phone.mtu));
      if (!this.stopStatuses) this.keepReporting(1);
      this.announce(weighReport(unit));
    } else if (op === "set" && !unit.conditions.ignoreCommands) {
      reply(this.set(message, seq));
    } else if (op === "hold" && !unit.conditions.ignoreCommands) {
      unit.outputs.renew(Number(ch), this, seq, Number(until));
    } else if (op === "layout") {
      const { bytes, version, crc } = unit.layout;
      this.cursor = { offset: Number(message.off), of: bytes };
      reply({ t: "layout", v: version, size: bytes.length, crc });
    } else if (op === "identify") {
      unit.blink();
      reply({ t: "ok" });
    } else if (op.startsWith("fw.")) {
      if (unit.spec.kind === "gateway") unit.flash.request(message, reply);
      else reply({ t: "err", code: "bad-request" });
    }
  }

  private set({ ch, on, lvl, until }: WireMessage, seq: number): WireMessage {
    const { outputs } = this.unit;
    if (typeof ch !== "number" || typeof on !== "boolean" || typeof lvl !== "number") {
      return { t: "err", code: "bad-request" };
    }
    const wire = outputs.wires.get(ch);
    if (!wire) return { t: "err", code: "no-channel" };
    if (on && wire.kind === "momentary" && typeof until !== "number")
      return { t: "err", code: "bad-request" };

    if (this.lastSetSeq.get(ch) !== seq) {
      this.lastSetSeq.set(ch, seq);
      if (on && typeof until === "number") outputs.lease(ch, lvl, this, seq, until);
      else outputs.drive(ch, on && lvl > 0, lvl, this);
    }
    return { ch, ...outputs.get(ch) };
  }

  private takeChunk(packet: Uint8Array): void {
    const offset = new DataView(packet.buffer, packet.byteOffset).getUint32(1, true);
    const wanted = this.unit.flash.write(offset, packet.subarray(5));
    if (wanted === null || this.dropsAt(wanted)) return;
    this.unit.traffic.emit("chunk", offset, wanted);
    this.phone.notify(Uint8Array.of(1, ...littleEndian(wanted), ...littleEndian(offset)));
  }

  private dropsAt(bytesDone: number): boolean {
    const { dropAtByte } = this.unit.conditions;
    if (dropAtByte === null || bytesDone < dropAtByte) return false;
    this.unit.set({ dropAtByte: null });
    this.phone.hangUp();
    return true;
  }

  private keepReporting(count: number): void {
    this.stopStatuses = this.unit.clock.setTimer(STATUS_EVERY_MS, () => {
      this.keepReporting(count + 1);
      this.announce(statusReport(this.unit));
      if (count % STATUSES_PER_WEIGH === 0) this.announce(weighReport(this.unit));
    });
  }
}

function littleEndian(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff, (value >>> 16) & 0xff, value >>> 24];
}
