import type { Translated } from "../dictionary";

export const gateway: Translated<"gateway"> = {};
