import type { Translated } from "../dictionary";

export const devices: Translated<"devices"> = {};
