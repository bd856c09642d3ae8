import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useOverlays } from "../design-system/overlay/overlays";
import { useLook } from "../design-system/theme/theme";
import { useApp } from "../hooks/app-context";
import { ButtonAppearance } from "../screens/button-appearance";
import { ConnectionInformation } from "../screens/connection-information";
import { ControlPanel } from "../screens/control-panel";
import { DeviceList } from "../screens/device-list";
import { FirmwareUpdate } from "../screens/firmware-update";
import { GatewayConfig } from "../screens/gateway-config";
import type { RouteProps, Routes } from "../screens/routes";
import { SendFeedback } from "../screens/send-feedback";
import { Settings } from "../screens/settings";
import { WeightDetail } from "../screens/weight-detail";
import { useAppEvents } from "./use-app-events";

const Stack = createNativeStackNavigator<Routes>();

/** On iOS a swipe from anywhere would go back, which on this app's screens is a dimming drag. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** At launch it may lie under the panel, whose first frame should not pay for it. */
function DeferredDeviceList(props: RouteProps<"DeviceList">): ReactNode {
  return useDeferredValue(true, props.navigation.isFocused()) && <DeviceList {...props} />;
}

export function AppStack(): ReactNode {
  const { link, units, device } = useApp();
  const { scheme, colours } = useLook();
  const { closeSheet } = useOverlays();
  const navigation = useNavigationContainerRef<Routes>();
  useAppEvents(navigation);

  const [initialState] = useState(() => ({
    routes: [
      { name: "DeviceList" },
      ...(units.find(link.unitId)?.autoConnect ? [{ name: "ControlPanel" }] : []),
    ],
  }));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colours.page },
    }),
    [scheme, colours],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={device.display.hideSplash}
      onStateChange={closeSheet}
    >
      {/* With inline requires, `getComponent` loads a screen's code only when it is first opened. */}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="DeviceList" component={DeferredDeviceList} />
        <Stack.Screen name="ControlPanel" getComponent={() => ControlPanel} />
        <Stack.Screen name="ButtonAppearance" getComponent={() => ButtonAppearance} />
        <Stack.Screen name="WeightDetail" getComponent={() => WeightDetail} />
        <Stack.Screen name="Settings" getComponent={() => Settings} />
        <Stack.Screen name="ConnectionInformation" getComponent={() => ConnectionInformation} />
        <Stack.Screen name="FirmwareUpdate" getComponent={() => FirmwareUpdate} />
        <Stack.Screen name="GatewayConfig" getComponent={() => GatewayConfig} />
        <Stack.Screen name="SendFeedback" getComponent={() => SendFeedback} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
