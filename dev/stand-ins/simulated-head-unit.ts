import { createStore } from "zustand/vanilla";
import type { Cancel } from "../../src/domain/ports/cancel";
import type {
  CarDisplay,
  CarPlatform,
  CarScreen,
  CarScreenListener,
  CarSession,
} from "../../src/domain/ports/car-display";

/** The platforms' rules, written apart from the app's so that each checks the other. */
const RULES = {
  carPlay: { grid: 8, list: 12, alert: 3, depth: 2, templates: Number.POSITIVE_INFINITY },
  androidAuto: { grid: 6, list: 6, alert: 2, depth: 5, templates: 5 },
} as const;

interface Template {
  screen: CarScreen;
  listener: CarScreenListener;
  /** How many of the task's templates are used up while this one is on top. */
  spent: number;
}

interface HeadUnitState {
  platform: CarPlatform | null;
  stack: readonly Template[];
  violation: string | null;
}

function titlesOf({ title, items }: CarScreen): string {
  return JSON.stringify([title, ...items.map((item) => item.title)]);
}

/** A car's display that fails loudly when the app breaks a platform limit. */
export class SimulatedHeadUnit implements CarDisplay {
  readonly store = createStore<HeadUnitState>(() => ({
    platform: null,
    stack: [],
    violation: null,
  }));

  get top(): CarScreen | undefined {
    return this.stack.at(-1)?.screen;
  }

  plugIn(platform: CarPlatform | null): void {
    this.store.setState({ platform: null, stack: [], violation: null });
    this.store.setState({ platform });
  }

  press(press: string | undefined): void {
    if (press) this.stack.at(-1)?.listener.onPress(press);
  }

  back(): void {
    if (this.stack.length > 1) this.stack.at(-1)?.listener.onBack();
  }

  watch(listener: (session: CarSession | null) => void): Cancel {
    const { platform: plugged } = this.store.getState();
    if (plugged) listener(this.session(plugged));
    return this.store.subscribe(({ platform }, before) => {
      if (platform !== before.platform) listener(platform && this.session(platform));
    });
  }

  private get stack(): readonly Template[] {
    return this.store.getState().stack;
  }

  private session(platform: CarPlatform): CarSession {
    return {
      platform,
      pop: async () => {
        this.demand(this.stack.length > 1, "The root cannot be popped");
        this.replace(this.stack.slice(0, -1));
      },
      show: async (screen, place, listener) => {
        const below = place === "root" ? [] : this.stack;
        this.demand(
          place === "top" ? below.length > 0 : screen.kind !== "alert",
          "The root must be a grid or a list",
        );
        this.accept(platform, [
          ...below,
          { screen, listener, spent: (this.stack.at(-1)?.spent ?? 0) + 1 },
        ]);
        return async (next) => {
          const updated = (shown: Template): Template => ({
            listener,
            screen: next,
            spent: shown.spent + Number(titlesOf(next) !== titlesOf(shown.screen)),
          });
          this.accept(
            platform,
            this.stack.map((shown) => (shown.listener === listener ? updated(shown) : shown)),
          );
        };
      },
    };
  }

  private accept(platform: CarPlatform, stack: readonly Template[]): void {
    const rules = RULES[platform];
    const depth = stack.filter(({ screen }) => screen.kind !== "alert").length;
    this.demand(depth <= rules.depth, `${depth} screens deep; the limit is ${rules.depth}`);
    for (const {
      screen: { kind, items },
      spent,
    } of stack) {
      this.demand(items.length > 0, `An empty ${kind} is an endless spinner`);
      this.demand(
        items.length <= rules[kind],
        `${items.length} items in a ${kind}; the limit is ${rules[kind]}`,
      );
      this.demand(
        spent <= rules.templates,
        `${spent} templates in one task; the limit is ${rules.templates}`,
      );
    }
    this.replace(stack);
  }

  private replace(stack: readonly Template[]): void {
    const gone = this.stack.filter(
      ({ listener }) => !stack.some((kept) => kept.listener === listener),
    );
    this.store.setState({ stack });
    for (const { listener } of gone) listener.onGone();
  }

  private demand(holds: boolean, violation: string): void {
    if (holds) return;
    this.store.setState({ violation });
    console.error(`Car display limit broken: ${violation}`);
    throw new Error(violation);
  }
}
