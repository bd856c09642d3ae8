import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Glyph } from "../../design-system/atoms/glyph";
import { Line, Rest } from "../../design-system/atoms/line";
import { Spinner } from "../../design-system/atoms/spinner";
import { Surface } from "../../design-system/atoms/surface";
import { Txt } from "../../design-system/atoms/txt";
import { useLook } from "../../design-system/theme/theme";
import { SIZE, SPACE } from "../../design-system/tokens/measures";
import type { Step } from "./update-view";

const MARKS = {
  passed: { glyph: "check-circle", tone: "good" },
  failed: { glyph: "close-circle", tone: "danger" },
  waiting: { glyph: "circle-outline", tone: "muted" },
} as const;

export function Checklist({ steps }: { steps: readonly Step[] }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  return (
    <Surface role="list" style={{ gap: SPACE.inset }}>
      {steps.map(({ mark, title, detail }) => (
        <Line
          key={title}
          accessible
          role="listitem"
          aria-label={[title, t(`firmware.marks.${mark}`), detail].filter(Boolean).join(", ")}
        >
          <View style={{ width: SIZE.glyph }}>
            {mark === "running" ? (
              <Spinner colour={colours.ink} />
            ) : (
              <Glyph name={MARKS[mark].glyph} colour={colours[MARKS[mark].tone]} />
            )}
          </View>
          <Rest>
            <Txt kind="strong" tone={mark === "waiting" ? "muted" : "ink"}>
              {title}
            </Txt>
            {detail && (
              <Txt kind="reading" tone={mark === "failed" ? "danger" : "muted"}>
                {detail}
              </Txt>
            )}
          </Rest>
        </Line>
      ))}
    </Surface>
  );
}
