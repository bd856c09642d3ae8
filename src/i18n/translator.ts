import { createInstance, type i18n } from "i18next";
import { en } from "./en";
import { fr } from "./fr";

/** The language of `locale` picks the words; its region picks the number and time formats. */
export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    fallbackLng: "en",
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // Nothing here is HTML, and a label such as "In & out" must stay as typed.
    interpolation: { escapeValue: false },
  });
  return translator;
}
