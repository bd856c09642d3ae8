import type { ChannelType, ReportedChannel } from "../protocol/channel";
import { type ChannelFacts, describeChannels } from "./describe-channels";
import { type ButtonIcon, knownIcon } from "./icons";
import type { Layout, LayoutButton, LeftOutButton } from "./layout";
import type { ButtonOverride } from "./override";

/** What the user can change about a button. */
export interface ButtonLook {
  label: string;
  icon: ButtonIcon;
  colour: string;
  channel: number;
}

/** A button as the phone and the car show and operate it. */
export interface PanelButton
  extends ButtonLook,
    Pick<ChannelFacts, "type" | "lock" | "interlockedWith"> {
  id: string;
  soundOn: boolean;
  /** The unit's own definition, which Reset restores. */
  original: ButtonLook;
  /** Set while the reassigned channel is no longer what the user chose; the button is then inert. */
  review: { was: NonNullable<ButtonOverride["target"]>; now: ChannelFacts | null } | null;
}

export interface ResolvedPanel {
  buttons: readonly PanelButton[];
  leftOut: ReadonlyArray<Pick<LeftOutButton, "label" | "reason">>;
  channels: readonly ChannelFacts[];
}

/** A button may do less than its channel can, but never latch what must be held. */
function safeType(wanted: ChannelType, channel: ChannelType): ChannelType {
  return wanted === "toggle" && channel === "dimmer" ? "toggle" : channel;
}

function resolveButton(
  button: LayoutButton,
  override: ButtonOverride | undefined,
  channels: ReadonlyMap<number, ChannelFacts>,
): PanelButton | null {
  const target = override?.target;
  const channel = target?.channel ?? button.channel;
  const facts = channels.get(channel);
  const type = target ? (facts ?? target).type : facts && safeType(button.type, facts.type);
  if (!type) return null;

  const targetChanged = target && (facts?.label !== target.label || facts.type !== target.type);
  return {
    id: button.id,
    label: override?.label ?? button.label,
    icon: knownIcon(override?.icon ?? button.icon),
    colour: override?.colour ?? button.colour,
    channel,
    type,
    lock: facts?.lock ?? false,
    interlockedWith: facts?.interlockedWith ?? null,
    soundOn: button.soundOn,
    original: {
      label: button.label,
      icon: knownIcon(button.icon),
      colour: button.colour,
      channel: button.channel,
    },
    review: targetChanged ? { was: target, now: facts ?? null } : null,
  };
}

export function resolvePanel(
  layout: Layout | null,
  overrides: ReadonlyMap<string, ButtonOverride>,
  reported: readonly ReportedChannel[],
): ResolvedPanel {
  if (!layout) return { buttons: [], leftOut: [], channels: [] };
  const channels = describeChannels(layout, reported);
  const byNumber = new Map(channels.map((facts) => [facts.channel, facts]));
  const buttons: PanelButton[] = [];
  const leftOut = layout.leftOut.map(({ label, reason }) => ({ label, reason }));

  for (const definition of layout.buttons) {
    const button = resolveButton(definition, overrides.get(definition.id), byNumber);
    if (button) buttons.push(button);
    else leftOut.push({ label: definition.label, reason: "bad-channel" });
  }
  return { buttons, leftOut, channels };
}
