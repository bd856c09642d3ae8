import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import type { LinkProfile } from "./link-profiles";
import type { SimulatedUnit } from "./simulated-unit";
import type { UnitSession } from "./unit-session";

const WRITE_BUFFER_PACKETS = 6;
/** How long a phone's stack takes to notice that the other end is gone. */
const SUPERVISION_MS = 8000;

/** What arrives in place of a packet: none if it is lost, two if it is repeated. */
export type Interference = (packet: Uint8Array, towards: "unit" | "phone") => Uint8Array[];

interface Passage {
  arrive(): void;
  /** Called once the phone's write buffer has room for it. */
  accepted?(): void;
}

interface LinkSurroundings {
  clock: Clock;
  profile: LinkProfile;
  interfere: Interference;
  onClosed(): void;
}

/** One Bluetooth connection: packets pass in order, a few in each direction per connection event. */
export class RadioLink {
  private readonly session: UnitSession;
  private readonly toUnit: Passage[] = [];
  private readonly toPhone: Passage[] = [];
  private readonly unfinished = new Set<() => void>();
  private readonly openedAt: number;
  private readonly stopWatchingRange: Cancel;
  private state: "up" | "unit-gone" | "closed" = "up";
  private listener: ((packet: Uint8Array) => void) | null = null;
  private lastEvent = 0;
  private cancelEvent: Cancel | null = null;
  private cancelSupervision: Cancel | null = null;

  constructor(
    readonly unit: SimulatedUnit,
    private readonly surroundings: LinkSurroundings,
  ) {
    this.openedAt = surroundings.clock.now();
    this.session = unit.attach({
      mtu: surroundings.profile.mtu,
      notify: (packet) => this.queue(this.toPhone, { arrive: () => this.carry(packet, "phone") }),
      hangUp: () => this.close(),
      vanish: () => {
        this.state = "unit-gone";
        this.supervise();
      },
    });
    this.stopWatchingRange = unit.store.subscribe(() => this.supervise());
  }

  write(packet: Uint8Array): Promise<void> {
    return this.operation((accepted) =>
      this.queue(this.toUnit, { arrive: () => this.carry(packet, "unit"), accepted }),
    );
  }

  read(): Promise<Uint8Array> {
    return this.operation((resolve) =>
      this.queue(this.toUnit, {
        arrive: () => {
          const value = this.session.read();
          if (value) this.queue(this.toPhone, { arrive: () => resolve(value) });
        },
      }),
    );
  }

  /** Notifications start once the request for them has crossed the air. */
  subscribe(listener: (packet: Uint8Array) => void): Cancel {
    let wanted: typeof this.listener = listener;
    const arrive = (): void => {
      this.listener = wanted;
    };
    this.queue(this.toUnit, { arrive });
    return () => {
      wanted = null;
      arrive();
    };
  }

  /** Work on this link that fails if the link closes first. */
  operation<T>(
    start: (resolve: (value: T) => void, reject: (error: Error) => void) => void,
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      const abort = (): void => reject(new Error("The link is down"));
      if (this.state === "closed") return abort();
      this.unfinished.add(abort);
      start((value) => {
        this.unfinished.delete(abort);
        resolve(value);
      }, reject);
    });
  }

  close(): void {
    if (this.state === "closed") return;
    const { clock, onClosed } = this.surroundings;
    const detach = (): void => this.unit.detach(this.session);
    // A unit that is out of range hears no goodbye: only its own time-out frees the connection.
    if (this.unit.conditions.inRange) detach();
    else clock.setTimer(1000, detach);
    this.state = "closed";
    this.stopWatchingRange();
    this.cancelEvent?.();
    this.cancelSupervision?.();
    onClosed();
    for (const abort of this.unfinished) abort();
  }

  private get isPassing(): boolean {
    return this.state === "up" && this.unit.conditions.inRange;
  }

  private carry(packet: Uint8Array, towards: "unit" | "phone"): void {
    const { interfere, profile } = this.surroundings;
    for (const copy of interfere(packet.subarray(0, profile.mtu - 3), towards)) {
      if (!this.isPassing) return;
      if (towards === "unit") this.session.write(copy);
      else this.listener?.(copy);
    }
  }

  private queue(direction: Passage[], passage: Passage): void {
    if (this.state === "closed") return;
    if (direction.push(passage) <= WRITE_BUFFER_PACKETS) passage.accepted?.();
    this.scheduleEvent();
  }

  private scheduleEvent(): void {
    if (this.cancelEvent || !this.isPassing || this.toUnit.length + this.toPhone.length === 0)
      return;
    const { clock, profile } = this.surroundings;
    const elapsed = clock.now() - this.openedAt;
    // A real timer may fire early, which must not let the same event run twice.
    const event = Math.max(this.lastEvent, Math.floor(elapsed / profile.intervalMs)) + 1;
    this.cancelEvent = clock.setTimer(event * profile.intervalMs - elapsed, () => {
      this.lastEvent = event;
      this.connectionEvent();
    });
  }

  private connectionEvent(): void {
    const { packetsPerEvent } = this.surroundings.profile;
    // Both sides are taken first, so that an answer has to wait for the next event.
    const crossing = [
      ...this.toUnit.splice(0, packetsPerEvent),
      ...this.toPhone.splice(0, packetsPerEvent),
    ];
    for (const passage of crossing) if (this.isPassing) passage.arrive();
    for (const passage of this.toUnit.slice(0, WRITE_BUFFER_PACKETS)) passage.accepted?.();
    this.cancelEvent = null;
    this.scheduleEvent();
  }

  private supervise(): void {
    if (this.isPassing) {
      this.cancelSupervision?.();
      this.cancelSupervision = null;
      this.scheduleEvent();
    } else {
      this.cancelEvent?.();
      this.cancelEvent = null;
      this.cancelSupervision ??= this.surroundings.clock.setTimer(SUPERVISION_MS, () =>
        this.close(),
      );
    }
  }
}
