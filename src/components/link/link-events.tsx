import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Surface } from "../../design-system/atoms/surface";
import { Txt } from "../../design-system/atoms/txt";
import type { LogEntry } from "../../domain/link/link-log";
import { logEntryWords } from "../../presentation/link-report";

export const LinkEvents = memo(function LinkEvents({
  entries,
}: {
  entries: readonly LogEntry[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface>
      {entries.length === 0 && <Txt tone="muted">{t("link.info.noEvents")}</Txt>}
      {entries.map((entry) => {
        const { title, detail } = logEntryWords(t, entry);
        return (
          <View key={entry.id} accessible>
            <Txt kind="label">{title}</Txt>
            <Txt kind="reading" tone="muted">
              {detail}
            </Txt>
          </View>
        );
      })}
    </Surface>
  );
});
