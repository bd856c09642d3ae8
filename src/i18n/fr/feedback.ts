import type { Translated } from "../dictionary";

export const feedback: Translated<"feedback"> = {};
