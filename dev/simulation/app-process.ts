import { EventEmitter } from "eventemitter3";
import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import type { UnitLink } from "../../src/domain/ports/unit-link";

type Task = () => void;

/** Stands between the app and the world as a phone's system does: it can freeze, starve or kill it. */
export class AppProcess extends EventEmitter<{
  write(packet: Uint8Array): void;
  connect(refreshServices: boolean): void;
  discovered(): void;
}> {
  readonly clock: Clock;
  readonly link: UnitLink;
  /** Timers and subscriptions that the app has not ended. */
  readonly open = new Set<object>();

  private mode: "running" | "timers-stopped" | "frozen" = "running";
  private readonly held = { timers: [] as Task[], events: [] as Task[] };

  constructor(
    private readonly world: Clock,
    link: UnitLink,
  ) {
    super();
    this.clock = {
      now: () => world.now(),
      wallTime: () => world.wallTime(),
      setTimer: (delayMs, fire) => {
        const cancel = this.track((isOpen) =>
          world.setTimer(delayMs, () =>
            this.run("timers", () => {
              if (!isOpen()) return;
              cancel();
              fire();
            }),
          ),
        );
        return cancel;
      },
    };
    this.link = {
      watchRadio: (listener) => this.listen((relay) => link.watchRadio(relay), listener),
      scan: (onSighting, onError) => this.listen((relay) => link.scan(relay, onError), onSighting),
      subscribeToState: (onPacket) =>
        this.listen((relay) => link.subscribeToState(relay), onPacket),
      connect: async (unitId, request) => {
        this.emit("connect", request.refreshServices);
        await this.settle(
          link.connect(unitId, {
            ...request,
            onLost: (error) => this.deliver(() => request.onLost(error)),
          }),
        );
        this.emit("discovered");
      },
      disconnect: () => this.settle(link.disconnect()),
      writeCommand: (packet) => {
        this.emit("write", packet);
        return this.settle(link.writeCommand(packet));
      },
      sendFirmwareChunk: (packet) => this.settle(link.sendFirmwareChunk(packet)),
      readLayout: () => this.settle(link.readLayout()),
      readRssi: () => this.settle(link.readRssi()),
    };
  }

  /** A thawing app runs its timers before the events that queued up. */
  setMode(mode: AppProcess["mode"]): void {
    this.mode = mode;
    this.releaseNext();
  }

  /** Hands the app an event, now or when it thaws. */
  deliver(event: Task): void {
    this.run("events", event);
  }

  private mayRun(kind: "timers" | "events"): boolean {
    return kind === "timers" ? this.mode === "running" : this.mode !== "frozen";
  }

  private run(kind: "timers" | "events", task: Task): void {
    if (this.mayRun(kind) && this.held[kind].length === 0) task();
    else this.held[kind].push(task);
  }

  private releaseNext(): void {
    const kind = (["timers", "events"] as const).find(
      (each) => this.mayRun(each) && this.held[each].length > 0,
    );
    if (!kind) return;
    this.held[kind].shift()?.();
    this.world.setTimer(0, () => this.releaseNext());
  }

  private track(start: (isOpen: () => boolean) => Cancel): Cancel {
    const token = {};
    this.open.add(token);
    const cancel = start(() => this.open.has(token));
    return () => {
      this.open.delete(token);
      cancel();
    };
  }

  private listen<T>(
    start: (relay: (value: T) => void) => Cancel,
    listener: (value: T) => void,
  ): Cancel {
    return this.track((isOpen) =>
      start((value) => this.deliver(() => isOpen() && listener(value))),
    );
  }

  private settle<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      work.then(
        (value) => this.deliver(() => resolve(value)),
        (error) => this.deliver(() => reject(error)),
      );
    });
  }
}
