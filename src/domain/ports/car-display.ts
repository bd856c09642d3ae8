import type { Cancel } from "./cancel";

export type CarPlatform = "carPlay" | "androidAuto";

export interface CarIcon {
  /** In the app's icon font. */
  codePoint: number;
  colour: string;
  background: string;
}

export interface CarItem {
  title: string;
  detail?: string;
  icon: CarIcon;
  /** What `onPress` is given. An item without one is only text. */
  press?: string;
}

export interface CarScreen {
  /** An alert's items are its one or two buttons. */
  kind: "grid" | "list" | "alert";
  title: string;
  items: readonly CarItem[];
  /** A button in the header. */
  tool?: Required<Pick<CarItem, "icon" | "press">>;
}

export interface CarScreenListener {
  onPress(press: string): void;
  /** The driver asks to go back, and the app has to pop the screen. */
  onBack(): void;
  /** The screen has left the display, whoever removed it. */
  onGone(): void;
}

/** Changes a shown screen's icons and detail text. */
export type CarScreenUpdate = (screen: CarScreen) => Promise<void>;

/** A connected head unit. The caller awaits each call before it makes the next. */
export interface CarSession {
  platform: CarPlatform;
  /** A new root removes every other screen. */
  show(
    screen: CarScreen,
    place: "root" | "top",
    listener: CarScreenListener,
  ): Promise<CarScreenUpdate>;
  pop(): Promise<void>;
}

export interface CarDisplay {
  /** Gives a session when a car connects, at once if one is connected, and null when it leaves. */
  watch(listener: (session: CarSession | null) => void): Cancel;
}
