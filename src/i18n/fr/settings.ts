import type { Translated } from "../dictionary";

export const settings: Translated<"settings"> = {};
