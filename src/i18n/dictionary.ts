import type { en } from "./en";

type Reworded<T> = { [Key in keyof T]: T[Key] extends string ? string : Reworded<T[Key]> };

/** One section of the English dictionary in another language: the same keys, any words. */
export type Translated<Section extends keyof typeof en> = Reworded<(typeof en)[Section]>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
