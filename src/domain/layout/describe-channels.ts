import type { ChannelType, ReportedChannel } from "../protocol/channel";
import type { Layout } from "./layout";

/** A channel as the unit's own info and layout describe it. No edit on the phone changes these. */
export interface ChannelFacts {
  channel: number;
  type: ChannelType;
  /** What the unit's layout calls it, if any button uses it. */
  label: string | null;
  lock: boolean;
  /** The channels it excludes; null outside any interlock group. */
  interlockedWith: readonly number[] | null;
}

export function describeChannels(
  layout: Layout,
  reported: readonly ReportedChannel[],
): ChannelFacts[] {
  const definitions = [...layout.buttons, ...layout.leftOut];
  const grouped = definitions.filter(({ interlockGroup }) => interlockGroup !== null);

  return reported.map(({ channel, type }) => {
    const own = definitions.filter((button) => button.channel === channel);
    const group = grouped.filter((other) =>
      own.some((button) => button.interlockGroup === other.interlockGroup),
    );
    const rivals = group.flatMap((other) =>
      other.channel === null || other.channel === channel ? [] : other.channel,
    );
    return {
      channel,
      type: own.some((button) => button.type === "momentary") ? "momentary" : type,
      label: own[0]?.label ?? null,
      lock: own.some((button) => button.icon === "lock"),
      interlockedWith: group.length > 0 ? [...new Set(rivals)] : null,
    };
  });
}
