import type { TFunction } from "i18next";
import type { Message } from "../../design-system/molecules/callout";
import type { ChannelFacts } from "../../domain/layout/describe-channels";
import type { FetchStatus } from "../../domain/layout/layouts";
import type { ResolvedPanel } from "../../domain/layout/resolve-panel";
import type { Fault } from "../../domain/protocol/channel";
import { layoutProblemWords } from "../../presentation/layout-words";
import { faultMeaning } from "../../presentation/notice-words";

const LEFT_OUT_NAMED = 8;

export interface FaultWords {
  channel: number;
  label: string;
  title: string;
  meaning: string;
}

/** Named after the channel's own button: one that was moved here may have another's name. */
export function faultWords(
  t: TFunction,
  buttons: ResolvedPanel["buttons"],
  { channel, label: unitLabel }: ChannelFacts,
  fault: Exclude<Fault, "none">,
): FaultWords {
  const own = buttons.find(
    (button) => button.channel === channel && button.original.channel === channel,
  );
  const label = own?.label ?? unitLabel ?? t("appearance.channel", { channel });
  return {
    channel,
    label,
    title: t("panel.faultTitle", { label, fault: t(`panel.faults.${fault}.name`) }),
    meaning: faultMeaning(t, fault),
  };
}

export function leftOutMessage(t: TFunction, leftOut: ResolvedPanel["leftOut"]): Message {
  const lines: string[] = leftOut
    .slice(0, LEFT_OUT_NAMED)
    .map(({ label, reason }) => t(`layout.reasons.${reason}`, { label }));
  const unnamed = leftOut.length - lines.length;
  if (unnamed > 0) lines.push(t("layout.leftOutMore", { count: unnamed }));

  return {
    glyph: "alert",
    mood: "caution",
    title: t("layout.leftOut", { count: leftOut.length }),
    body: lines.join("\n"),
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
