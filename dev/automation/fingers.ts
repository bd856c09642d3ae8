import type { CDPSession, Locator } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

/** A point inside an element, as shares of its width and height. */
export async function pointIn(target: Locator, across = 0.5, down = 0.5): Promise<Point> {
  // Raw touches do not wait for a clear way, as Playwright's own clicks do.
  await target.page().getByTestId("tap-shield").waitFor({ state: "detached" });
  const box = await target.evaluate((element) => {
    element.scrollIntoView({ block: "nearest" });
    return element.getBoundingClientRect();
  });
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

/** Real touches, which Playwright itself can only tap with. */
export class Fingers {
  private readonly touching = new Map<number, Point>();

  constructor(private readonly session: CDPSession) {}

  async down(point: Point, id = 0): Promise<void> {
    this.touching.set(id, point);
    await this.send("touchStart", this.touching);
  }

  async moveBy(dx: number, dy: number, steps = 6): Promise<void> {
    const { x, y } = this.touching.get(0) ?? { x: 0, y: 0 };
    for (let step = 1; step <= steps; step++) {
      this.touching.set(0, { x: x + (dx * step) / steps, y: y + (dy * step) / steps });
      await this.send("touchMove", this.touching);
    }
  }

  async up(id = 0): Promise<void> {
    const lifted = [...this.touching].filter(([finger]) => finger === id);
    this.touching.delete(id);
    await this.send("touchEnd", this.touching.size > 0 ? lifted : []);
  }

  async cancel(): Promise<void> {
    this.touching.clear();
    await this.send("touchCancel", []);
  }

  private async send(
    type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
    points: Iterable<[number, Point]>,
  ): Promise<void> {
    await this.session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [...points].map(([id, point]) => ({ id, ...point })),
    });
  }
}
