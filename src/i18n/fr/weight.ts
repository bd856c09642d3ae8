import type { Translated } from "../dictionary";

export const weight: Translated<"weight"> = {};
