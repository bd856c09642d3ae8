import type { Translated } from "../dictionary";

export const panel: Translated<"panel"> = {};
