import { EventEmitter } from "eventemitter3";
import type { Cancel } from "../ports/cancel";
import type { UnitLink } from "../ports/unit-link";
import type { ChannelReport } from "../protocol/channel";
import { type ChunkAck, packetSizeFor, readStatePacket } from "../protocol/packets";
import { PartJoiner } from "../protocol/part-joiner";
import { decodeUnitMessage, type MessageOf, type UnitMessage } from "../protocol/unit-messages";
import type { Scheduler } from "../time/scheduler";
import { TimerScope } from "../time/timers";
import { type DialPlan, dial } from "./dial";
import { GattQueue } from "./gatt-queue";
import { failureFrom, type LinkFailure } from "./link-status";
import { Requests } from "./requests";
import { SILENCE_LIMIT_MS, SilenceWatch } from "./silence-watch";
import { UnitClock } from "./unit-clock";
import { UnitPicture } from "./unit-picture";

interface ConnectionEvents {
  reached(): void;
  pairing(): void;
  info(info: MessageOf<"info">): void;
  status(status: MessageOf<"status">, table: readonly ChannelReport[]): void;
  /** Info and a status have both been announced. */
  ready(info: MessageOf<"info">): void;
  state(report: ChannelReport): void;
  weigh(report: MessageOf<"weigh">): void;
  chunkAck(ack: ChunkAck): void;
  roundTrip(ms: number): void;
  /** Something went wrong that the link survives. */
  glitch(kind: "malformed" | "operation-failed", detail: string): void;
  /** Null when the app ended it. */
  closed(failure: LinkFailure | null): void;
}

type ConnectionPhase = "opening" | "ready" | "closed";

/** One link to one unit, from dialling to its end. Closing it disposes of all it owns. */
export class Connection extends EventEmitter<ConnectionEvents> {
  readonly timers: TimerScope;
  readonly queue: GattQueue;
  readonly requests: Requests;
  readonly unitClock = new UnitClock();

  private phase: ConnectionPhase = "opening";
  private readonly joiner = new PartJoiner();
  private readonly silence: SilenceWatch;
  private readonly picture: UnitPicture;
  private unsubscribe: Cancel | undefined;

  constructor(
    readonly unitId: string,
    private readonly link: UnitLink,
    private readonly scheduler: Scheduler,
  ) {
    super();
    this.timers = new TimerScope(scheduler);
    this.queue = new GattQueue(link, this.timers, (error) => this.operationFailed(error));
    this.silence = new SilenceWatch(this.timers, () =>
      this.lose(`No packet for ${SILENCE_LIMIT_MS} ms`),
    );
    this.requests = new Requests({
      queue: this.queue,
      timers: this.timers,
      allowSilence: () => this.silence.allow(),
      onRoundTrip: (ms) => this.emit("roundTrip", ms),
    });
    this.picture = new UnitPicture(this.requests, this.timers, {
      onInfo: (info) => {
        this.queue.packetSize = packetSizeFor(info.mtu);
        this.emit("info", info);
      },
      onTable: (info, status, table) => {
        this.emit("status", status, table);
        if (this.phase !== "opening") return;
        this.phase = "ready";
        this.silence.start();
        this.emit("ready", info);
      },
      onFailed: (detail) => this.lose(detail),
    });
  }

  get isReady(): boolean {
    return this.phase === "ready";
  }

  open(plan: DialPlan): void {
    const fail = (error: unknown): void => {
      this.close(failureFrom(error));
      this.scheduler.runDue();
    };
    dial(this.link, this.timers, this.unitId, plan, {
      onReached: () => this.emit("reached"),
      onPairing: () => this.emit("pairing"),
      onLost: fail,
      isAbandoned: () => this.phase === "closed",
    }).then(() => this.listen(), fail);
  }

  /** Asks the unit for its info again. */
  greet(): void {
    this.picture.greet();
  }

  readRssi(): Promise<number> {
    return this.link.readRssi();
  }

  /** Ends the connection as lost, so that it is opened again. */
  lose(detail: string): void {
    this.close({ problem: "unreachable", detail });
  }

  close(failure: LinkFailure | null): void {
    if (this.phase === "closed") return;
    this.phase = "closed";
    this.unsubscribe?.();
    this.timers.dispose();
    this.queue.close();
    this.requests.close();
    this.emit("closed", failure);
    this.removeAllListeners();
  }

  private listen(): void {
    if (this.phase === "closed") return;
    this.unsubscribe = this.link.subscribeToState((packet) => {
      this.receivePacket(packet);
      this.scheduler.runDue();
    });
    this.picture.greet();
  }

  private receivePacket(bytes: Uint8Array): void {
    this.silence.heard();
    const packet = readStatePacket(bytes);
    if (packet.kind === "ack") this.emit("chunkAck", packet);
    else if (packet.kind === "whole") this.receiveMessage(bytes, this.timers.now());
    else if (packet.kind === "malformed") this.emit("glitch", "malformed", "packet");
    else {
      const joined = this.joiner.add(packet, this.timers.now());
      if (joined.kind === "joined") this.receiveMessage(joined.bytes, joined.startedAt);
      else if (joined.kind === "too-long") this.emit("glitch", "malformed", "length");
    }
  }

  private receiveMessage(bytes: Uint8Array, startedAt: number): void {
    const decoded = decodeUnitMessage(bytes);
    if (decoded.kind === "malformed") this.emit("glitch", "malformed", decoded.detail);
    else if (decoded.kind === "newer-protocol")
      this.close({ problem: decoded.kind, detail: "proto" });
    else if (decoded.kind === "message") {
      this.announce(decoded.message, startedAt);
      if (decoded.seq !== null) this.requests.receive(decoded.message, decoded.seq);
    }
  }

  private announce(message: UnitMessage, startedAt: number): void {
    if (message.t === "state") {
      const report = {
        channel: message.ch,
        on: message.on,
        level: message.lvl,
        fault: message.fault,
      };
      this.picture.takeState(report);
      this.emit("state", report);
    } else if (message.t === "status" && this.picture.isNew(message)) {
      this.unitClock.sample(message.up, startedAt);
      this.picture.takeStatus(message);
    } else if (message.t === "weigh") {
      this.emit("weigh", message);
    }
  }

  private operationFailed(error: unknown): void {
    const failure = failureFrom(error);
    // One lost operation proves little; the silence rule decides whether the unit is gone.
    if (failure.problem === "unreachable") this.emit("glitch", "operation-failed", failure.detail);
    else this.close(failure);
  }
}
