import type { Translated } from "../dictionary";

export const icons: Translated<"icons"> = {};
