import { type Auxhand, startApp } from "../src/composition/start-app";
import type { Notice } from "../src/domain/notices";
import { AppProcess } from "./simulation/app-process";
import type { ProfileName } from "./simulation/link-profiles";
import { PhoneRadio } from "./simulation/phone-radio";
import { SimulatedUnit } from "./simulation/simulated-unit";
import type { WireMessage } from "./simulation/unit-framing";
import { VirtualClock } from "./simulation/virtual-clock";
import { MemoryStorage } from "./stand-ins/memory-storage";
import { SimulatedHeadUnit } from "./stand-ins/simulated-head-unit";
import { SimulatedLink } from "./stand-ins/simulated-link";
import { SimulatedPhone } from "./stand-ins/simulated-phone";
import { FLEET } from "./vehicles/fleet";

interface RigOptions {
  profile?: ProfileName;
  /** For the Service van. */
  layoutText?: string;
}

/** The whole app without its screens, among simulated vehicles, in virtual time. */
export class Rig {
  readonly clock = new VirtualClock();
  readonly van = new SimulatedUnit(FLEET.serviceVan, this.clock);
  readonly familyCar = new SimulatedUnit(FLEET.familyCar, this.clock);
  readonly crane = new SimulatedUnit(FLEET.craneTruck, this.clock);
  readonly radio = new PhoneRadio(this.clock, [this.van, this.familyCar, this.crane]);
  readonly storage = new MemoryStorage();
  readonly notices: Notice[] = [];
  phone = new SimulatedPhone();
  car = new SimulatedHeadUnit();
  link = new SimulatedLink(this.radio, this.clock);
  process = new AppProcess(this.clock, this.link);

  private running: Auxhand | null = null;

  constructor({ profile = "Android", layoutText }: RigOptions = {}) {
    this.radio.set({ profile });
    if (layoutText !== undefined) this.van.loadLayout(layoutText);
  }

  static async launched(options?: RigOptions): Promise<Rig> {
    const rig = new Rig(options);
    await rig.launch();
    return rig;
  }

  /** Connected to the Service van, with its layout loaded. */
  static async connected(options?: RigOptions): Promise<Rig> {
    const rig = await Rig.launched(options);
    await rig.open(rig.van);
    return rig;
  }

  get app(): Auxhand {
    if (!this.running) throw new Error("The app is not running");
    return this.running;
  }

  get phase(): Auxhand["link"]["status"]["phase"] {
    return this.app.link.status.phase;
  }

  async launch(): Promise<void> {
    const { phone } = this;
    this.running = await startApp({
      ...phone,
      car: this.car,
      clipboard: { copy: async () => false },
      clock: this.process.clock,
      files: { pick: async () => null, watchShared: phone.watchShared },
      host: { appVersion: "1.0.0", system: "rig", feedbackAddress: null, locales: () => [] },
      storage: this.storage,
      unitLink: this.process.link,
    });
    const note = ({ latest }: { latest: Notice | null }): unknown =>
      latest && this.notices.push(latest);
    note(this.app.notices.store.getState());
    this.app.notices.store.subscribe(note);
  }

  /** Ends the app as the system does: with no chance to tidy up. */
  async kill(): Promise<void> {
    this.process.setMode("frozen");
    await this.link.disconnect();
    await this.clock.advance(0);
    this.running = null;
    this.phone = new SimulatedPhone();
    this.car = new SimulatedHeadUnit();
    this.link = new SimulatedLink(this.radio, this.clock);
    this.process = new AppProcess(this.clock, this.link);
  }

  async open(unit: SimulatedUnit): Promise<void> {
    this.app.garage.open(unit.spec.id);
    await this.untilLayout(unit);
  }

  untilLayout(unit: SimulatedUnit = this.van): Promise<number> {
    return this.clock.until(() => {
      const { layout, fetch } = this.app.layouts.store.getState();
      return (
        this.phase === "connected" &&
        fetch.phase === "idle" &&
        layout?.version === unit.layout.version
      );
    }, 600_000);
  }

  untilPhase(phase: Rig["phase"], limitMs?: number): Promise<number> {
    return this.clock.until(() => this.phase === phase, limitMs);
  }

  /** Collects the messages with these ops that reach the van from now on. */
  hear(...ops: string[]): Array<WireMessage & { at: number }> {
    const heard: Array<WireMessage & { at: number }> = [];
    this.van.traffic.on("received", (message) => {
      if (ops.includes(String(message.op))) heard.push({ ...message, at: this.clock.now() });
    });
    return heard;
  }
}
