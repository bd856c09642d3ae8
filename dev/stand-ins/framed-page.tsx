import { type ComponentType, type ReactNode, useEffect } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import type { PageViewProps } from "../../src/domain/ports/page-view";
import { WebPageView } from "../../src/infrastructure/device/web-page-view";
import type { SimulatedPhone } from "./simulated-phone";

/** A web view that reaches the page only while the simulated phone is on the gateway's Wi-Fi. */
export function pageViewOn(phone: SimulatedPhone): ComponentType<PageViewProps> {
  return function FramedPage(props: PageViewProps): ReactNode {
    const { url, title, onLoaded, onFailed } = props;
    const wifi = useStore(phone.store, ({ airplaneMode, gatewayWifi }) =>
      airplaneMode ? "not joined" : gatewayWifi,
    );
    useEffect(() => {
      if (wifi === "not joined") onFailed();
    }, [wifi, onFailed]);

    if (wifi !== "joined") return null;
    if (Platform.OS !== "web") return <WebPageView {...props} />;
    return <iframe src={url} title={title} onLoad={onLoaded} style={{ flex: 1, border: 0 }} />;
  };
}
