import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { ActionButton } from "../../design-system/atoms/action-button";
import { Figure } from "../../design-system/atoms/figure";
import { GlyphChip } from "../../design-system/atoms/glyph-chip";
import { Line, Rest } from "../../design-system/atoms/line";
import { Touchable } from "../../design-system/atoms/touchable";
import { Txt } from "../../design-system/atoms/txt";
import { LevelSlider } from "../../design-system/molecules/level-slider";
import { useOverlays } from "../../design-system/overlay/overlays";
import { useIsCramped } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { RADIUS, SIZE, SPACE } from "../../design-system/tokens/measures";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { useApp } from "../../hooks/app-context";
import { inkOn, standingOut } from "../../presentation/ink";
import { type Dimming, steppedLevel } from "./dimming";
import { useTileView } from "./use-tile-view";

const PRESET_LEVELS = [0, 5, 25, 50, 75, 100];

function Presets({ button, level }: { button: PanelButton; level: number | null }): ReactNode {
  const { t } = useTranslation();
  const { controls, cues } = useApp();
  const { colours } = useLook();
  const flexBasis = useIsCramped(330) ? "30%" : SIZE.target;
  return (
    <Line spread style={styles.presets}>
      {PRESET_LEVELS.map((preset) => (
        <Touchable
          key={preset}
          stays
          disabled={level === null}
          aria-label={preset === 0 ? undefined : t("common.percent", { value: preset })}
          onPress={() =>
            controls.setLevel(button.id, preset) && cues.switched(button, preset > 0 ? "on" : "off")
          }
          style={[
            styles.preset,
            { flexBasis, backgroundColor: preset === level ? colours.ink : colours.raised },
          ]}
        >
          <Txt kind="strong" tone={preset === level ? "onInk" : level === null ? "muted" : "ink"}>
            {preset === 0 ? t("panel.states.off") : preset}
          </Txt>
        </Touchable>
      ))}
    </Line>
  );
}

interface ButtonSheetProps {
  button: PanelButton;
  dimming: Dimming;
  onEdit(): void;
}

/** What a long press opens: Edit look, and for a dimmer its slider. */
export function ButtonSheet({ button, dimming, onEdit }: ButtonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { panel, controls } = useApp();
  const { closeSheet } = useOverlays();
  const view = useTileView(button);
  const cramped = useIsCramped();
  const offline = view.condition === "offline";
  const finger = useStore(dimming.finger);
  const level = offline ? 0 : (finger ?? view.level);
  const dims = button.type === "dimmer";
  const colour = standingOut(button.colour, useLook().colours.card);
  const showsLevel = dims && (view.condition === "live" || view.condition === "pending");

  const redefined = useStore(panel.store, ({ buttons }) => !buttons.includes(button));
  useEffect(() => {
    if (redefined) closeSheet();
  }, [redefined, closeSheet]);

  return (
    <>
      <Line>
        {!cramped && <GlyphChip glyph={view.glyph} fill={colour} ink={inkOn(colour)} />}
        <Rest>
          <Txt kind="heading" role="heading" aria-level={2}>
            {button.label}
          </Txt>
          {!showsLevel && (
            <Txt kind="state" tone={view.condition === "fault" ? "danger" : "muted"}>
              {view.words}
            </Txt>
          )}
        </Rest>
        {showsLevel && <Figure value={String(level)} unit={t("common.percentSign")} />}
      </Line>
      {dims && (
        <>
          <LevelSlider
            label={button.label}
            stepLabels={{ increment: t("panel.increment"), decrement: t("panel.decrement") }}
            percent={level}
            fill={colour}
            ink={inkOn(colour)}
            tracking={finger !== null}
            disabled={offline}
            onSlide={dimming.slide}
            onLift={dimming.lift}
            onStep={(direction) => controls.setLevel(button.id, steppedLevel(level, direction))}
          />
          <Presets button={button} level={offline ? null : level} />
        </>
      )}
      <Line spread>
        <ActionButton
          label={t("panel.editLook")}
          glyph="pencil"
          weight="secondary"
          onPress={onEdit}
        />
        <ActionButton label={t("common.done")} onPress={closeSheet} />
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { gap: SPACE.tight },
  preset: {
    flexGrow: 1,
    minHeight: SIZE.action,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.chip,
  },
});
