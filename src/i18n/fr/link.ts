import type { Translated } from "../dictionary";

export const link: Translated<"link"> = {};
