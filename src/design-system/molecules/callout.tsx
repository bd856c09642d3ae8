import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps } from "../atoms/action-button";
import { Glyph, type GlyphKey } from "../atoms/glyph";
import { Line, Rest } from "../atoms/line";
import { Spinner } from "../atoms/spinner";
import { Surface } from "../atoms/surface";
import { Txt } from "../atoms/txt";
import { useIsCramped } from "../theme/frame";
import { useLook } from "../theme/theme";
import { RADIUS, SPACE } from "../tokens/measures";

export const MOODS = {
  plain: { wash: "card", ink: "ink" },
  good: { wash: "card", ink: "good" },
  caution: { wash: "cautionWash", ink: "caution" },
  danger: { wash: "dangerWash", ink: "danger" },
} as const;

/** What happened, and what to do next. */
export interface Message {
  glyph: GlyphKey;
  title: string;
  body?: string;
  mood?: keyof typeof MOODS;
  busy?: boolean;
  actions?: readonly ActionButtonProps[];
}

export function MessageActions({
  actions,
  compact,
}: Pick<Message, "actions"> & { compact?: boolean }): ReactNode {
  if (!actions?.length) return null;
  return (
    <Line spread style={styles.actions}>
      {actions.map((action) => (
        <ActionButton key={action.label} compact={compact} {...action} />
      ))}
    </Line>
  );
}

export function Callout({
  glyph,
  title,
  body,
  mood = "plain",
  busy,
  actions,
  opens,
}: Message & { opens?: boolean }): ReactNode {
  const { colours } = useLook();
  const cramped = useIsCramped();
  const { wash, ink } = MOODS[mood];
  return (
    <Surface tone={wash} style={styles.callout}>
      <Line style={styles.head}>
        {!cramped &&
          (busy ? (
            <Spinner colour={colours[ink]} />
          ) : (
            <Glyph name={glyph} colour={colours[ink]} size={20} />
          ))}
        <Rest
          role={mood === "plain" ? undefined : "alert"}
          aria-live={mood === "plain" ? undefined : "polite"}
          style={styles.words}
        >
          <Txt kind="strong" tone={ink}>
            {title}
          </Txt>
          {body && <Txt>{body}</Txt>}
        </Rest>
        {opens && <Glyph name="chevron-right" colour={colours[ink]} />}
      </Line>
      <MessageActions actions={actions} compact />
    </Surface>
  );
}

const styles = StyleSheet.create({
  callout: { padding: SPACE.inset, borderRadius: RADIUS.control },
  head: { alignItems: "flex-start" },
  words: { gap: SPACE.hair },
  actions: { alignSelf: "stretch" },
});
