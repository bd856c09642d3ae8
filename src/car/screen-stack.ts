import { dequal } from "dequal/lite";
import type { CarScreen, CarScreenUpdate, CarSession } from "../domain/ports/car-display";

interface Shown {
  screen: CarScreen;
  update?: CarScreenUpdate;
}

interface StackListener {
  wanted(): readonly CarScreen[];
  onPress(press: string): void;
  /** The driver is leaving the screen at this depth, and with it all above. */
  onLeave(depth: number, screen: CarScreen): void;
}

/** Whether one can be updated into the other, which only icons and detail text allow. */
function sameOutline(one: CarScreen, other: CarScreen | undefined): boolean {
  const outline = ({ kind, title, tool, items }: CarScreen): unknown => [
    kind,
    title,
    tool,
    items.map((item) => [item.title, item.press]),
  ];
  return other !== undefined && dequal(outline(one), outline(other));
}

/** Brings the display to the wanted screens one awaited call at a time, always from the newest state. */
export class ScreenStack {
  private shown: Shown[] = [];
  private activity: "idle" | "working" | "closed" = "idle";

  constructor(
    private readonly session: CarSession,
    private readonly listener: StackListener,
  ) {}

  async sync(): Promise<void> {
    if (this.activity !== "idle") return;
    this.activity = "working";
    try {
      // One event changes several stores; let it finish before anything is drawn.
      let step: Promise<void> | null | undefined = Promise.resolve();
      while (step) {
        await step;
        step = this.activity === "working" ? this.nextStep() : null;
      }
    } catch {
      // What the display holds is now unknown, so the next change builds it again from the root.
      this.shown = [];
    }
    if (this.activity === "working") this.activity = "idle";
  }

  close(): void {
    this.activity = "closed";
    this.shown = [];
  }

  private nextStep(): Promise<void> | null | undefined {
    const wanted = this.listener.wanted();
    const { shown } = this;
    const stale = shown.some(({ screen }, depth) => !sameOutline(screen, wanted[depth]));
    if (stale) shown.pop();
    if (stale && shown.length > 0) return this.session.pop();

    for (const [depth, screen] of wanted.entries()) {
      const entry = shown[depth];
      if (!entry) return this.add(screen, depth);
      if (dequal(entry.screen, screen)) continue;
      entry.screen = screen;
      return entry.update?.(screen);
    }
    return null;
  }

  private async add(screen: CarScreen, depth: number): Promise<void> {
    const entry: Shown = { screen };
    const isShown = (): boolean => this.shown[depth] === entry;
    this.shown.push(entry);
    entry.update = await this.session.show(screen, depth === 0 ? "root" : "top", {
      onPress: (press) => {
        if (isShown()) this.listener.onPress(press);
      },
      onBack: () => {
        if (isShown()) this.listener.onLeave(depth, screen);
      },
      onGone: () => {
        if (!isShown()) return;
        this.shown.length = depth;
        this.listener.onLeave(depth, screen);
      },
    });
  }
}
