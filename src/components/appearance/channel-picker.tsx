import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Glyph } from "../../design-system/atoms/glyph";
import { ListRow } from "../../design-system/molecules/list-row";
import { useLook } from "../../design-system/theme/theme";
import type { ChannelFacts } from "../../domain/layout/describe-channels";
import { useApp } from "../../hooks/app-context";
import { useFirstThenAll } from "../shared/use-first-then-all";
import { SheetTitle } from "./sheet-title";

const ROWS_IN_VIEW = 18;

export function channelWords(t: TFunction, { type, label, interlockedWith }: ChannelFacts): string {
  return [
    label ?? t("appearance.unused"),
    t(`appearance.types.${type}`),
    interlockedWith && t("appearance.interlocked"),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function ChannelPicker({
  chosen,
  onChoose,
}: {
  chosen: number;
  onChoose(channel: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const channels = useFirstThenAll(useStore(useApp().panel.store).channels, ROWS_IN_VIEW);
  return (
    <>
      <SheetTitle>{t("appearance.chooseChannel")}</SheetTitle>
      <View role="radiogroup" aria-label={t("appearance.chooseChannel")}>
        {channels.map((facts) => {
          const { channel } = facts;
          return (
            <ListRow
              key={channel}
              role="radio"
              aria-checked={channel === chosen}
              title={t("appearance.channel", { channel })}
              detail={channelWords(t, facts)}
              trailing={
                <Glyph
                  name={channel === chosen ? "check-circle" : "circle-outline"}
                  colour={channel === chosen ? colours.ink : colours.muted}
                />
              }
              onPress={() => onChoose(channel)}
            />
          );
        })}
      </View>
    </>
  );
}
