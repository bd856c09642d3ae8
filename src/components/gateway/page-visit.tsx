import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Placard } from "../../design-system/molecules/placard";
import { useLook } from "../../design-system/theme/theme";
import { RADIUS } from "../../design-system/tokens/measures";
import { type GatewayPage, PAGE_LIMIT_MS } from "../../domain/units/gateway-page";
import { useApp } from "../../hooks/app-context";

export function PageVisit({ url, allows }: GatewayPage): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const { PageView, scheduler } = useApp();
  const [phase, setPhase] = useState<"loading" | "shown" | "failed">("loading");

  // The web view has no time-out of its own.
  useEffect(
    () =>
      phase === "loading" ? scheduler.after(PAGE_LIMIT_MS, () => setPhase("failed")) : undefined,
    [phase, scheduler],
  );

  if (phase === "failed") {
    const retry = { label: t("common.retry"), onPress: () => setPhase("loading") };
    return (
      <Placard
        glyph="wifi-off"
        mood="caution"
        title={t("gateway.unreachable")}
        body={t("gateway.advice")}
        actions={[retry]}
      />
    );
  }
  return (
    <View style={styles.window}>
      <PageView
        url={url}
        title={t("settings.gatewayPage")}
        allows={allows}
        onLoaded={() => setPhase((now) => (now === "loading" ? "shown" : now))}
        onFailed={() => setPhase("failed")}
      />
      {phase === "loading" && (
        <View style={[styles.cover, { backgroundColor: colours.page }]}>
          <Placard glyph="web" title={t("gateway.loading")} busy />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  cover: { position: "absolute", inset: 0 },
});
