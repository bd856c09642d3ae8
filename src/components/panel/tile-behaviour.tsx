import type { Auxhand } from "../../composition/start-app";
import type { Overlays } from "../../design-system/overlay/overlays";

import type { PanelButton } from "../../domain/layout/resolve-panel";
import { askQuestion } from "../shared/question-sheet";
import { ButtonSheet } from "./button-sheet";
import { Dimming, steppedLevel } from "./dimming";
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
  isEditing(): boolean;
  shield(x: number, y: number): void;
  onEdit(buttonId: string): void;
  /** A finger has settled on this button, or has left it. */
  onGrip(buttonId: string, gripped: boolean): void;
}

/** What touches do, and what a screen reader's double tap and swipes do. */
interface Operation extends TouchListener {
  activate(): void;
  adjust(direction: 1 | -1): void;
}

export interface TileBehaviour extends Operation {
  edit(): void;
}

export function restMsFor({ type }: PanelButton, scrollable: boolean): number {
  return type === "momentary"
    ? REST_BEFORE_HOLD_MS[scrollable ? "scrollable" : "fixed"]
    : LONG_PRESS_MS;
}

function holdToRun(
  button: PanelButton,
  { app, onGrip }: TileSurroundings,
  isDown: () => boolean,
): Operation {
  const { controls, cues } = app;
  const cue = (sent: boolean): void => {
    if (sent) cues.switched(button, "on");
    else cues.feel("failure");
  };
  return {
    activate: () => cue(controls.pulse(button.id)),
    adjust: () => {},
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

function latching(button: PanelButton, surroundings: TileSurroundings): Operation {
  const { app, overlays, screenWidth, sliderWidth, onEdit, onGrip } = surroundings;
  let drag: { start: DragStart; dimming: Dimming } | null = null;
  const shownLevel = (): number => app.controls.levelOf(button.id);
  const activate = (): void => {
    if (app.controls.toggle(button.id)) app.cues.switched(button, shownLevel() > 0 ? "on" : "off");
    else app.cues.feel("failure");
  };
  return {
    activate,
    adjust: (direction) => app.controls.setLevel(button.id, steppedLevel(shownLevel(), direction)),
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
      drag = null;
      onGrip(button.id, false);
    },
  };
}

export function tileBehaviour(
  button: PanelButton,
  surroundings: TileSurroundings,
  isDown: () => boolean,
): TileBehaviour {
  const { app, overlays, isEditing, shield, onEdit } = surroundings;
  const { review } = button;
  const operation =
    button.type === "momentary"
      ? holdToRun(button, surroundings, isDown)
      : latching(button, surroundings);
  const edit = (): void => {
    if (review) askQuestion(overlays, reviewQuestion(app.translator.t, app.panel, button, review));
    else onEdit(button.id);
  };
  const isInert = (): boolean => review !== null || isEditing();
  const unlessInert =
    (operate: TouchListener["onTap"]): TouchListener["onTap"] =>
    (at, x, y) => {
      if (!isInert()) return operate(at, x, y);
      shield(x, y);
      edit();
    };

  return {
    ...operation,
    edit,
    activate: () => (isInert() ? edit() : operation.activate()),
    adjust: (direction) => (isInert() ? edit() : operation.adjust(direction)),
    onTap: unlessInert(operation.onTap),
    onRest: unlessInert(operation.onRest),
  };
}
