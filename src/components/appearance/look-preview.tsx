import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Line } from "../../design-system/atoms/line";
import { useContentWidth } from "../../design-system/molecules/page";
import { useLook } from "../../design-system/theme/theme";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { FULL_LEVEL } from "../../domain/protocol/channel";
import { tileView } from "../../presentation/tile-view";
import { planGrid } from "../panel/grid-plan";
import { TileFace } from "../panel/tile-face";

const PHONE_GRID_WIDTH = 380;

/** The button off and on, as the panel will draw it. */
export function LookPreview({ button }: { button: PanelButton }): ReactNode {
  const { t } = useTranslation();
  const width = Math.min(useContentWidth(), PHONE_GRID_WIDTH);
  const { shape } = planGrid({
    width,
    columns: 3,
    textScale: useLook().textScale,
    labels: [button.label],
  });
  const face = (on: boolean): ReactNode => {
    const view = tileView(
      t,
      button,
      { known: { on, level: FULL_LEVEL, fault: "none", updatedAt: 0 } },
      true,
    );
    return <TileFace button={button} view={view} shape={shape} />;
  };
  return (
    <Line
      spread
      accessible
      role="img"
      aria-label={t("appearance.preview")}
      style={{ justifyContent: "center" }}
    >
      {face(false)}
      {face(true)}
    </Line>
  );
}
