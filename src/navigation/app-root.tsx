import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import type { Auxhand } from "../composition/start-app";
import { OverlayHost } from "../design-system/overlay/overlay-host";
import { loadFonts } from "../design-system/theme/fonts";
import { Frame } from "../design-system/theme/frame";
import { LookProvider } from "../design-system/theme/theme";
import { AppContext, type RunningApp, useApp } from "../hooks/app-context";
import { AppStack } from "./app-stack";

interface AppRootProps extends Pick<RunningApp, "PageView"> {
  starting: Promise<Auxhand>;
  /** Scales text on top of the system's setting. */
  textFactor?: number;
}

function ThemedApp({ textFactor }: Pick<AppRootProps, "textFactor">): ReactNode {
  const { t } = useTranslation();
  const theme = useStore(useApp().preferences.store, (settings) => settings.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  return (
    <LookProvider scheme={scheme} textFactor={textFactor}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Frame>
        <OverlayHost closeLabel={t("common.close")}>
          <AppStack />
        </OverlayHost>
      </Frame>
    </LookProvider>
  );
}

/** Draws nothing until settings and fonts are in, so the first frame is the right one. */
export function AppRoot({ starting, PageView, textFactor }: AppRootProps): ReactNode {
  const [app, setApp] = useState<RunningApp | null>(null);
  useEffect(() => {
    void Promise.all([starting, loadFonts()]).then(([started]) => setApp({ ...started, PageView }));
  }, [starting, PageView]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {app && (
          <AppContext value={app}>
            <I18nextProvider i18n={app.translator}>
              <ThemedApp textFactor={textFactor} />
            </I18nextProvider>
          </AppContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
