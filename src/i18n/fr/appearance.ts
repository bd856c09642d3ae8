import type { Translated } from "../dictionary";

export const appearance: Translated<"appearance"> = {};
