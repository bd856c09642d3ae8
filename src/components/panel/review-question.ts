import type { TFunction } from "i18next";
import type { Panel } from "../../domain/layout/panel";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import type { ChannelType } from "../../domain/protocol/channel";
import type { Question } from "../shared/question-sheet";

/** Keep or Reset, for a button whose reassigned channel has become something else. */
export function reviewQuestion(
  t: TFunction,
  panel: Panel,
  button: PanelButton,
  { was, now }: NonNullable<PanelButton["review"]>,
): Question {
  const { channel } = was;
  const describe = ({ label, type }: { label: string | null; type: ChannelType }): string =>
    `${label ?? t("appearance.unused")} (${t(`appearance.types.${type}`).toLowerCase()})`;
  const keep = {
    label: t("panel.review.keep"),
    weight: "secondary",
    onPress: () => void panel.keep(button),
  } as const;
  return {
    title: t("panel.review.title", { label: button.label }),
    body: now
      ? t("panel.review.changed", { channel, was: describe(was), now: describe(now) })
      : t("panel.review.gone", { channel }),
    answers: [
      ...(now ? [keep] : []),
      { label: t("appearance.reset"), onPress: () => void panel.reset(button.id) },
    ],
  };
}
