import type { Translated } from "../dictionary";

export const firmware: Translated<"firmware"> = {};
