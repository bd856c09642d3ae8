import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";

export const DEVICES = {
  "small phone": [320, 568],
  phone: [390, 844],
  tablet: [768, 1024],
} as const;

interface DeviceFrame {
  /** The app fills the page, with no workbench beside it. */
  bare: boolean;
  device: keyof typeof DEVICES;
  way: "portrait" | "landscape";
  textScale: number;
}

const query = new URLSearchParams(Platform.OS === "web" ? location.search : "bare");

export const deviceFrame = createStore<DeviceFrame>(() => ({
  bare: query.has("bare"),
  device: "phone",
  way: "portrait",
  textScale: Math.min(2, Math.max(1, Number(query.get("textScale")) || 1)),
}));
