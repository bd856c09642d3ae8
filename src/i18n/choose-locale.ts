import type { Host } from "../domain/ports/host";
import { type AppSettings, LANGUAGE_CHOICES } from "../domain/settings/preferences";

/** The chosen language, else the user's best that we have, with the phone's region for formats. */
export function chooseLocale(
  choice: AppSettings["language"],
  locales: ReturnType<Host["locales"]>,
): string {
  const spoken = locales.find(({ language }) => LANGUAGE_CHOICES.some((ours) => ours === language));
  const language = choice === "system" ? (spoken?.language ?? "en") : choice;
  const region = locales[0]?.region ?? "";
  return /^([A-Z]{2}|\d{3})$/.test(region) ? `${language}-${region}` : language;
}
