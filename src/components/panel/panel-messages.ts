import type { TFunction } from "i18next";
import type { Message } from "../../design-system/molecules/callout";
import type { ChannelEntries } from "../../domain/controls/channel-board";
import type { FetchStatus } from "../../domain/layout/layouts";
import type { ResolvedPanel } from "../../domain/layout/resolve-panel";
import { layoutProblemWords } from "../../presentation/layout-words";
import { faultOf } from "../../presentation/tile-view";

const FAULTS_NAMED = 4;
const LEFT_OUT_NAMED = 8;

function firstLines(t: TFunction, lines: string[], count: number): string {
  const more =
    lines.length > count ? [t("layout.leftOutMore", { count: lines.length - count })] : [];
  return [...lines.slice(0, count), ...more].join("\n");
}

/** Every fault the unit reports, also on a channel that no tile shows. */
export function faultMessage(
  t: TFunction,
  { buttons, channels }: ResolvedPanel,
  entries: ChannelEntries,
): Message | null {
  const faults = channels.flatMap(({ channel, label: unitLabel }) => {
    const fault = faultOf(entries[channel]);
    if (!fault) return [];
    const label =
      buttons.find((button) => button.channel === channel && !button.review)?.label ??
      unitLabel ??
      t("appearance.channel", { channel });
    return {
      title: t("panel.faultTitle", { label, fault: t(`panel.faults.${fault}.name`) }),
      body: t(`panel.faults.${fault}.meaning`),
    };
  });
  const [first] = faults;
  if (!first) return null;
  const several = {
    title: t("panel.faultCount", { count: faults.length }),
    body: firstLines(
      t,
      faults.map(({ title }) => title),
      FAULTS_NAMED,
    ),
  };
  return { glyph: "alert", mood: "danger", ...(faults.length > 1 ? several : first) };
}

export function leftOutMessage(t: TFunction, leftOut: ResolvedPanel["leftOut"]): Message {
  const lines = leftOut.map(({ label, reason }) => t(`layout.reasons.${reason}`, { label }));

  return {
    glyph: "alert",
    mood: "caution",
    title: t("layout.leftOut", { count: leftOut.length }),
    body: firstLines(t, lines, LEFT_OUT_NAMED),
  };
}

export function fetchMessage(t: TFunction, fetch: FetchStatus, retry: () => void): Message {
  const glyph = "view-grid-outline";
  if (fetch.phase !== "failed") {
    return {
      glyph,
      title: t("layout.loading"),
      body: t("common.percent", { value: fetch.phase === "idle" ? 0 : fetch.percent }),
      busy: true,
    };
  }
  const words = layoutProblemWords(t, fetch.problem);
  if (fetch.problem.kind === "slow") return { glyph, ...words, busy: true };
  return {
    glyph: "alert",
    mood: "caution",
    ...words,
    actions: [{ label: t("common.retry"), onPress: retry }],
  };
}
