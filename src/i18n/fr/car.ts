import type { Translated } from "../dictionary";

export const car: Translated<"car"> = {};
