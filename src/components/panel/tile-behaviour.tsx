import type { Auxhand } from "../../composition/start-app";
import type { Overlays } from "../../design-system/overlay/overlays";
import { shownOutput } from "../../domain/controls/channel-board";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { askQuestion } from "../shared/question-sheet";
import { ButtonSheet } from "./button-sheet";
import { Dimming } from "./dimming";
import { type DragStart, draggedLevel } from "./drag-level";
import { reviewQuestion } from "./review-question";
import type { TouchListener } from "./tile-gesture";

/** Long enough that a slow gloved tap still switches. */
const LONG_PRESS_MS = 600;
const REST_BEFORE_HOLD_MS = { scrollable: 120, fixed: 1 } as const;

/** What all the tiles of a grid share. */
export interface TileSurroundings extends Pick<DragStart, "screenWidth" | "sliderWidth"> {
  app: Auxhand;
  overlays: Overlays;
  editing: boolean;
  scrollable: boolean;
  onEdit(buttonId: string): void;
  /** A finger has settled on this button, or has left it. */
  onGrip(buttonId: string, gripped: boolean): void;
}

export interface TileBehaviour extends TouchListener {
  restMs: number;
  endsOutside: boolean;
  /** A screen reader's double tap. */
  activate(): void;
}

function inert(activate: () => void): TileBehaviour {
  return {
    restMs: LONG_PRESS_MS,
    endsOutside: true,
    activate,
    onTap: activate,
    onRest: activate,
    onLift: () => {},
  };
}

function holdToRun(
  button: PanelButton,
  { app, scrollable, onGrip }: TileSurroundings,
  isDown: () => boolean,
): TileBehaviour {
  const { controls, cues } = app;
  const cue = (sent: boolean): void => {
    if (sent) cues.switched(button, "on");
  };
  return {
    restMs: REST_BEFORE_HOLD_MS[scrollable ? "scrollable" : "fixed"],
    endsOutside: true,
    activate: () => cue(controls.pulse(button.id)),
    onTap: (at) => cue(controls.nudge(button.id, Date.now() - at)),
    onRest: (at) => {
      cue(controls.press(button.id, { ageMs: Date.now() - at, isDown }));
      onGrip(button.id, true);
    },
    onLift: () => {
      if (controls.release(button.id)) cues.switched(button, "off");
      onGrip(button.id, false);
    },
  };
}

function latching(button: PanelButton, surroundings: TileSurroundings): TileBehaviour {
  const { app, overlays, screenWidth, sliderWidth, onEdit, onGrip } = surroundings;
  let drag: { start: DragStart; dimming: Dimming } | null = null;
  const shownLevel = (): number => {
    const output = shownOutput(app.controls.store.getState()[button.channel]);
    return output?.on ? output.level : 0;
  };
  const activate = (): void => {
    if (app.controls.toggle(button.id)) app.cues.switched(button, shownLevel() > 0 ? "on" : "off");
  };
  return {
    restMs: LONG_PRESS_MS,
    endsOutside: false,
    activate,
    onTap: activate,
    onRest: (_, x) => {
      drag = {
        start: { level: shownLevel(), x, screenWidth, sliderWidth },
        dimming: new Dimming(app, button.id),
      };
      app.cues.feel("long-press");
      onGrip(button.id, true);
      overlays.openSheet(
        button.label,
        <ButtonSheet button={button} dimming={drag.dimming} onEdit={() => onEdit(button.id)} />,
      );
    },
    onDrag: (distanceX) => {
      if (!drag || button.type !== "dimmer") return;
      const level = draggedLevel(drag.start, distanceX);
      if (level !== null || drag.dimming.finger.getState() !== null)
        drag.dimming.slide(level ?? drag.start.level);
    },
    onLift: () => {
      drag?.dimming.lift();
      onGrip(button.id, false);
    },
  };
}

export function tileBehaviour(
  button: PanelButton,
  surroundings: TileSurroundings,
  isDown: () => boolean,
): TileBehaviour {
  const { app, overlays, editing, onEdit } = surroundings;
  const { review } = button;
  if (review)
    return inert(() =>
      askQuestion(overlays, reviewQuestion(app.translator.t, app.panel, button, review)),
    );
  if (editing) return inert(() => onEdit(button.id));
  return button.type === "momentary"
    ? holdToRun(button, surroundings, isDown)
    : latching(button, surroundings);
}
